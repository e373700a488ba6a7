// Taken before the prelude or the page can replace them.

export const startTimer = window.setTimeout.bind(window);
export const stopTimer = window.clearTimeout.bind(window);
export const nextFrame = window.requestAnimationFrame.bind(window);
export const afterScript = window.queueMicrotask.bind(window);
export const now = performance.now.bind(performance);

// Called by another name, it runs code in the page's global scope.
// eslint-disable-next-line no-eval
export const evaluateGlobally: (code: string) => unknown = window.eval;

export const {insertRule} = CSSStyleSheet.prototype;

const {getAttribute, setAttribute, removeAttribute} = Element.prototype;

export const readAttribute = (element: Element, name: string) =>
  getAttribute.call(element, name);

export const writeAttribute = (element: Element, name: string, value: string) =>
  setAttribute.call(element, name, value);

export const eraseAttribute = (element: Element, name: string) =>
  removeAttribute.call(element, name);

/** Added before any of the page's listeners, so it hears the event first. */
export function listenFirst<Type extends keyof WindowEventMap>(
  type: Type,
  listener: (event: WindowEventMap[Type]) => void,
) {
  window.addEventListener(type, listener, true);
}
