import {resolveAddress} from '../../src/domain/references/addresses';
import {sharedEnds} from '../../src/domain/text/sharedEnds';

/** A document has no folder, so only https and inline addresses can load here. */
function replaceUnloadable(content: DocumentFragment) {
  for (const element of content.querySelectorAll('[src], [poster]')) {
    for (const name of ['src', 'poster']) {
      const {kind} = resolveAddress('', element.getAttribute(name) ?? '');
      if (kind !== 'https' && kind !== 'inline') {
        element.removeAttribute(name);
      }
    }
  }
  for (const picture of content.querySelectorAll('img:not([src])')) {
    const note = content.ownerDocument.createElement('span');
    note.className = 'unloadable';
    note.textContent = `${picture.getAttribute('alt') || 'Picture'} (needs an https address)`;
    picture.replaceWith(note);
  }
}

/**
 * Swaps only the blocks that an edit changed. The rest keep their layout,
 * loaded pictures and open details, and so the scroll position holds.
 */
export function blockView(container: HTMLElement) {
  let before: Node[] = [];

  return (content: DocumentFragment) => {
    replaceUnloadable(content);
    const after = [...content.childNodes];
    const {head, tail} = sharedEnds<Node>(before, after, (one, other) =>
      one.isEqualNode(other),
    );

    const shown = [...container.childNodes];
    const added = document.createDocumentFragment();
    for (const node of after.slice(head, after.length - tail)) {
      added.append(document.importNode(node, true));
    }
    container.insertBefore(added, shown[shown.length - tail] ?? null);
    shown.slice(head, shown.length - tail).forEach(node => node.remove());
    before = after;
  };
}
