import type {Plugin} from 'prettier';
import type {FormatPlugin} from '../../../../src/protocol/assist';

declare global {
  var prettierPlugins: Partial<Record<FormatPlugin, Plugin>> | undefined;
}

/** Each plugin is a bundle of its own, so they meet in a global. */
export const loadedPlugins = (globalThis.prettierPlugins ??= {});
