import {PALETTES} from '../../src/theme/palettes';
import {LAUNCH_SIZE, squarePng, tileSvg, toPng, type Files} from './drawing';

const contents = (entries: object) =>
  `${JSON.stringify({...entries, info: {author: 'xcode', version: 1}}, null, 2)}\n`;

function color(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(
    start => `0x${hex.slice(start, start + 2).toUpperCase()}`,
  );
  const components = {alpha: '1.000', blue, green, red};
  return {idiom: 'universal', color: {'color-space': 'srgb', components}};
}

export const iosFiles = (): Files => ({
  'AppIcon.appiconset/icon.png': squarePng(1024),
  'AppIcon.appiconset/Contents.json': contents({
    images: [
      {
        filename: 'icon.png',
        idiom: 'universal',
        platform: 'ios',
        size: '1024x1024',
      },
    ],
  }),
  'LaunchMark.imageset/mark@2x.png': toPng(tileSvg(), LAUNCH_SIZE * 2),
  'LaunchMark.imageset/mark@3x.png': toPng(tileSvg(), LAUNCH_SIZE * 3),
  'LaunchMark.imageset/Contents.json': contents({
    images: ['2x', '3x'].map(scale => ({
      filename: `mark@${scale}.png`,
      idiom: 'universal',
      scale,
    })),
  }),
  'PageBackground.colorset/Contents.json': contents({
    colors: [
      color(PALETTES.light.page),
      {
        appearances: [{appearance: 'luminosity', value: 'dark'}],
        ...color(PALETTES.dark.page),
      },
    ],
  }),
});
