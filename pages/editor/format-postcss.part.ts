import * as plugin from 'prettier/plugins/postcss';
import {loadedPlugins} from './assist/format/loadedPlugins';

loadedPlugins.postcss = plugin;
