import CircleX from 'lucide-react-native/icons/circle-x';
import {ScrollView, StyleSheet, View} from 'react-native';
import {groupDigits} from '../../../domain/text/wording';
import type {TreeError} from '../../../domain/tree/treeError';
import {space, useTheme} from '../../../theme';
import {Bar, Button, Icon, Surface, Text} from '../../common';

interface TreeErrorBarProps {
  error: TreeError;
  /** Absent when the text is too long to edit. */
  onGoTo?(offset: number): void;
}

export function TreeErrorBar({error, onGoTo}: TreeErrorBarProps) {
  const {colors} = useTheme();
  const {before, marked, after} = error.excerpt;
  return (
    <ScrollView style={styles.room} keyboardShouldPersistTaps="handled">
      <Bar role="alert" style={styles.bar}>
        <View style={styles.heading}>
          <Icon glyph={CircleX} size={16} tone="bad" />
          <Text variant="title" style={styles.place}>
            Line {groupDigits(error.line)}, column {groupDigits(error.column)}
          </Text>
          {onGoTo && (
            <Button
              label="Go to error"
              variant="tinted"
              compact
              onPress={() => onGoTo(error.offset)}
            />
          )}
        </View>
        <Text variant="small" tone="inkSoft" numberOfLines={5}>
          {error.message}
        </Text>
        <Surface kind="chip" radius="small" style={styles.excerpt}>
          <Text variant="code" tone="inkSoft" numberOfLines={1}>
            {before}
            <Text
              variant="code"
              tone="floating"
              style={{backgroundColor: colors.bad}}
            >
              {marked.trim() || '\u00a0'}
            </Text>
            {after}
          </Text>
        </Surface>
      </Bar>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  room: {flexGrow: 0},
  bar: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingHorizontal: space.m,
  },
  heading: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  place: {flex: 1},
  excerpt: {
    marginVertical: space.s,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
  },
});
