import {useIsFocused, useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {isOnlyScript} from '../../../domain/learning/samples';
import {useEditorState, type EditorSession} from '../../../stores/editor';
import type {Practice} from '../../../stores/learning/usePractice';
import {space} from '../../../theme';
import {Bar, Failure, Icon, Text} from '../../common';
import {CodeEditor} from '../../editor';
import {SplitPanes, useLayout} from '../../layout';
import {PreviewPane} from '../../preview';
import {PracticeConsole} from './PracticeConsole';

// With less than this to share, neither pane is of any use.
const ROOM_FOR_BOTH = {height: 210, width: 420};

/** Stays true while the keyboard slides away, after the focus has gone. */
function useKeyboardIsEditors(editor: EditorSession, typing: boolean) {
  const inUse = useEditorState(
    editor,
    ({focused, query, phase}) => focused || query !== null || phase !== 'ready',
  );
  const [owned, setOwned] = useState(false);
  const owns = typing && (owned || inUse);
  if (owns !== owned) {
    setOwned(owns);
  }
  return owns;
}

interface PracticePanesProps {
  practice: Practice;
  typing: boolean;
}

export function PracticePanes({practice, typing}: PracticePanesProps) {
  const {editor, preview, sample, view, cramped} = practice;
  const navigation = useNavigation();
  const onScreen = useIsFocused();
  const {wide, tablet} = useLayout();
  const shared = wide ? 'width' : 'height';
  const typingCode = useKeyboardIsEditors(editor, typing);

  let show = view;
  if (view === 'both' && typing && !typingCode) {
    show = 'second';
  } else if (view === 'both' && cramped) {
    show = 'first';
  }

  const code =
    practice.error === undefined ? (
      <>
        <CodeEditor
          session={editor}
          document={practice.document}
          onOpenTag={tag => navigation.navigate('Tag', {tag})}
          onRun={practice.run}
        />
        {practice.exhibit && (
          <Bar line="top" style={styles.locked}>
            <Icon glyph={Lock} size={11} tone="inkFaint" />
            <Text variant="caption" tone="inkFaint" numberOfLines={1}>
              Read-only. Your own code is under Try it.
            </Text>
          </Bar>
        )}
      </>
    ) : (
      <Failure
        title="Your code could not be read"
        message={practice.error}
        onRetry={practice.retry}
      />
    );
  const result = (
    <>
      <PreviewPane
        session={preview}
        visible={onScreen && show !== 'first'}
        alone={view === 'second'}
        bar={view === 'second'}
        offstage={isOnlyScript(sample)}
      />
      <PracticeConsole
        practice={practice}
        typing={typing}
        split={show === 'both'}
      />
    </>
  );

  return (
    <View
      style={styles.panes}
      onLayout={({nativeEvent}) =>
        practice.setCramped(nativeEvent.layout[shared] < ROOM_FOR_BOTH[shared])
      }
    >
      <SplitPanes show={show} narrow={!tablet} first={code} second={result} />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1},
  locked: {minHeight: 22, paddingHorizontal: space.m, gap: 6},
});
