import {spawnSync} from 'node:child_process';

const PACKAGES = {
  WebKitWebDriver: 'webkit2gtk-driver',
  'xvfb-run': 'xvfb',
  xauth: 'xauth',
};

const missing = Object.entries(PACKAGES).filter(
  ([command]) => spawnSync(`command -v ${command}`, {shell: true}).status !== 0,
);

if (missing.length > 0) {
  console.error(`The WebKit tests run on Linux, and need programs that were not found: ${missing.map(([command]) => command).join(', ')}.
On Debian or Ubuntu, install them with:
  sudo apt-get install ${missing.map(([, name]) => name).join(' ')}`);
  process.exitCode = 1;
}
