import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import type {Matches} from '../../protocol/editor';
import {
  useEditorState,
  type EditorCommand,
  type EditorSession,
} from '../../stores/editor';
import {space, TOUCH_TARGET} from '../../theme';
import {
  Bar,
  Button,
  chosenProps,
  IconButton,
  Text,
  TextField,
  type TextFieldProps,
} from '../common';
import {KEEP_FOCUS} from './keepFocus';

function describeMatches({current, total, more}: Matches) {
  const all = more ? `${total}+` : total;
  if (total === 0) {
    return 'No matches';
  }
  return current > 0 ? `${current} of ${all}` : `${all} found`;
}

export function FindBar({session}: {session: EditorSession}) {
  const query = useEditorState(session, state => state.query);
  const finds = useEditorState(session, state => state.finds);
  const matches = useEditorState(session, state => state.matches);
  const readOnly = useEditorState(session, state => state.readOnly);
  if (!query) {
    return null;
  }

  const counted = query.search === '' ? null : matches;
  const runs = (command: EditorCommand) => ({
    ...KEEP_FOCUS,
    disabled: query.search === '' || counted?.total === 0,
    onPress: () => session.run(command),
  });
  const field = (label: string, onEnter: EditorCommand): TextFieldProps => ({
    label,
    placeholder: label,
    hideLabel: true,
    code: true,
    style: styles.input,
    submitBehavior: 'submit',
    // What react-native-web reads in place of submitBehavior.
    blurOnSubmit: false,
    onSubmitEditing: () => session.run(onEnter),
    onKeyPress({nativeEvent}) {
      if (nativeEvent.key === 'Escape') {
        session.run('closeFind');
        session.run('focus');
      }
    },
  });

  return (
    <Bar style={styles.bar}>
      <View style={styles.group}>
        <View style={styles.field}>
          <TextField
            key={finds}
            {...field('Find text', 'findNext')}
            autoFocus
            selectTextOnFocus
            enterKeyHint="search"
            value={query.search}
            onChangeText={search => session.search({...query, search})}
            trailing={
              counted && (
                <Text
                  role="status"
                  variant="caption"
                  tone={counted.total > 0 ? 'inkFaint' : 'bad'}
                  style={styles.count}
                >
                  {describeMatches(counted)}
                </Text>
              )
            }
          />
        </View>
        <IconButton
          label="Previous match"
          glyph={ChevronUp}
          variant="plain"
          {...runs('findPrevious')}
        />
        <IconButton
          label="Next match"
          glyph={ChevronDown}
          variant="plain"
          {...runs('findNext')}
        />
        <IconButton
          label="Match case"
          glyph={CaseSensitive}
          variant={query.caseSensitive ? 'selected' : 'plain'}
          {...chosenProps(query.caseSensitive)}
          {...KEEP_FOCUS}
          onPress={() =>
            session.search({...query, caseSensitive: !query.caseSensitive})
          }
        />
        <IconButton
          label="Close Find"
          glyph={X}
          variant="plain"
          onPress={() => session.run('closeFind')}
        />
      </View>
      {!readOnly && (
        <View style={styles.group}>
          <View style={styles.field}>
            <TextField
              {...field('Replace with', 'replaceNext')}
              value={query.replace}
              onChangeText={replace => session.search({...query, replace})}
            />
          </View>
          <View style={styles.verbs}>
            <Button
              label="Replace"
              variant="secondary"
              compact
              {...runs('replaceNext')}
            />
            <Button
              label="Replace all"
              variant="tinted"
              compact
              {...runs('replaceAll')}
            />
          </View>
        </View>
      )}
    </Bar>
  );
}

const styles = StyleSheet.create({
  // The two groups share a row where there is room, as in landscape.
  bar: {flexWrap: 'wrap', paddingRight: space.xs},
  group: {
    flexGrow: 1,
    flexBasis: 310,
    flexDirection: 'row',
    alignItems: 'center',
  },
  field: {flex: 1, marginLeft: space.s},
  input: {minHeight: 34, paddingVertical: 0, paddingHorizontal: space.s},
  count: {marginRight: space.s},
  verbs: {
    minWidth: 4 * TOUCH_TARGET,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
  },
});
