import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../domain/appearance';
import {proseSpans} from '../../domain/learning/prose';
import {space, useTheme} from '../../theme';
import {Text} from '../common';

const MARKS = {
  code: {variant: 'code', tone: 'onTint'},
  bold: {variant: 'title', tone: 'ink'},
} as const;

interface ProseProps {
  text: string;
  tone?: ColorName;
}

/** The course's text: paragraphs with `code` and **bold** in them. */
export const Prose = memo(function ({text, tone = 'inkSoft'}: ProseProps) {
  const {colors, fonts} = useTheme();
  // A face with one weight shows bold as a highlighter pen would.
  const marker = fonts.bold === fonts.regular && {backgroundColor: colors.tint};
  return (
    <View style={styles.paragraphs}>
      {text.split('\n\n').map(paragraph => (
        <Text key={paragraph} tone={tone}>
          {proseSpans(paragraph).map((span, index) =>
            span.style === 'plain' ? (
              span.text
            ) : (
              <Text
                key={index}
                {...MARKS[span.style]}
                style={span.style === 'bold' && marker}
              >
                {span.text}
              </Text>
            ),
          )}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  paragraphs: {flexShrink: 1, gap: space.s},
});
