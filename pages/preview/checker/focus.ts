import {isShown} from './elements';

const FOCUSABLE =
  ':is(a[href], button, input, select, textarea, summary, [tabindex], [contenteditable]):not(:disabled)';

let focused: Element | null = null;

const canTakeFocus = (element: Element) =>
  element.isConnected && element.matches(FOCUSABLE) && isShown(element);

export const focusedElement = () =>
  focused && canTakeFocus(focused) ? focused : null;

export function moveFocus(element: Element | null) {
  const left = focusedElement();
  if (element === left || (element && !canTakeFocus(element))) {
    return;
  }
  focused = element;
  left?.dispatchEvent(new FocusEvent('blur'));
  left?.dispatchEvent(new FocusEvent('focusout', {bubbles: true}));
  element?.dispatchEvent(new FocusEvent('focus'));
  element?.dispatchEvent(new FocusEvent('focusin', {bubbles: true}));
}

/** Real focus in the hidden page would raise the phone's keyboard, so it is acted out. */
export function trackFocus() {
  HTMLElement.prototype.focus = function () {
    moveFocus(this);
  };
  HTMLElement.prototype.blur = function () {
    if (this === focused) {
      moveFocus(null);
    }
  };
  HTMLInputElement.prototype.select = HTMLElement.prototype.focus;
  HTMLTextAreaElement.prototype.select = HTMLElement.prototype.focus;
  Object.defineProperty(document, 'activeElement', {
    get: () => focusedElement() ?? document.body,
  });
  // The form is still refused; only the browser's focus and bubble are held back.
  window.addEventListener('invalid', event => event.preventDefault(), true);
}
