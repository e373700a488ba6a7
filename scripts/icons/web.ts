import {squarePng, tileSvg, toPng, type Files} from './drawing';

// A launcher may cut a maskable icon down to a circle of 0.8 of its side.
const MASKABLE_SCALE = 0.6;

export const webFiles = (): Files => ({
  'icon.svg': tileSvg(),
  'icon-192.png': toPng(tileSvg(), 192),
  'icon-512.png': toPng(tileSvg(), 512),
  'icon-maskable.png': toPng(tileSvg({radius: 0, scale: MASKABLE_SCALE}), 512),
  'apple-touch-icon.png': squarePng(180),
});
