import {StyleSheet} from 'react-native';
import {space, TOUCH_TARGET} from '../../theme';
import {Icon, type Glyph} from './Icon';
import {memoButton} from './memoButton';
import {Tappable, type TappableProps} from './Tappable';
import {Text} from './Text';

const VARIANTS = {
  primary: {kind: 'button', tone: 'onButton'},
  secondary: {kind: 'control', tone: 'ink'},
  tinted: {kind: 'selected', tone: 'onTint'},
  quiet: {kind: 'bare', tone: 'inkSoft'},
  danger: {kind: 'control', tone: 'bad'},
} as const;

interface ButtonProps extends Omit<TappableProps, 'children' | 'kind'> {
  label: string;
  glyph?: Glyph;
  variant?: keyof typeof VARIANTS;
  compact?: boolean;
}

export const Button = memoButton(function ({
  label,
  glyph,
  variant = 'primary',
  compact,
  ...rest
}: ButtonProps) {
  const {kind, tone} = VARIANTS[variant];
  return (
    <Tappable
      kind={kind}
      radius={compact ? 'small' : 'medium'}
      faceStyle={[styles.face, compact && styles.compact]}
      {...rest}
    >
      {glyph && <Icon glyph={glyph} size={compact ? 14 : 16} tone={tone} />}
      <Text
        variant={compact ? 'label' : 'title'}
        tone={tone}
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  face: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  compact: {minHeight: 32, paddingHorizontal: space.m},
  label: {flexShrink: 1, textAlign: 'center'},
});
