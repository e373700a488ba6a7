import {readFileSync} from 'node:fs';
import {PROBE} from '../rig/server';

const media = name => readFileSync(`src/content/media/${name}`, 'base64');

export const LEMON = media('lemon.png');
export const HILLS = media('hills.jpg');
export const CHIME = media('chime.mp3');
export const FONT = readFileSync(
  'src/assets/fonts/VT323-Regular.ttf',
  'base64',
);

/** A page with the probe, and its other files. */
export const site = (html, files = {}) => ({
  'index.html': `<!doctype html><script src="probe.js"></script>${html}`,
  'probe.js': PROBE,
  ...files,
});

/** Markup followed by one script. */
export const scripted = (html, script, files = {}) =>
  site(`${html}<script src="app.js"></script>`, {'app.js': script, ...files});
