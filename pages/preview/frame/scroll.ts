import type {ScrollPositions} from '../shared/messages';
import {tellHost} from './host';
import {listenFirst} from './natives';

let wanted: ScrollPositions = new Map();

function pathOf(element: Element): string {
  const parent = element.parentElement;
  return parent
    ? `${pathOf(parent)}/${[...parent.children].indexOf(element)}`
    : '';
}

const elementAt = (path: string) =>
  path
    .split('/')
    .slice(1)
    .reduce<Element | undefined>(
      (element, index) => element?.children[Number(index)],
      document.documentElement,
    );

export function restoreScroll() {
  for (const [path, [left, top]] of wanted) {
    elementAt(path)?.scrollTo({left, top, behavior: 'instant'});
  }
}

function onScroll({target}: Event) {
  const scroller =
    target instanceof Element ? target : document.documentElement;
  const {scrollLeft, scrollTop, scrollHeight, clientHeight} = scroller;
  const path = pathOf(scroller);
  const bottom = scrollHeight - clientHeight - 1;
  // Half-typed code can shorten the page for a moment; that loses no place.
  const isCutShort =
    scrollTop >= bottom && (wanted.get(path)?.[1] ?? 0) > scrollTop + 1;
  if (!isCutShort) {
    wanted.set(path, [scrollLeft, scrollTop]);
    tellHost({type: 'scroll', path, position: [scrollLeft, scrollTop]});
  }
}

export function keepScroll(positions: ScrollPositions = new Map()) {
  wanted = positions;
  listenFirst('scroll', onScroll);
}
