import type {ConsoleEntry} from '../../../src/protocol/previewReports';
import {HALT} from './clock';
import {detailsOf} from './details';
import {clearLog, log} from './log';
import {evaluateGlobally, now} from './natives';
import {callerPlace} from './places';
import {summarise} from './values';

type Level = ConsoleEntry['level'];

const plain = (value: unknown) =>
  typeof value === 'string' ? value : summarise(value);

const SPECIFIERS: Record<string, (value: unknown) => unknown> = {
  '%s': plain,
  '%d': value => parseInt(plain(value), 10),
  '%i': value => parseInt(plain(value), 10),
  '%f': value => parseFloat(plain(value)),
  '%c': () => '',
};

function format([first, ...rest]: unknown[]): string {
  const start =
    typeof first === 'string' && rest.length > 0
      ? first.replace(/%[sdifoOc]/g, specifier =>
          rest.length > 0
            ? String((SPECIFIERS[specifier] ?? summarise)(rest.shift()))
            : specifier,
        )
      : first;
  return [start, ...rest].map(plain).join(' ');
}

export function captureConsole() {
  const counts = new Map<unknown, number>();
  const starts = new Map<unknown, number>();
  let groups = 0;

  const writer =
    (level: Level) =>
    (...values: unknown[]) => {
      const text =
        '  '.repeat(groups) + (values.length > 0 ? format(values) : '');
      log({level, text, details: detailsOf(values)}, callerPlace());
    };
  const info = writer('info');
  const group = (...values: unknown[]) => {
    info(...values);
    groups = Math.min(groups + 1, 10);
  };
  const timeLog = (name = 'default') => {
    const start = starts.get(name);
    if (start === undefined) {
      writer('warn')(`Timer '${name}' does not exist`);
    } else {
      info(`${name}: ${(now() - start).toFixed(1)} ms`);
    }
  };

  Object.assign(console, {
    log: writer('log'),
    warn: writer('warn'),
    error: writer('error'),
    info: writer('log'),
    debug: info,
    trace: info,
    dir: value => info(value),
    table: value => info(value),
    clear: clearLog,
    group,
    groupCollapsed: group,
    groupEnd() {
      groups = Math.max(groups - 1, 0);
    },
    assert(holds, ...values) {
      if (!holds) {
        writer('error')('Assertion failed:', ...values);
      }
    },
    count(name = 'default') {
      counts.set(name, (counts.get(name) ?? 0) + 1);
      info(`${name}: ${counts.get(name)}`);
    },
    countReset(name = 'default') {
      counts.delete(name);
    },
    time(name = 'default') {
      starts.set(name, now());
    },
    timeLog,
    timeEnd(name = 'default') {
      timeLog(name);
      starts.delete(name);
    },
  } satisfies Partial<Console>);
}

/** Runs a line typed into the console, and logs what it gives. */
export async function evaluate(code: string) {
  try {
    const result = await evaluateGlobally(code);
    log({
      level: 'result',
      text: summarise(result),
      details: detailsOf([result]),
    });
  } catch (error) {
    if (error !== HALT) {
      log({level: 'error', text: plain(error)});
    }
  }
}
