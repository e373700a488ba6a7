import {
  defaultKeymap,
  historyKeymap,
  indentLess,
  redo,
} from '@codemirror/commands';
import {foldKeymap} from '@codemirror/language';
import {searchPanelOpen} from '@codemirror/search';
import {keymap, type Command} from '@codemirror/view';
import type {AppCommand} from '../../src/protocol/editor';
import {FIND_COMMANDS} from './find';

const APP_KEYS: Record<string, AppCommand> = {
  'Mod-Enter': 'run',
  'Mod-s': 'save',
  'Shift-Alt-f': 'format',
  'Mod-Shift-f': 'format',
  'Mod-g': 'goToLine',
  'Alt-z': 'switchWrap',
  'Mod-=': 'largerText',
  'Mod-+': 'largerText',
  'Mod--': 'smallerText',
};

interface ShortcutActions {
  tab: Command;
  openFind(): void;
  askApp(command: AppCommand): void;
}

export function shortcuts({tab, openFind, askApp}: ShortcutActions) {
  const always = (action: () => void) => () => {
    action();
    return true;
  };
  const closeFind = always(() => askApp('closeFind'));
  return keymap.of([
    ...Object.entries(APP_KEYS).map(([key, command]) => ({
      key,
      run: always(() => askApp(command)),
    })),
    {key: 'Tab', run: tab, shift: indentLess},
    {key: 'Mod-f', run: always(openFind)},
    {key: 'F3', run: FIND_COMMANDS.findNext, shift: FIND_COMMANDS.findPrevious},
    {key: 'Escape', run: view => searchPanelOpen(view.state) && closeFind()},
    {key: 'Mod-Shift-z', run: redo, preventDefault: true},
    ...defaultKeymap,
    ...historyKeymap,
    ...foldKeymap,
  ]);
}
