import {StyleSheet} from 'react-native';
import {Icon, type Glyph} from './Icon';
import {memoButton} from './memoButton';
import {Tappable, type TappableProps} from './Tappable';

const VARIANTS = {
  bordered: {kind: 'control', tone: 'ink'},
  primary: {kind: 'button', tone: 'onButton'},
  plain: {kind: 'bare', tone: 'inkSoft'},
  selected: {kind: 'selected', tone: 'onTint'},
} as const;

interface IconButtonProps extends Omit<TappableProps, 'children' | 'kind'> {
  label: string;
  glyph: Glyph;
  /** `bordered` and `primary` are for the top bar, the others for toolbars. */
  variant?: keyof typeof VARIANTS;
}

export const IconButton = memoButton(function ({
  label,
  glyph,
  variant = 'bordered',
  ...rest
}: IconButtonProps) {
  const {kind, tone} = VARIANTS[variant];
  const inToolbar = variant === 'plain' || variant === 'selected';
  return (
    <Tappable
      aria-label={label}
      kind={kind}
      radius={inToolbar ? 'small' : 'medium'}
      faceStyle={[styles.face, inToolbar && styles.inToolbar]}
      {...rest}
    >
      <Icon glyph={glyph} tone={tone} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  face: {
    width: 36,
    height: 36,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  inToolbar: {width: 42, height: 32},
});
