import {holdsAddresses} from '../../../src/domain/references/inAttribute';
import {onStop} from './clock';
import {
  dropHeld,
  isWaiting,
  mendAttribute,
  mendCss,
  setAddresses,
  whenFilesCome,
} from './embedding';
import {absolute} from './location';
import {
  listenFirst,
  readAttribute,
  startTimer,
  writeAttribute,
} from './natives';
import {patchConstructor, patchMethod, patchProperty} from './patch';
import {mendSprite} from './sprites';
import {serveWorkers} from './workers';

const ADDRESS_PROPERTIES: [{prototype: Element}, ...names: string[]][] = [
  [HTMLImageElement, 'src', 'srcset'],
  [HTMLSourceElement, 'src', 'srcset'],
  [HTMLMediaElement, 'src'],
  [HTMLVideoElement, 'poster'],
  [HTMLTrackElement, 'src'],
  [HTMLInputElement, 'src'],
  [HTMLScriptElement, 'src'],
  [HTMLLinkElement, 'href'],
  [HTMLAnchorElement, 'href'],
];

const WATCHED = ['src', 'srcset', 'poster', 'href', 'xlink:href'];
const MAY_NAME_FILES =
  '[src],[srcset],[poster],link,image,use,style,[style*="url("]';

function mend(element: Element) {
  for (const name of WATCHED) {
    if (element.hasAttribute(name)) {
      mendAttribute(element, name);
    }
  }
  mendCss(
    () => readAttribute(element, 'style'),
    css => writeAttribute(element, 'style', css),
  );
  if (element.localName === 'style') {
    mendCss(
      () => element.textContent,
      css => (element.textContent = css),
    );
  } else if (element.localName === 'use') {
    mendSprite(element);
  }
}

function mendChanged(records: MutationRecord[]) {
  const changed = new Set<Element>();
  for (const {target, addedNodes} of records) {
    for (const node of [target, ...addedNodes]) {
      if (node instanceof Element && node.matches(MAY_NAME_FILES)) {
        changed.add(node);
      }
      if (
        node !== target &&
        node instanceof Element &&
        node.firstElementChild
      ) {
        node
          .querySelectorAll(MAY_NAME_FILES)
          .forEach(inner => changed.add(inner));
      }
    }
  }
  changed.forEach(mend);
}

/** Catches what no setter sees: `innerHTML`, `style` and copied templates. */
function watchMarkup() {
  const observer = new MutationObserver(mendChanged);
  const watch = (root: Node) => {
    const attributeFilter = ['style', 'rel', 'href'];
    observer.observe(root, {subtree: true, childList: true, attributeFilter});
    return root;
  };
  watch(document);
  patchMethod(Element.prototype, 'attachShadow', (attach, args) =>
    watch(attach(...args) as ShadowRoot),
  );
  onStop(() => observer.disconnect());
}

function interceptSetters() {
  for (const [{prototype}, ...names] of ADDRESS_PROPERTIES) {
    for (const name of names) {
      patchProperty(prototype, name, {
        set: (value, element) => setAddresses(element, name, String(value)),
        get(_read, element) {
          const written = element.getAttribute(name);
          return written && name !== 'srcset'
            ? absolute(written)
            : (written ?? '');
        },
      });
    }
  }
  patchMethod(Element.prototype, 'setAttribute', (set, args, element) => {
    const name = String(args[0]).toLowerCase();
    return name !== 'style' && holdsAddresses(element.localName, name)
      ? setAddresses(element, name, String(args[1]))
      : set(...args);
  });
  patchMethod(Element.prototype, 'removeAttribute', (remove, args, element) => {
    dropHeld(element, String(args[0]));
    remove(...args);
  });
  patchConstructor('Audio', (create, [src]) =>
    Object.assign(create(), src === undefined ? {} : {src}),
  );
}

function interceptStyles() {
  patchConstructor('FontFace', (create, [family, source, ...rest]) => {
    let embedded = source;
    if (typeof source === 'string') {
      mendCss(
        () => source,
        css => (embedded = css),
      );
    }
    return create(family, embedded, ...rest);
  });
  patchMethod(CSSStyleSheet.prototype, 'insertRule', (insert, args, sheet) => {
    const index = insert(...args) as number;
    if (/url\(/i.test(String(args[0]))) {
      const {style} = sheet.cssRules[index] as Partial<CSSStyleRule>;
      mendCss(
        () => style?.cssText ?? null,
        cssText => Object.assign(style ?? {}, {cssText}),
      );
    }
    return index;
  });
}

/** Makes an element whose file is on its way act as if it were loading it. */
function hideTheWait() {
  const afterFiles = (native: () => unknown) =>
    whenFilesCome()?.then(() => native()) ?? native();
  patchMethod(HTMLMediaElement.prototype, 'play', afterFiles);
  patchMethod(HTMLImageElement.prototype, 'decode', afterFiles);
  patchProperty(HTMLImageElement.prototype, 'complete', {
    get: (read, image) => !isWaiting(image) && read(),
  });
  listenFirst('error', event => {
    if (event.target instanceof Element && isWaiting(event.target)) {
      event.stopImmediatePropagation();
    }
  });
  listenFirst('load', event => {
    const files = event.isTrusted && whenFilesCome();
    if (files) {
      event.stopImmediatePropagation();
      files.then(() => startTimer(() => dispatchEvent(new Event('load'))));
    }
  });
}

/** Lets scripts use the project's pictures, sounds and other files by path. */
export function serveAssets() {
  interceptSetters();
  interceptStyles();
  serveWorkers();
  watchMarkup();
  hideTheWait();
}
