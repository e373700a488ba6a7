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

/** Nothing in it loads. */
export function inertCopyOf(nodes: Node[]): DocumentFragment {
  const {content} = document.createElement('template');
  nodes.forEach(node => content.append(node.cloneNode(true)));
  return content;
}

/**
 * Swaps only the blocks that an edit changed. The rest keep their layout,
 * loaded pictures and open details, and so the scroll position holds.
 */
export function blockView(container: HTMLElement) {
  let before: Node[] = [];
  let shown: ChildNode[] = [];

  return (after: Node[]) => {
    const {head, tail} = sharedEnds(
      before,
      after,
      (one, other) => one === other || one.isEqualNode(other),
    );
    const added = inertCopyOf(after.slice(head, after.length - tail));
    replaceUnloadable(added);

    const end = shown.length - tail;
    const [gone, below] = [shown.slice(head, end), shown.slice(end)];
    shown = shown.slice(0, head).concat([...added.childNodes], below);
    container.insertBefore(added, below[0] ?? null);
    gone.forEach(node => node.remove());
    before = after;
  };
}
