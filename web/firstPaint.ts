import {restoreWindowColors} from '../src/native/windowColors.web';
import {PALETTES} from '../src/theme/palettes';

// The build puts this in the page's head, to run before anything is drawn.
restoreWindowColors(PALETTES.light.page, PALETTES.dark.page);
