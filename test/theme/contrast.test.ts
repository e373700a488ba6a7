import {PALETTES} from '../../src/theme/palettes';
import {FROST, GLASS_POOLS} from '../../src/theme/tokens';

const channels = color =>
  `${color}ff`
    .slice(1, 9)
    .match(/../g)
    .map(pair => parseInt(pair, 16) / 255);

function paint(under, color, opacity = 1) {
  const over = channels(color);
  const alpha = over[3] * opacity;
  return under.map((value, index) => value + (over[index] - value) * alpha);
}

function luminance(color) {
  const [red, green, blue] = color.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [first, second]
    .map(luminance)
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT = [
  'ink',
  'inkSoft',
  'inkFaint',
  'onTint',
  'brand',
  'good',
  'warn',
  'bad',
];
const SYNTAX = [
  'keyword',
  'string',
  'attribute',
  'number',
  'callable',
  'comment',
];

/** What a screen or sheet can be under its panels; for glass, each pool at its brightest. */
function grounds(look, {page, floating, ink}) {
  const [screen, sheet] = [page, floating].map(channels);
  if (look !== 'glass') {
    return [screen, sheet];
  }
  return GLASS_POOLS.flatMap(({color}) => [
    paint(screen, color),
    paint(sheet, color, FROST.pools),
  ]).map(ground => paint(ground, ink, FROST.sheen));
}

test.each(Object.entries(PALETTES))(
  'text in %s has a contrast of 4.5 wherever it is drawn',
  (look, palette) => {
    const uses = [
      {layers: [], tones: [...TEXT, ...SYNTAX]},
      {layers: ['panel'], tones: [...TEXT, ...SYNTAX]},
      {layers: ['raised'], tones: [...TEXT, ...SYNTAX]},
      {layers: ['panel', 'raised'], tones: ['ink', 'inkSoft', 'inkFaint']},
      {layers: ['panel', 'tint'], tones: ['ink', 'onTint']},
      {layers: ['button'], tones: ['onButton']},
    ];
    const faint = grounds(look, palette).flatMap(ground =>
      uses.flatMap(({layers, tones}) => {
        const behind = layers.reduce(
          (under, layer) => paint(under, palette[layer]),
          ground,
        );
        return tones
          .map(tone => ({
            tone,
            ratio: contrast(channels(palette[tone]), behind),
          }))
          .filter(({ratio}) => !(ratio >= 4.5))
          .map(
            ({tone, ratio}) => `${tone} on [${layers}]: ${ratio.toFixed(2)}`,
          );
      }),
    );
    expect(faint).toEqual([]);
  },
);
