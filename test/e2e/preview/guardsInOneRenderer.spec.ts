import {chromiumLaunch} from '../../../scripts/chromium';
import {test} from './rig';
import {testGuards} from './runaways';

// On Android a page shares its thread with the page that hosts it.
test.use({
  launchOptions: {
    ...chromiumLaunch,
    args: [
      ...chromiumLaunch.args,
      '--disable-features=IsolateSandboxedIframes',
      '--disable-site-isolation-trials',
    ],
  },
});

testGuards(test);
