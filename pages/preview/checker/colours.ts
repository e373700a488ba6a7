import type {Finding} from '../../../src/domain/learning/checks';
import {andAncestors} from './elements';

type Colour = [red: number, green: number, blue: number, alpha: number];

const WHITE: Colour = [255, 255, 255, 1];
const COLOUR_FUNCTION = /\b(?:rgba?|color|(?:ok)?l(?:ab|ch))\([^()]*\)/g;

let brush: CanvasRenderingContext2D | null | undefined;

/** Any way of writing a colour, as the browser would paint it. */
function parse(colour: string): Colour {
  brush ??= document
    .createElement('canvas')
    .getContext('2d', {willReadFrequently: true});
  if (!brush) {
    throw new Error('Colours cannot be measured on this device');
  }
  brush.clearRect(0, 0, 1, 1);
  brush.fillStyle = colour;
  // Browsers may blur pixels that are read back, so exact forms skip the paint.
  const exact = String(brush.fillStyle);
  const [red = 0, green = 0, blue = 0, alpha = 1] = exact.startsWith('#')
    ? [1, 3, 5].map(at => parseInt(exact.slice(at, at + 2), 16))
    : exact.startsWith('rgb')
      ? (exact.match(/[\d.]+/g) ?? []).map(Number)
      : paint(brush);
  return [red, green, blue, alpha];
}

function paint(canvas: CanvasRenderingContext2D) {
  canvas.fillRect(0, 0, 1, 1);
  return [...canvas.getImageData(0, 0, 1, 1).data].map((part, index) =>
    index === 3 ? part / 255 : part,
  );
}

function write([red, green, blue, alpha]: Colour): string {
  const parts = [red, green, blue, ...(alpha < 1 ? [alpha * 255] : [])];
  const hex = parts.map(part => Math.round(part).toString(16).padStart(2, '0'));
  return alpha === 0 ? 'transparent' : `#${hex.join('')}`;
}

/** One spelling for each colour. */
export const plainColour = (colour: string) => write(parse(colour));

/** The learner's own word for a plain colour, if their CSS has one. */
export function colourName(plain: string): string {
  const css = [...document.querySelectorAll('style')]
    .map(style => style.textContent)
    .join(' ');
  const words = new Set(`black white ${css}`.toLowerCase().match(/[a-z]{3,}/g));
  // Keywords such as "inherit" are no colours inside a shorthand.
  const isColour = (word: string) =>
    word !== 'currentcolor' && CSS.supports('border', `0 solid ${word}`);
  return (
    [...words].find(word => isColour(word) && plainColour(word) === plain) ??
    plain
  );
}

function layOver(top: Colour, ground: Colour, opacity = 1): Colour {
  const share = top[3] * opacity;
  const mix = (at: 0 | 1 | 2) => top[at] * share + ground[at] * (1 - share);
  return [mix(0), mix(1), mix(2), 1];
}

/** The colours that show behind an element: several, if there is a gradient. */
const groundsOf = (element: Element) =>
  andAncestors(element).reduceRight(
    (grounds, each) => {
      const style = getComputedStyle(each);
      const flat = grounds.map(ground =>
        layOver(parse(style.backgroundColor), ground),
      );
      const stops = style.backgroundImage.match(COLOUR_FUNCTION)?.map(parse);
      return stops
        ? stops.flatMap(stop => flat.map(ground => layOver(stop, ground)))
        : flat;
    },
    [WHITE],
  );

function luminance([red, green, blue]: Colour): number {
  const light = (part: number) =>
    part <= 10 ? part / 255 / 12.92 : ((part / 255 + 0.055) / 1.055) ** 2.4;
  return 0.2126 * light(red) + 0.7152 * light(green) + 0.0722 * light(blue);
}

/** WCAG's contrast ratio, where the text is hardest to read. */
export function readContrast(element: Element): Finding {
  const ink = parse(getComputedStyle(element).color);
  const opacity = andAncestors(element).reduce(
    (product, each) => product * Number(getComputedStyle(each).opacity),
    1,
  );
  const ratios = groundsOf(element).map(ground => {
    const text = luminance(layOver(ink, ground, opacity)) + 0.05;
    const behind = luminance(ground) + 0.05;
    return Math.max(text / behind, behind / text);
  });
  const value = Math.floor(Math.min(...ratios) * 100) / 100;
  return {value, said: `The contrast is ${value}`};
}

export function readBackground(element: Element, expect: string): Finding {
  const grounds = [...new Set(groundsOf(element).map(write))];
  return {
    value: grounds.join(),
    expected: plainColour(expect),
    said: `The background is ${grounds.map(colourName).join(' and ')}`,
  };
}
