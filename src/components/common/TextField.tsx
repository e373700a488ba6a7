import {useState, type ReactNode, type Ref} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import type {Theme} from '../../domain/appearance';
import {space, TOUCH_TARGET, useTheme} from '../../theme';
import {Icon, type Glyph} from './Icon';
import {Surface} from './Surface';
import {fieldTextStyle, Text, textStyle} from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where the placeholder says enough. */
  hideLabel?: boolean;
  /** Monospace, with no autocorrect or capitals. */
  code?: boolean;
  error?: string | null;
  glyph?: Glyph;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export const LITERAL_TYPING = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} as const;

/** iOS's other keyboards curl quotation marks. This one has only Latin letters. */
export const STRAIGHT_QUOTES: Pick<TextInputProps, 'keyboardType'> =
  Platform.OS === 'ios' ? {keyboardType: 'ascii-capable'} : {};

/** Spread on every TextInput. */
export const themedInput = ({colors, dark}: Theme): TextInputProps => ({
  placeholderTextColor: colors.inkFaint,
  cursorColor: colors.brand,
  keyboardAppearance: dark ? 'dark' : 'light',
  // In landscape, Android would put a plain field of its own over the screen.
  disableFullscreenUI: true,
});

export function TextField({
  label,
  hideLabel,
  code,
  error,
  glyph,
  trailing,
  style,
  onFocus,
  onBlur,
  ...rest
}: TextFieldProps) {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const variant = code ? 'code' : 'body';
  const focusBorder = focused ? 'brand' : undefined;
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="label" tone="inkSoft">
          {label}
        </Text>
      )}
      <Surface
        kind="field"
        radius="small"
        border={error ? 'bad' : focusBorder}
        style={styles.box}
      >
        {glyph && (
          <View style={styles.glyph}>
            <Icon glyph={glyph} tone="inkFaint" />
          </View>
        )}
        <TextInput
          aria-label={label}
          {...themedInput(theme)}
          {...(code && LITERAL_TYPING)}
          {...rest}
          style={[
            rest.multiline
              ? textStyle(theme, variant, 'ink')
              : fieldTextStyle(theme, variant),
            styles.input,
            style,
          ]}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </Surface>
      {error ? (
        <Text role="alert" variant="small" tone="bad">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  box: {flexDirection: 'row', alignItems: 'center'},
  glyph: {marginLeft: space.m},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
