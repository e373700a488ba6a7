import {readdirSync, readFileSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {fromRoot} from '../output';
import {reactNative} from './tools';

interface Autolinking {
  dependencies: Record<string, {platforms: Record<string, unknown>}>;
}

const hasNativeCode = (name: string) =>
  name !== 'react-native' &&
  readdirSync(fromRoot('node_modules', name)).some(
    file => file === 'android' || file.endsWith('.podspec'),
  );

function refuse(fault: string, names: string[]) {
  if (names.length > 0) {
    throw new Error(`${fault}: ${names.join(', ')}`);
  }
}

/** The CLI passes over a library whose settings it dislikes, without failing. */
export async function checkAutolinking(platforms: string[]) {
  const found: Autolinking = JSON.parse(await reactNative('config'));
  const needed = Object.keys(dependencies).filter(hasNativeCode);
  for (const platform of platforms) {
    const linked = Object.entries(found.dependencies)
      .filter(([, library]) => library.platforms[platform])
      .map(([name]) => name);
    refuse(
      `Not linked on ${platform}`,
      needed.filter(name => !linked.includes(name)),
    );
    refuse(
      `Linked on ${platform}, but not among the app's dependencies`,
      linked.filter(name => !needed.includes(name)),
    );
  }
  return `autolinking: ${needed.length} native libraries on both systems`;
}

/** Android finds a font by its file's name; iOS loads only those in its list. */
export function checkFonts() {
  const info = readFileSync(fromRoot('ios/Tagwren/Info.plist'), 'utf8');
  const fonts = readdirSync(fromRoot('src/assets/fonts')).filter(file =>
    /\.[ot]tf$/.test(file),
  );
  refuse(
    'Missing from UIAppFonts in ios/Tagwren/Info.plist',
    fonts.filter(font => !info.includes(`<string>fonts/${font}</string>`)),
  );
  return `fonts: ${fonts.length} registered`;
}
