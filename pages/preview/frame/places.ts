import {percentDecode} from '../../../src/domain/references/addresses';
import type {Place} from '../../../src/protocol/previewReports';
import {placeOfSite} from '../shared/injected';
import {resolveInSite, SITE_ORIGIN} from '../shared/siteAddress';
import {page} from './host';
import type {FindPlace} from './log';
import {afterScript} from './natives';
import {placeOfElement} from './sourceLines';

// Engines name a script by its `sourceURL` or by its labelled URL.
const IN_PROJECT = new RegExp(
  `(?:(${SITE_ORIGIN}/[^\\s:]*)|;from=([^;]*);[^\\s:]*):(\\d+)`,
);

/** In WebKit, each line of a stack holds the whole of a script's `data:` URL. */
const MOST_STACK_TEXT_AT_ONCE = 5_000_000;

let lastEvent: Event | undefined;
let logSite: string | undefined;
let stackTextRead = 0;

/** The first place in a stack trace that is in one of the project's files. */
export function placeInStack(stack: unknown): Place | undefined {
  const [, url, label = '', line] = IN_PROJECT.exec(String(stack)) ?? [];
  const target = resolveInSite(page.path, url ?? percentDecode(label));
  const path = target.kind === 'file' ? target.path : page.path;
  return line ? {path, line: Number(line)} : undefined;
}

function holderOfHandler(): Element | undefined {
  const holder = lastEvent?.currentTarget ?? undefined;
  return holder && (holder instanceof Element ? holder : document.body);
}

/** A handler such as `onclick` has no file, so its element's line stands in. */
export function placeOfHandler(): Place | undefined {
  const holder = holderOfHandler();
  return holder && placeOfElement(holder);
}

export const codeOfHandler = () =>
  holderOfHandler()?.getAttribute(`on${lastEvent?.type}`) ?? '';

export function watchHandlers(types: string[]) {
  for (const type of types) {
    window.addEventListener(type, event => (lastEvent = event), true);
  }
}

function readStack(trace: Error): string {
  const stack = (stackTextRead < MOST_STACK_TEXT_AT_ONCE && trace.stack) || '';
  stackTextRead += stack.length;
  afterScript(() => (stackTextRead = 0));
  return stack;
}

export function logFrom(site: string): [] {
  logSite = site;
  return [];
}

export function callerPlace(): FindPlace {
  const site = logSite;
  if (site) {
    logSite = undefined;
    return () => placeOfSite(site);
  }
  const trace = new Error();
  const handler = placeOfHandler();
  return () => placeInStack(readStack(trace)) ?? handler;
}
