import type {Place} from '../../../src/protocol/previewReports';
import {LINE_ATTRIBUTE, LINE_MARKS} from '../shared/injected';
import {page} from './host';
import {eraseAttribute, readAttribute} from './natives';

const sourceLines = new WeakMap<Element, number>();

/** The page's markup with its lines, if those have yet to be read. */
let unread: string | undefined;

export const withoutLines = (html: string) => html.replace(LINE_MARKS, '');

/** Nothing in it loads or runs. */
export const parseInert = (html: string) =>
  new DOMParser().parseFromString(`<!doctype html>${html}`, 'text/html');

/** A parser that runs no scripts reads these differently from a loading page. */
export const needsLiveParser = (html: string) =>
  /<(?:noscript|frameset|selectedcontent)\b|\bshadowrootmode\b/i.test(html);

/** For a page with no scripts: it stays as written, and its lines are seldom asked for. */
export function collectLinesLater(html: string) {
  unread = html;
}

function copyLines(element: Element, marked: Element) {
  sourceLines.set(element, Number(readAttribute(marked, LINE_ATTRIBUTE)));
  const twins = marked.querySelectorAll(':scope > *');
  element.querySelectorAll(':scope > *').forEach((child, index) => {
    const twin = twins[index];
    if (twin?.localName === child.localName) {
      copyLines(child, twin);
    }
  });
}

/** Call it before code can change the page. */
export function readLines() {
  if (unread !== undefined) {
    copyLines(document.documentElement, parseInert(unread).documentElement);
    unread = undefined;
  }
}

export function lineOf(element: Element) {
  readLines();
  return sourceLines.get(element);
}

/** Moves the lines out of the markup, where scripts and selectors could see them. */
export function collectLines() {
  for (const element of document.querySelectorAll(`[${LINE_ATTRIBUTE}]`)) {
    sourceLines.set(element, Number(readAttribute(element, LINE_ATTRIBUTE)));
    eraseAttribute(element, LINE_ATTRIBUTE);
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
  const line = element && lineOf(element);
  if (line) {
    return {path: page.path, line};
  }
  return element ? placeOfElement(element.parentElement) : undefined;
}
