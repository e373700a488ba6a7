import {LIMITS} from '../../../src/domain/limits';
import {isRepeat} from '../../../src/protocol/previewConsole';
import type {ConsoleEntry, Place} from '../../../src/protocol/previewReports';
import {removeQuotedInjected} from '../shared/injected';
import {tellHost} from './host';
import {now, startTimer, stopTimer} from './natives';

const SEND_EVERY_MS = 100;
/** Large batches go less often, so that no page can swamp the app. */
const CHARACTERS_PER_MS = 500;

/** Reading a stack is slow, so it waits until the entry is known to be kept. */
export type FindPlace = () => Place | undefined;

let waiting: {entry: ConsoleEntry; findPlace?: FindPlace}[] = [];
let cleared = false;
let timer: number | undefined;
let nextSend = 0;

export function flushLog() {
  stopTimer(timer);
  timer = undefined;
  if (waiting.length > 0 || cleared) {
    const entries = waiting
      .slice(-LIMITS.consoleEntries)
      .map(({entry, findPlace}) => ({...entry, place: findPlace?.()}));
    tellHost({type: 'console', entries, cleared});
    const size = JSON.stringify(entries).length;
    nextSend = now() + SEND_EVERY_MS + size / CHARACTERS_PER_MS;
    waiting = [];
    cleared = false;
  }
}

function sendSoon() {
  timer ??= startTimer(flushLog, nextSend - now());
}

export function log(
  news: Omit<ConsoleEntry, 'count' | 'place'>,
  findPlace?: FindPlace,
) {
  // One over the limit, so that the reader of the message marks the cut.
  const text = removeQuotedInjected(news.text).slice(
    0,
    LIMITS.consoleEntryLength + 1,
  );
  const entry = {...news, text, count: 1};
  const last = waiting.at(-1)?.entry;
  // The app counts repeats by their places too; a flood is counted here.
  if (last && waiting.length > 100 && isRepeat(last, entry)) {
    last.count++;
  } else if (waiting.push({entry, findPlace}) > 2 * LIMITS.consoleEntries) {
    waiting = waiting.slice(-LIMITS.consoleEntries);
  }
  sendSoon();
}

export function clearLog() {
  waiting = [];
  cleared = true;
  sendSoon();
}
