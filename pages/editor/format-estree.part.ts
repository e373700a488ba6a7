import * as plugin from 'prettier/plugins/estree';
import {loadedPlugins} from './assist/format/loadedPlugins';

loadedPlugins.estree = plugin;
