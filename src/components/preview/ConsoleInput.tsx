import Ban from 'lucide-react-native/icons/ban';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {space, TOUCH_TARGET, useTheme} from '../../theme';
import {
  Bar,
  fieldTextStyle,
  HideKeyboardButton,
  Icon,
  IconButton,
  LITERAL_TYPING,
  STRAIGHT_QUOTES,
  themedInput,
} from '../common';
import type {SessionProps} from './props';

export function ConsoleInput({session}: SessionProps) {
  const theme = useTheme();
  const [code, setCode] = useState('');
  const [focused, setFocused] = useState(false);
  const evaluate = () => {
    if (code.trim()) {
      session.evaluate(code);
      setCode('');
    }
  };

  return (
    <Bar line="top" style={styles.bar}>
      <Icon
        glyph={ChevronsRight}
        size={14}
        tone={focused ? 'brand' : 'inkFaint'}
      />
      <TextInput
        aria-label="Console input"
        placeholder="Try some JavaScript"
        {...themedInput(theme)}
        {...STRAIGHT_QUOTES}
        {...LITERAL_TYPING}

        returnKeyType="go"
        blurOnSubmit={false}
        style={[fieldTextStyle(theme, 'code'), styles.input]}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={evaluate}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {code ? (
        <IconButton
          label="Evaluate"
          glyph={CornerDownLeft}
          variant="selected"
          onPress={evaluate}
        />
      ) : (
        <IconButton
          label="Clear console"
          glyph={Ban}
          variant="plain"
          onPress={() => session.store.setState({entries: [], notes: []})}
        />
      )}
      {focused && <HideKeyboardButton />}
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: {paddingLeft: space.m, paddingRight: space.xs},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.s,
    // The prompt beside it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
