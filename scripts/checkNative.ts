import {runCommand} from './command';
import {checkBundle} from './native/bundle';
import {checkAutolinking, checkFonts} from './native/linking';

const PLATFORMS = ['android', 'ios'];

runCommand(async () => {
  console.log(checkFonts());
  console.log(await checkAutolinking(PLATFORMS));
  console.log((await Promise.all(PLATFORMS.map(checkBundle))).join('\n'));
});
