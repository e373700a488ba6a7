import * as plugin from 'prettier/plugins/html';
import {loadedPlugins} from './assist/format/loadedPlugins';

loadedPlugins.html = plugin;
