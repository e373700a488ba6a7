import {shorten} from '../../../src/domain/text/wording';
import {isShown} from './elements';

const QUOTED_LENGTH = 80;

const fold = (text: string) => text.replace(/\s+/g, ' ').trim();

export const quote = (text: string) => `“${shorten(text, QUOTED_LENGTH)}”`;

type StandIn = (element: Element) => string | undefined;

function gather(node: Node, standIn?: StandIn): string {
  if (!(node instanceof Element)) {
    return node.nodeType === node.TEXT_NODE ? (node.nodeValue ?? '') : '';
  }
  if (!isShown(node)) {
    return '';
  }
  return node.localName === 'br'
    ? ' '
    : (standIn?.(node) ??
        [...node.childNodes].map(child => gather(child, standIn)).join(''));
}

/** What a visitor reads. Unlike `innerText`, it ignores `text-transform`. */
export const textOf = (element: Element) =>
  fold(element.closest('head') ? (element.textContent ?? '') : gather(element));

const spoken: StandIn = element => {
  if (element.matches('select, textarea, [aria-hidden=true]')) {
    return '';
  }
  return element instanceof HTMLImageElement ? element.alt : undefined;
};

/** What a screen reader calls it. A placeholder is no name, as the course teaches. */
export function nameOf(element: Element): string {
  const speak = (elements: Iterable<Element>) =>
    [...elements].map(each => gather(each, spoken)).join(' ');
  const candidates = [
    (element.getAttribute('aria-labelledby') ?? '')
      .split(/\s+/)
      .map(id => document.getElementById(id)?.textContent ?? '')
      .join(' '),
    element.getAttribute('aria-label') ?? '',
    speak(
      [...document.querySelectorAll('label')].filter(
        label => label.control === element,
      ),
    ),
    speak(element.querySelectorAll(':scope > legend, :scope > caption')),
    speak([element]),
  ];
  return candidates.map(fold).find(Boolean) ?? '';
}
