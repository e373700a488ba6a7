import {percentDecode} from '../../../src/domain/references/addresses';
import type {Place} from '../../../src/protocol/previewReports';
import {resolveInSite, SITE_ORIGIN} from '../shared/siteAddress';
import {page} from './host';
import type {FindPlace} from './log';
import {placeOfElement} from './sourceLines';

// Engines name a script by its `sourceURL` or by its labelled URL.
const IN_PROJECT = new RegExp(
  `(?:(${SITE_ORIGIN}/[^\\s:]*)|;from=([^;]*);[^\\s:]*):(\\d+)`,
);

let lastEvent: Event | undefined;

/** The first place in a stack trace that is in one of the project's files. */
export function placeInStack(stack: unknown): Place | undefined {
  const [, url, label = '', line] = IN_PROJECT.exec(String(stack)) ?? [];
  const target = resolveInSite(page.path, url ?? percentDecode(label));
  const path = target.kind === 'file' ? target.path : page.path;
  return line ? {path, line: Number(line)} : undefined;
}

/** A handler such as `onclick` has no file, so its element's line stands in. */
export function placeOfHandler(): Place | undefined {
  const holder = lastEvent?.currentTarget;
  if (!holder) {
    return undefined;
  }
  return placeOfElement(holder instanceof Element ? holder : document.body);
}

export function watchHandlers(types: string[]) {
  for (const type of types) {
    window.addEventListener(type, event => (lastEvent = event), true);
  }
}

export function callerPlace(): FindPlace {
  const trace = new Error();
  const handler = placeOfHandler();
  return () => placeInStack(trace.stack) ?? handler;
}
