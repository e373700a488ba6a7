import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {chromium} from '@playwright/test';
import {describeError} from '../src/domain/text/wording';
import {chromiumLaunch} from './chromium';
import {runCommand} from './command';

const ADVICE = `The browser tests need Chromium. Do one of these, then try again:
  - install Chrome or Chromium (on Debian: sudo apt-get install chromium)
  - set CHROMIUM_PATH to the browser's program file
  - run: npx playwright install --with-deps chromium`;

runCommand(async () => {
  if (
    !chromiumLaunch.executablePath &&
    !existsSync(chromium.executablePath())
  ) {
    console.log("No Chromium was found, so Playwright's is being installed…");
    spawnSync('npx playwright install chromium', {
      shell: true,
      stdio: 'inherit',
    });
  }
  try {
    await (await chromium.launch(chromiumLaunch)).close();
  } catch (error) {
    throw new Error(`${describeError(error)}\n\n${ADVICE}`);
  }
});
