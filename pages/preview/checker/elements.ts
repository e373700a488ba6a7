import {describeMissing} from '../../../src/domain/learning/checks';

/** Throws, in words for the learner, if nothing matches. */
export function findAll(selector: string): [Element, ...Element[]] {
  const [first, ...others] = document.querySelectorAll(selector);
  if (!first) {
    throw new Error(describeMissing(selector));
  }
  return [first, ...others];
}

export const andAncestors = (element: Element | null): Element[] =>
  element ? [element, ...andAncestors(element.parentElement)] : [];

export const isShown = (element: Element) =>
  getComputedStyle(element).visibility === 'visible' &&
  andAncestors(element).every(each => {
    const {display, opacity} = getComputedStyle(each);
    return display !== 'none' && opacity !== '0';
  });

const isField = (element: Element) =>
  element instanceof HTMLInputElement ||
  element instanceof HTMLTextAreaElement ||
  element instanceof HTMLSelectElement;

export function asField(element: Element) {
  if (!isField(element)) {
    throw new Error(`A <${element.localName}> is not a form field`);
  }
  return element;
}
