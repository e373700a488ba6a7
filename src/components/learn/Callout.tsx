import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../domain/appearance';
import {space} from '../../theme';
import {Icon, Surface, type Glyph} from '../common';
import {Prose} from './Prose';

interface CalloutProps {
  glyph: Glyph;
  tone: ColorName;
  text: string;
}

/** A task, hint or tip, set apart from the text around it. */
export const Callout = memo(function ({glyph, tone, text}: CalloutProps) {
  return (
    <Surface kind="control" radius="medium" style={styles.callout}>
      <View style={styles.icon}>
        <Icon glyph={glyph} size={15} tone={tone} />
      </View>
      <Prose text={text} tone="ink" />
    </Surface>
  );
});

const styles = StyleSheet.create({
  callout: {
    paddingHorizontal: 10,
    paddingVertical: space.s,
    flexDirection: 'row',
    gap: space.s,
  },
  icon: {marginTop: 3},
});
