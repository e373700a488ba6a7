import * as plugin from 'prettier/plugins/markdown';
import {loadedPlugins} from './assist/format/loadedPlugins';

loadedPlugins.markdown = plugin;
