import type {Box, Inspected} from '../../../src/protocol/previewReports';
import {tellHost} from './host';
import {listenFirst} from './natives';
import {lineOf, placeOfElement} from './sourceLines';

const MAIN_STYLES = [
  'display',
  'position',
  'color',
  'background-color',
  'font-size',
  'font-weight',
  'line-height',
  'font-family',
  'text-align',
  'box-sizing',
  'border-radius',
];
const FLEX_STYLES = ['flex-direction', 'justify-content', 'align-items', 'gap'];
const GRID_STYLES = ['grid-template-columns', 'gap'];

/** Their defaults would focus a field or follow a link; a touch must still scroll. */
const PREVENTED = ['mousedown', 'click', 'dblclick', 'contextmenu'] as const;
const HIDDEN = [
  'pointerdown',
  'pointerup',
  'mouseup',
  'touchstart',
  'touchend',
] as const;

const ROOM_ABOVE_CARD = 24;

let inspecting = false;
let chosen: Element | undefined;

function boxOf(element: Element): Box {
  const {x, y, width, height} = element.getBoundingClientRect();
  const style = getComputedStyle(element);
  const sides = (pattern: string): Box['margin'] => {
    const side = (name: string) =>
      parseFloat(style.getPropertyValue(pattern.replace('*', name))) || 0;
    return [side('top'), side('right'), side('bottom'), side('left')];
  };
  return {
    x,
    y,
    width,
    height,
    margin: sides('margin-*'),
    border: sides('border-*-width'),
    padding: sides('padding-*'),
  };
}

function describe(element: Element): Inspected {
  const {localName, classList} = element;
  const id = element.getAttribute('id');
  const style = getComputedStyle(element);
  const names = [
    ...MAIN_STYLES,
    ...(style.display.endsWith('flex') ? FLEX_STYLES : []),
    ...(style.display.endsWith('grid') ? GRID_STYLES : []),
  ];
  return {
    label: [id ? `${localName}#${id}` : localName, ...classList].join('.'),
    box: boxOf(element),
    styles: names.map(name => [name, style.getPropertyValue(name)]),
    place: placeOfElement(element),
    written: Boolean(lineOf(element)),
  };
}

export function reportInspected() {
  if (chosen) {
    chosen = inspecting && chosen.isConnected ? chosen : undefined;
    tellHost({type: 'inspected', element: chosen ? describe(chosen) : null});
  }
}

export function setInspecting(on: boolean) {
  inspecting = on;
  reportInspected();
}

export function offerInspection() {
  listenFirst('pointerup', ({clientX, clientY, isTrusted}) => {
    if (inspecting && isTrusted) {
      chosen = document.elementFromPoint(clientX, clientY) ?? chosen;
      reportInspected();
    }
  });
  for (const type of [...HIDDEN, ...PREVENTED]) {
    listenFirst(type, event => {
      if (inspecting && event.isTrusted) {
        event.stopImmediatePropagation();
        if (PREVENTED.some(each => each === type)) {
          event.preventDefault();
        }
      }
    });
  }
  listenFirst('resize', () => {
    // The card that describes an element takes room, and may have covered it.
    const top = chosen?.getBoundingClientRect().top ?? 0;
    if (top > Math.max(0, innerHeight - ROOM_ABOVE_CARD)) {
      scrollBy({top: top - innerHeight / 3, behavior: 'instant'});
    }
    reportInspected();
  });
  listenFirst('scroll', () => {
    if (chosen) {
      tellHost({type: 'outline', box: boxOf(chosen)});
    }
  });
}
