import {PALETTES} from '../../src/theme/palettes';
import {markPath} from '../markPath';
import {
  GRID,
  LAUNCH_SIZE,
  TILE_COLOR,
  TILE_RADIUS,
  WREN_COLOR,
  WREN_SCALE,
  type Files,
} from './drawing';

// A launcher shows the middle 72 of an adaptive icon's 108 points.
const LAYER_SIZE = 108;
const SHOWN_SIZE = 72;

const NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';

const xml = (body: string) =>
  `<?xml version="1.0" encoding="utf-8"?>\n<!-- Made by \`npm run icons\`. -->\n${body}\n`;

const vector = (size: number, shapes: string[]) =>
  xml(`<vector ${NAMESPACE}
    android:width="${size}dp" android:height="${size}dp"
    android:viewportWidth="${GRID}" android:viewportHeight="${GRID}">
${shapes.join('\n')}
</vector>`);

function wren(scale: number) {
  const factor = scale.toFixed(2);
  return `    <group android:pivotX="${GRID / 2}" android:pivotY="${GRID / 2}" android:scaleX="${factor}" android:scaleY="${factor}">
        <path android:fillColor="${WREN_COLOR}" android:fillType="evenOdd" android:pathData="${markPath()}" />
    </group>`;
}

function tile() {
  const r = TILE_RADIUS;
  const edge = GRID - 2 * r;
  const arc = `a${r} ${r} 0 0 1`;
  const outline = `M${r} 0h${edge}${arc} ${r} ${r}v${edge}${arc} -${r} ${r}h-${edge}${arc} -${r} -${r}v-${edge}${arc} ${r} -${r}z`;
  return `    <path android:fillColor="${TILE_COLOR}" android:pathData="${outline}" />`;
}

export const androidFiles = (): Files => ({
  'mipmap-anydpi/ic_launcher.xml': xml(`<adaptive-icon ${NAMESPACE}>
    <background android:drawable="@color/tile" />
    <foreground android:drawable="@drawable/launcher_wren" />
    <monochrome android:drawable="@drawable/launcher_wren" />
</adaptive-icon>`),
  'drawable/launcher_wren.xml': vector(LAYER_SIZE, [
    wren((WREN_SCALE * SHOWN_SIZE) / LAYER_SIZE),
  ]),
  'drawable/launch_mark.xml': vector(LAUNCH_SIZE, [tile(), wren(WREN_SCALE)]),
  'drawable/launch_screen.xml': xml(`<layer-list ${NAMESPACE}>
    <item android:drawable="@color/page" />
    <item android:drawable="@drawable/launch_mark" android:gravity="center" />
</layer-list>`),
  'values/colors.xml': xml(`<resources>
    <color name="page">${PALETTES.light.page}</color>
    <color name="tile">${TILE_COLOR}</color>
    <color name="brand">${PALETTES.light.brand}</color>
</resources>`),
  'values-night/colors.xml': xml(`<resources>
    <color name="page">${PALETTES.dark.page}</color>
    <color name="brand">${PALETTES.dark.brand}</color>
</resources>`),
});
