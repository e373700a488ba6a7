import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import {hideKeyboard, useKeyboardUp} from '../../native/keyboard';
import {IconButton} from './IconButton';

/** For a field that Return does not leave: an iPhone has no key for this. */
export function HideKeyboardButton() {
  return (
    useKeyboardUp() && (
      <IconButton
        label="Hide keyboard"
        glyph={KeyboardOff}
        variant="plain"
        onPress={hideKeyboard}
      />
    )
  );
}
