import type {Place} from '../../../src/protocol/previewReports';
import {LINE_ATTRIBUTE} from '../shared/injected';
import {page} from './host';
import {readAttribute} from './natives';

export const sourceLines = new WeakMap<Element, number>();

/** Moves the lines out of the markup, where scripts and selectors could see them. */
export function collectLines(root: Document = document) {
  for (const element of root.querySelectorAll(`[${LINE_ATTRIBUTE}]`)) {
    sourceLines.set(element, Number(readAttribute(element, LINE_ATTRIBUTE)));
    element.removeAttribute(LINE_ATTRIBUTE);
  }
}

export function collectLinesWhileParsing() {
  const observer = new MutationObserver(() => collectLines());
  observer.observe(document, {childList: true, subtree: true});
  const finish = () => {
    observer.disconnect();
    collectLines();
  };
  document.addEventListener('readystatechange', finish, {once: true});
}

/** Where the element is written or, failing that, the nearest one around it. */
export function placeOfElement(element: Element | null): Place | undefined {
  const line = element && sourceLines.get(element);
  if (line) {
    return {path: page.path, line};
  }
  return element ? placeOfElement(element.parentElement) : undefined;
}
