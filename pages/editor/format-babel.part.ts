import * as plugin from 'prettier/plugins/babel';
import {loadedPlugins} from './assist/format/loadedPlugins';

loadedPlugins.babel = plugin;
