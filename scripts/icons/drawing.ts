import {Resvg} from '@resvg/resvg-js';
import {PNG} from 'pngjs';
import {PALETTES} from '../../src/theme/palettes';
import {markPath} from '../markPath';

/** The side of the mark's own grid, and of every drawing here. */
export const GRID = 48;
export const {button: TILE_COLOR, onButton: WREN_COLOR} = PALETTES.dark;
export const TILE_RADIUS = 11;
/** How much of a tile's side the mark takes. */
export const WREN_SCALE = 0.72;
/** The tile's side on a launch screen, in points. */
export const LAUNCH_SIZE = 96;

export function tileSvg({radius = TILE_RADIUS, scale = WREN_SCALE} = {}) {
  const inset = ((GRID * (1 - scale)) / 2).toFixed(2);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${GRID} ${GRID}">
  <rect width="${GRID}" height="${GRID}" rx="${radius}" fill="${TILE_COLOR}"/>
  <path transform="translate(${inset} ${inset}) scale(${scale})" fill="${WREN_COLOR}" fill-rule="evenodd" d="${markPath()}"/>
</svg>
`;
}

export const toPng = (svg: string, side: number) =>
  new Resvg(svg, {
    fitTo: {mode: 'width', value: side},
    font: {loadSystemFonts: false},
  })
    .render()
    .asPng();

const RGB = 2;

/** iOS rounds the corners itself, and its store refuses an alpha channel. */
export const squarePng = (side: number) =>
  PNG.sync.write(PNG.sync.read(toPng(tileSvg({radius: 0}), side)), {
    colorType: RGB,
  });

/** Files by their path from some folder. */
export type Files = Record<string, string | Uint8Array>;
