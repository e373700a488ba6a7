import type {Finding} from '../../../src/domain/learning/checks';
import {countOf} from '../../../src/domain/text/wording';

// Layout snaps to the device's pixels, so equal lengths can differ by a fraction.
const TOLERANCE = 0.75;

type Side = 'top' | 'right' | 'bottom' | 'left';

const px = (length: number) => `${Number(length.toFixed(1))}px`;

const areLevel = (lengths: number[]) =>
  Math.max(...lengths) - Math.min(...lengths) <= 2 * TOLERANCE;

const boxOf = (element: Element) => element.getBoundingClientRect();

const measured = (value: number, said: string): Finding => ({
  value,
  said,
  tolerance: TOLERANCE,
});

/** The distance from the inside of the parent's border, or of its padding too. */
function inset(element: Element, side: Side, edge: 'padding' | 'content') {
  const parent = element.parentElement ?? element;
  const style = getComputedStyle(parent);
  const size = (name: string) => parseFloat(style.getPropertyValue(name));
  const inwards = side === 'top' || side === 'left' ? 1 : -1;
  return (
    (boxOf(element)[side] - boxOf(parent)[side]) * inwards -
    size(`border-${side}-width`) -
    (edge === 'content' ? size(`padding-${side}`) : 0)
  );
}

const distanceFrom = (side: Side) => (element: Element) => {
  const value = inset(element, side, 'padding');
  const way = value < 0 ? 'beyond' : 'from';
  return measured(
    value,
    `It is ${px(Math.abs(value))} ${way} the ${side} edge`,
  );
};

const centredBetween = (start: Side, end: Side) => (element: Element) => {
  const before = inset(element, start, 'padding');
  const after = inset(element, end, 'padding');
  return {
    value: areLevel([before, after]),
    said: `It is ${px(before)} from the ${start} and ${px(after)} from the ${end}`,
  };
};

export const BOX_READERS = {
  width(element: Element) {
    const {width} = boxOf(element);
    return measured(width, `It is ${px(width)} wide`);
  },
  height(element: Element) {
    const {height} = boxOf(element);
    return measured(height, `It is ${px(height)} tall`);
  },
  top: distanceFrom('top'),
  right: distanceFrom('right'),
  bottom: distanceFrom('bottom'),
  left: distanceFrom('left'),
  centredX: centredBetween('left', 'right'),
  centredY: centredBetween('top', 'bottom'),
  overflows({scrollWidth, clientWidth}: Element): Finding {
    const excess = scrollWidth - clientWidth;
    return excess > 1
      ? {value: true, said: `The content sticks out by ${px(excess)}`}
      : {value: false, said: 'The content fits'};
  },
};

/** Boxes that overlap between two sides share a line: a row or a column. */
function linesOf(elements: Element[], start: Side, end: Side): Element[][] {
  const lines: Element[][] = [];
  let reach = -Infinity;
  const inOrder = [...elements].sort(
    (a, b) => boxOf(a)[start] - boxOf(b)[start],
  );
  for (const element of inOrder) {
    const box = boxOf(element);
    if (box[start] >= reach - 2 * TOLERANCE) {
      lines.push([]);
    }
    lines.at(-1)?.push(element);
    reach = Math.max(reach, box[end]);
  }
  return lines;
}

const columnsOf = (elements: Element[]) => linesOf(elements, 'left', 'right');

function rowsOf(elements: Element[]) {
  const rows = linesOf(elements, 'top', 'bottom');
  if (rows.some(row => row.length > 1 && columnsOf(row).length === 1)) {
    throw new Error('They overlap one another');
  }
  return rows;
}

function gapsBetween(lines: Element[][], start: Side, end: Side): number[] {
  const edges = (line: Element[] = [], side: Side) =>
    line.map(element => boxOf(element)[side]);
  return lines
    .slice(1)
    .map(
      (line, previous) =>
        Math.min(...edges(line, start)) -
        Math.max(...edges(lines[previous], end)),
    );
}

const gapsAlong = (row: Element[]) =>
  gapsBetween(columnsOf(row), 'left', 'right');

function readGaps(gaps: number[], whenNone: string): Finding[] {
  if (gaps.length === 0) {
    throw new Error(whenNone);
  }
  return gaps.map(gap => measured(gap, `The gap is ${px(gap)}`));
}

const readLines = ({length}: Element[][], line: string): Finding[] => [
  {value: length, said: `They make ${countOf(length, line)}`},
];

/** These look at all the matching elements together. */
export const GROUP_READERS = {
  rows: (elements: Element[]) => readLines(rowsOf(elements), 'row'),
  columns: (elements: Element[]) => readLines(columnsOf(elements), 'column'),
  gapX: (elements: Element[]) =>
    readGaps(rowsOf(elements).flatMap(gapsAlong), 'They are not side by side'),
  gapY: (elements: Element[]) =>
    readGaps(
      gapsBetween(rowsOf(elements), 'top', 'bottom'),
      'They are not one above another',
    ),
  equalWidths(elements: Element[]): Finding[] {
    const widths = elements.map(element => boxOf(element).width);
    const said = `Their widths are ${widths.map(px).join(', ')}`;
    return [{value: areLevel(widths), said}];
  },
  spread(elements: Element[]): Finding[] {
    const ends = (['left', 'right'] as const).map(side => {
      const spare = Math.min(
        ...elements.map(element => inset(element, side, 'content')),
      );
      const way = spare < 0 ? 'beyond' : 'short of';
      return {
        value: areLevel([spare, 0]),
        said: `They end ${px(Math.abs(spare))} ${way} the ${side} edge`,
      };
    });
    const gaps = rowsOf(elements).flatMap(gapsAlong);
    return [
      {value: gaps.length > 0, said: 'They are not side by side'},
      ...ends,
      {value: areLevel(gaps), said: `The gaps are ${gaps.map(px).join(', ')}`},
    ];
  },
};
