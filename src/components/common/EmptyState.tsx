import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {ColorName} from '../../domain/appearance';
import {space} from '../../theme';
import type {Glyph} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';

interface EmptyStateProps {
  glyph: Glyph;
  tone?: ColorName;
  title: string;
  message: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  glyph,
  tone,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.centre}
    >
      <IconTile glyph={glyph} tone={tone} size={60} />
      <Text
        role="heading"
        variant="display"
        style={[styles.text, styles.spaced]}
      >
        {title}
      </Text>
      <Text tone="inkSoft" style={styles.text}>
        {message}
      </Text>
      <View style={[styles.spaced, styles.action]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    padding: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  text: {maxWidth: 320, width: '100%', textAlign: 'center'},
  spaced: {marginTop: space.s},
  action: {minWidth: 140, gap: space.s},
});
