import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {FlatList, StyleSheet, View} from 'react-native';
import {useEditorState, type EditorSession} from '../../stores/editor';
import {space} from '../../theme';
import {Icon, Tappable, Text} from '../common';

export const SEVERITY_ICONS = {
  error: {glyph: CircleX, tone: 'bad'},
  warning: {glyph: TriangleAlert, tone: 'warn'},
  none: {glyph: Check, tone: 'good'},
} as const;

interface ProblemListProps {
  session: EditorSession;
  /** Called before the jump, for the screen to bring the code into sight. */
  onJump?(): void;
}

export function ProblemList({session, onJump}: ProblemListProps) {
  const problems = useEditorState(session, state => state.problems);
  return (
    <FlatList
      data={problems}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <View style={styles.row}>
          <Icon {...SEVERITY_ICONS.none} size={16} />
          <Text variant="small" tone="inkSoft" style={styles.text}>
            Nothing to mend. Mistakes are listed here as you type.
          </Text>
        </View>
      }
      renderItem={({item: {line, column, message, severity}}) => (
        <Tappable
          faceStyle={styles.row}
          onPress={() => {
            onJump?.();
            session.reveal({line, column});
            session.run('showProblem');
          }}
        >
          <Icon {...SEVERITY_ICONS[severity]} size={16} />
          <Text variant="small" style={styles.text}>
            {message}
          </Text>
          <Text variant="small" tone="inkFaint">
            Line {line}
          </Text>
        </Tappable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: space.s, paddingBottom: space.s},
  row: {flexDirection: 'row', padding: 10, gap: 10},
  text: {flex: 1},
});
