import {removeInjected} from '../shared/injected';
import {
  INLINE_SCRIPT,
  restoreAddresses,
  widenSelectors,
} from '../shared/labels';
import {heldValue} from './embedding';
import {absolute} from './location';
import {readAttribute} from './natives';
import {patchMethod, patchProperty} from './patch';
import {restoreSprites} from './sprites';

const asWritten = (value: unknown) =>
  typeof value === 'string'
    ? removeInjected(restoreAddresses(restoreSprites(value)))
    : value;

const withWiderSelector = (
  find: (...args: unknown[]) => unknown,
  args: unknown[],
) => {
  const [selector] = args;
  return typeof selector === 'string' && selector.includes('=')
    ? find(widenSelectors(selector))
    : find(...args);
};

/** Shows scripts their markup and code as written, not as embedded and guarded. */
export function disguiseChanges() {
  patchMethod(
    Element.prototype,
    'getAttribute',
    (read, args, element) =>
      heldValue(element, String(args[0])) ?? asWritten(read(...args)),
  );
  for (const name of ['innerHTML', 'outerHTML']) {
    patchProperty(Element.prototype, name, {get: read => asWritten(read())});
  }
  for (const {prototype} of [HTMLImageElement, HTMLMediaElement]) {
    patchProperty(prototype, 'currentSrc', {
      get: read => read() && absolute(restoreAddresses(String(read()))),
    });
  }
  patchMethod(Function.prototype, 'toString', read => asWritten(read()));

  for (const {prototype} of [Document, DocumentFragment, Element]) {
    patchMethod<ParentNode>(prototype, 'querySelector', withWiderSelector);
    patchMethod<ParentNode>(prototype, 'querySelectorAll', withWiderSelector);
  }
  patchMethod(Element.prototype, 'matches', withWiderSelector);
  patchMethod(Element.prototype, 'closest', withWiderSelector);

  document.addEventListener(
    'load',
    ({target}) => forgetScriptUrl(target),
    true,
  );
}

/** A script that is written in the page needs its `src` only until it has run. */
export function forgetScriptUrl(script: unknown) {
  const url =
    script instanceof HTMLScriptElement && readAttribute(script, 'src');
  if (url && url.startsWith(INLINE_SCRIPT)) {
    const [, ...idle] = url.split('#');
    script.removeAttribute('src');
    idle.forEach(name => script.toggleAttribute(name));
  }
}
