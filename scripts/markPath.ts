import {readFileSync} from 'node:fs';
import {fromRoot} from './output';

/** The wren's outline: one even-odd path on a 48 grid. */
export function markPath(): string {
  const svg = readFileSync(fromRoot('src/assets/mark.svg'), 'utf8');
  const path = / d="([^"]+)"/.exec(svg)?.[1];
  if (!path) {
    throw new Error('src/assets/mark.svg must hold one path.');
  }
  return path;
}
