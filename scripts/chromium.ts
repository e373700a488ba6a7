import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const commands = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap(folder => commands.map(command => join(folder, command)));

const usualPlaces = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:/Program Files/Google/Chrome/Application/chrome.exe',
];

/** With no path, Playwright uses the Chromium that it installs itself. */
export const chromiumLaunch = {
  executablePath:
    process.env.CHROMIUM_PATH || [...onPath, ...usualPlaces].find(existsSync),
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--disable-quic',
  ],
};

export const phoneScreen = {
  viewport: {width: 390, height: 844},
  hasTouch: true,
  isMobile: true,
  colorScheme: 'dark',
} as const;
