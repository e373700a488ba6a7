import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const onPath = (...commands: string[]) =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => commands.map(command => join(folder, command)));

const headlessShells = onPath('chromium-headless-shell');

const fullBrowsers = [
  ...onPath('chromium', 'chromium-browser', 'google-chrome', 'chrome'),
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:/Program Files/Google/Chrome/Application/chrome.exe',
];

/** With no path, Playwright uses the Chromium that it installs itself. */
const launch = (candidates: string[], ...flags: string[]) => ({
  executablePath: process.env.CHROMIUM_PATH || candidates.find(existsSync),
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--disable-quic',
    // Or the headless shell rounds each letter's width, as no phone does.
    '--font-render-hinting=none',
    ...flags,
  ],
});

/** The whole browser, as people have it. */
export const chromiumLaunch = launch([...fullBrowsers, ...headlessShells]);

// The headless shell starts a page in half the time.
const quickestFirst = [...headlessShells, ...fullBrowsers];

/** As on Android, a previewed page shares its thread with the page around it. */
export const oneRendererLaunch = launch(
  quickestFirst,
  '--disable-features=IsolateSandboxedIframes',
  '--disable-site-isolation-trials',
);

/** As on a computer, a previewed page has a process of its own. */
export const isolatedLaunch = launch(quickestFirst, '--site-per-process');

export const phoneScreen = {
  viewport: {width: 390, height: 844},
  hasTouch: true,
  isMobile: true,
  colorScheme: 'dark',
} as const;
