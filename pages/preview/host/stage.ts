import {PREVIEW_WIDTHS} from '../../../src/domain/preview/previewRules';
import type {Box} from '../../../src/protocol/previewReports';
import './stage.css';

const addBox = (parent: Element, className = '') =>
  parent.appendChild(Object.assign(document.createElement('div'), {className}));

export const stage = addBox(document.body, 'stage');

// Drawn over the page and not in it, so that its scripts see no change.
const marginBox = addBox(stage, 'outline');
const borderBox = addBox(marginBox);
const paddingBox = addBox(borderBox);

let pageWidth: number = PREVIEW_WIDTHS.phone;

/** A pane that takes no room still gives its page a phone's layout. */
const roomOr = (room: number, otherwise: number) =>
  room > 1 ? room : otherwise;

/** A pane up to this much wider than the page is filled, and not left with slivers. */
const MOST_ENLARGEMENT = 1.2;

function fit() {
  const {clientWidth, clientHeight} = document.documentElement;
  const room = roomOr(clientWidth, pageWidth);
  const scale = room > pageWidth * MOST_ENLARGEMENT ? 1 : room / pageWidth;
  const left = Math.floor((room - pageWidth * scale) / 2);
  Object.assign(stage.style, {
    left: `${Math.max(0, left)}px`,
    width: `${pageWidth}px`,
    height: `${roomOr(clientHeight, 640) / scale}px`,
    transform: scale === 1 ? '' : `scale(${scale})`,
  });
}

export function setPageWidth(width: number) {
  pageWidth = width;
  fit();
}

const widths = (sides: number[]) =>
  sides.map(side => `${Math.max(0, side)}px`).join(' ');

export function outline(box?: Box) {
  marginBox.hidden = !box;
  if (box) {
    Object.assign(marginBox.style, {
      top: `${box.y - Math.max(0, box.margin[0])}px`,
      left: `${box.x - Math.max(0, box.margin[3])}px`,
      width: `${box.width}px`,
      height: `${box.height}px`,
      borderWidth: widths(box.margin),
    });
    borderBox.style.borderWidth = widths(box.border);
    paddingBox.style.borderWidth = widths(box.padding);
  }
}

outline();
fit();
window.addEventListener('resize', fit);
