import {forgetScriptUrl} from './disguise';
import {readAttribute} from './natives';
import {catchUpLinks} from './restyle';
import {
  collectLinesLater,
  needsLiveParser,
  parseInert,
  withoutLines,
} from './sourceLines';

/** Changes to the page, in the order that they must be made. */
type Steps = (() => unknown)[];

/** Their state does not follow their markup, so a changed one is made anew. */
const STATEFUL = /^(?:input|textarea|select|audio|video|iframe|script|dialog)$/;

const FIELDS = 'input, textarea, select';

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

/** A form gives its field of that name, if it has one. */
const nodeAfter = (node: Node): ChildNode | null =>
  Reflect.get(Node.prototype, 'nextSibling', node);

function siblingsFrom(first: ChildNode | null) {
  const siblings: ChildNode[] = [];
  for (let node = first; node; node = nodeAfter(node)) {
    siblings.push(node);
  }
  return siblings;
}

/** An edit touches one stretch of the children, so only that stretch is redone. */
function morphChildren(parent: Element, freshParent: Element, steps: Steps) {
  let old = parent.firstChild;
  let fresh = freshParent.firstChild;
  while (old && fresh && old.isEqualNode(fresh)) {
    old = nodeAfter(old);
    fresh = nodeAfter(fresh);
  }
  const [olds, freshes] = [siblingsFrom(old), siblingsFrom(fresh)];
  let following: Node | null = null;
  while (olds.at(-1)?.isEqualNode(freshes.at(-1) ?? null)) {
    following = olds.pop() ?? null;
    freshes.pop();
  }
  freshes.forEach((node, index) => {
    const existing = olds[index];
    if (existing) {
      morphNode(existing, node, steps);
    } else {
      steps.push(() => parent.insertBefore(copyOf(node), following));
    }
  });
  olds.slice(freshes.length).forEach(node => steps.push(() => node.remove()));
}

function morphNode(old: ChildNode, fresh: Node, steps: Steps) {
  if (!isSameKind(old, fresh)) {
    steps.push(() => old.replaceWith(copyOf(fresh)));
  } else if (old instanceof Element && fresh instanceof Element) {
    steps.push(() => copyAttributes(old, fresh));
    morphChildren(old, fresh, steps);
  } else if (old.nodeValue !== fresh.nodeValue) {
    steps.push(() => (old.nodeValue = fresh.nodeValue));
  }
}

function resetFilledFields(fresh: Document) {
  const models = fresh.querySelectorAll(FIELDS);
  if (models.length > 0) {
    document.querySelectorAll(FIELDS).forEach((field, index) => {
      const model = models[index]!;
      const differs = (name: string) =>
        Reflect.get(field, name) !== Reflect.get(model, name);
      if (['value', 'checked'].some(differs)) {
        field.replaceWith(copyOf(model));
      }
    });
  }
}

/** The change makes the page what loading `html` would give, or gives false. */
export function planMorph(html: string) {
  if (needsLiveParser(html)) {
    return undefined;
  }
  catchUpLinks();
  const fresh = parseInert(withoutLines(html));
  [...fresh.scripts].forEach(forgetScriptUrl);
  const steps: Steps = [];
  morphNode(document.documentElement, fresh.documentElement, steps);

  return () => {
    // Only a load moves `:target` to a new element.
    const target = location.hash && document.querySelector(':target');
    if (document.querySelector('dialog:modal')) {
      return false;
    }
    steps.forEach(step => step());
    if (!document.documentElement.isEqualNode(fresh.documentElement)) {
      return false;
    }
    resetFilledFields(fresh);
    collectLinesLater(html);
    return !target || (target.isConnected && `#${target.id}` === location.hash);
  };
}
