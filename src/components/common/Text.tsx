import {useEffect, type ReactNode} from 'react';
import {
  AccessibilityInfo,
  Platform,
  type TextProps,
  type TextStyle,
} from 'react-native';
import {Text as PaperText} from 'react-native-paper';
import type {ColorName, Theme} from '../../domain/appearance';
import {themedStyle, useTheme} from '../../theme';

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

export const textStyle = themedStyle(
  (
    {fonts, colors, look}: Theme,
    variant: TextVariant,
    tone: ColorName,
  ): TextStyle => {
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
        // iOS draws no shadow without an offset.
        textShadowOffset: {width: 0, height: 0},
        textShadowRadius: size > 14 ? 10 : 4,
      }),
    };
  },
);

/** Given a line height, iOS sets a one-line field's text off centre. */
export const fieldTextStyle = (
  theme: Theme,
  variant: TextVariant,
): TextStyle => ({
  ...textStyle(theme, variant, 'ink'),
  lineHeight: undefined,
});

export function Text({
  variant = 'body',
  tone = 'ink',
  style,
  ...rest
}: AppTextProps) {
  const {role, children} = rest;
  // Only a browser speaks these roles by itself.
  const live =
    Platform.OS === 'android' && (role === 'alert' || role === 'status');
  const alert = role === 'alert' && typeof children === 'string' && children;
  useEffect(() => {
    if (alert && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(alert);
    }
  }, [alert]);

  return (
    <PaperText
      maxFontSizeMultiplier={2}
      accessibilityLiveRegion={live ? 'polite' : undefined}
      {...rest}
      style={[textStyle(useTheme(), variant, tone), style]}
    />
  );
}
