import type {SheetSwap} from '../shared/messages';
import {forgetScriptUrl} from './disguise';
import {readAttribute, writeAttribute} from './natives';
import {collectLines, sourceLines} from './sourceLines';

/** A parser that runs no scripts reads these differently from a loading page. */
const NEEDS_A_LOAD =
  /<(?:noscript|frameset|selectedcontent)\b|\bshadowrootmode\b/i;

/** Their state does not follow their markup, so a changed one is made anew. */
const STATEFUL = /^(?:input|textarea|select|audio|video|iframe|script|dialog)$/;

const isSameKind = (old: Node, fresh: Node) =>
  old.nodeName === fresh.nodeName &&
  !(old instanceof Element && STATEFUL.test(old.localName));

function copyAttributes(old: Element, fresh: Element) {
  for (const name of old.getAttributeNames()) {
    if (!fresh.hasAttribute(name)) {
      old.removeAttribute(name);
    }
  }
  for (const attribute of fresh.attributes) {
    if (readAttribute(old, attribute.name) !== attribute.value) {
      // A half-typed name is fine for the parser, but not for `setAttribute`.
      old.setAttributeNode(attribute.cloneNode() as Attr);
    }
  }
}

function copyOf(fresh: Node): Node {
  const copy = document.importNode(fresh, true);
  if (copy instanceof Element) {
    // Only the parser turns this attribute into the setting.
    for (const player of [copy, ...copy.querySelectorAll('[muted]')]) {
      if (player instanceof HTMLMediaElement) {
        player.muted = player.defaultMuted;
      }
    }
  }
  return copy;
}

/** An edit touches one stretch of the children, so only that stretch is redone. */
function morphChildren(parent: Element, freshParent: Element) {
  const old = [...parent.childNodes];
  const fresh = [...freshParent.childNodes];
  let start = 0;
  while (old[start]?.isEqualNode(fresh[start] ?? null)) {
    start++;
  }
  let following: Node | null = null;
  while (
    Math.min(old.length, fresh.length) > start &&
    old.at(-1)?.isEqualNode(fresh.at(-1) ?? null)
  ) {
    following = old.pop() ?? null;
    fresh.pop();
  }
  fresh.slice(start).forEach((node, index) => {
    const existing = old[start + index];
    if (existing) {
      morphNode(existing, node);
    } else {
      parent.insertBefore(copyOf(node), following);
    }
  });
  old.slice(fresh.length).forEach(node => node.remove());
}

function morphNode(old: ChildNode, fresh: Node) {
  if (!isSameKind(old, fresh)) {
    old.replaceWith(copyOf(fresh));
  } else if (old instanceof Element && fresh instanceof Element) {
    copyAttributes(old, fresh);
    morphChildren(old, fresh);
  } else if (old.nodeValue !== fresh.nodeValue) {
    old.nodeValue = fresh.nodeValue;
  }
}

function wasFilledIn(old: Element, fresh: Element): boolean {
  const differs = (name: string) =>
    Reflect.get(old, name) !== Reflect.get(fresh, name);
  return (
    /^(?:input|textarea|select)$/.test(old.localName) &&
    ['value', 'checked'].some(differs)
  );
}

/** Makes the page what loading `html` would give. False if it could not. */
export function morphPage(html: string): boolean {
  // Only a load moves `:target` to a new element.
  const target = document.querySelector(':target');
  if (NEEDS_A_LOAD.test(html) || document.querySelector(':modal')) {
    return false;
  }
  const fresh = new DOMParser().parseFromString(
    `<!doctype html>${html}`,
    'text/html',
  );
  collectLines(fresh);
  [...fresh.scripts].forEach(forgetScriptUrl);
  morphNode(document.documentElement, fresh.documentElement);
  if (!document.documentElement.isEqualNode(fresh.documentElement)) {
    return false;
  }

  const models = fresh.querySelectorAll('*');
  document.querySelectorAll('*').forEach((element, index) => {
    if (wasFilledIn(element, models[index]!)) {
      element.replaceWith(copyOf(models[index]!));
    }
  });
  document.querySelectorAll('*').forEach((element, index) => {
    sourceLines.set(element, sourceLines.get(models[index]!) ?? 0);
  });
  return !target || (target.isConnected && `#${target.id}` === location.hash);
}

const sheetOf = (holder: Element) =>
  holder.localName === 'link'
    ? readAttribute(holder, 'href')
    : holder.textContent;

/** False if a script has moved or changed one of the sheets. */
export function restylePage(swaps: SheetSwap[]): boolean {
  const holders = [...document.querySelectorAll('link, style')];
  const found = swaps.map(([before]) =>
    holders.filter(each => sheetOf(each) === before),
  );
  if (found.some(matches => matches.length !== 1)) {
    return false;
  }
  found.flat().forEach((holder, index) => {
    const [, after] = swaps[index]!;
    if (holder.localName === 'link') {
      writeAttribute(holder, 'href', after);
    } else {
      holder.textContent = after;
    }
  });
  return true;
}

/** A fresh load shows its styles at once, with no transition to them. */
export function skipTransitions() {
  for (const animation of document.getAnimations()) {
    if (animation instanceof CSSTransition) {
      animation.finish();
    }
  }
}
