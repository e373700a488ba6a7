import type {ReactNode} from 'react';
import type {TextProps, TextStyle} from 'react-native';
import {Text as PaperText} from 'react-native-paper';
import type {ColorName, Theme} from '../../domain/appearance';
import {useTheme} from '../../theme';

const VARIANTS = {
  display: {size: 22, leading: 28, face: 'bold'},
  heading: {size: 17, leading: 23, face: 'bold'},
  title: {size: 14, leading: 20, face: 'bold'},
  body: {size: 14, leading: 21, face: 'regular'},
  label: {size: 12, leading: 16, face: 'medium'},
  small: {size: 12, leading: 17, face: 'regular'},
  caption: {size: 11, leading: 15, face: 'regular'},
  code: {size: 13, leading: 20, face: 'code'},
} as const;

export type TextVariant = keyof typeof VARIANTS;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ColorName;
  children: ReactNode;
}

export function textStyle(
  {fonts, colors, look}: Theme,
  variant: TextVariant,
  tone: ColorName,
): TextStyle {
  const {size, leading, face} = VARIANTS[variant];
  const glows =
    (look === 'neon' || look === 'terminal') &&
    face === 'bold' &&
    tone === 'ink';
  return {
    color: colors[tone],
    fontFamily: fonts[face],
    fontSize: face === 'code' ? size : Math.round(size * fonts.scale),
    lineHeight: leading,
    ...(glows && {
      textShadowColor: `${colors.brand}99`,
      textShadowRadius: size > 14 ? 10 : 4,
    }),
  };
}

export function Text({
  variant = 'body',
  tone = 'ink',
  style,
  ...rest
}: AppTextProps) {
  return (
    <PaperText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[textStyle(useTheme(), variant, tone), style]}
    />
  );
}
