import {resolveAddress} from '../../src/domain/references/addresses';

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
    const most = Math.min(before.length, after.length);
    const same = (at: number) =>
      before.at(at)?.isEqualNode(after.at(at) ?? null);
    let head = 0;
    let tail = 0;
    while (head < most && same(head)) {
      head++;
    }
    while (head + tail < most && same(-1 - tail)) {
      tail++;
    }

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
