import Code from 'lucide-react-native/icons/code';
import Columns from 'lucide-react-native/icons/columns-2';
import Eye from 'lucide-react-native/icons/eye';
import Rows from 'lucide-react-native/icons/rows-2';
import {memo} from 'react';
import {hideKeyboard} from '../../native/keyboard';
import type {PanesShown} from '../../stores/panes';
import {chosenProps, IconButton} from '../common';
import {useLayout} from './useLayout';

interface ViewToggleProps {
  /** Of SplitPanes whose first pane is an editor and whose second is its preview. */
  view: PanesShown;
  onChange(view: PanesShown): void;
}

/** Three buttons for a toolbar. */
export const ViewToggle = memo(function ({view, onChange}: ViewToggleProps) {
  const split = useLayout().wide ? Columns : Rows;
  const views = [
    {value: 'first', label: 'Editor view', glyph: Code},
    {value: 'both', label: 'Split view', glyph: split},
    {value: 'second', label: 'Preview view', glyph: Eye},
  ] as const;
  return views.map(({value, ...button}) => (
    <IconButton
      key={value}
      {...button}
      {...chosenProps(value === view)}
      variant={value === view ? 'selected' : 'plain'}
      onPress={() => {
        // A hidden pane would keep the keyboard, and take what is typed.
        hideKeyboard();
        onChange(value);
      }}
    />
  ));
});
