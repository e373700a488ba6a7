import {useNavigation} from '@react-navigation/native';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useKeyboardUp} from '../../../native/keyboard';
import {useUnsaved} from '../../../stores/drafts';
import type {Practice} from '../../../stores/learning/usePractice';
import {confirmAction} from '../../../stores/questions';
import {space, useTheme} from '../../../theme';
import {IconButton, Notice} from '../../common';
import {KeyRow} from '../../editor';
import {TopBar, useLayout} from '../../layout';
import {Brief} from './Brief';
import {PracticePanes} from './PracticePanes';
import {PracticeToolbar, TypingToolbar} from './PracticeToolbar';
import {useFolding} from './useFolding';
import {useOpenAsProject} from './useOpenAsProject';

interface PracticeLayoutProps {
  practice: Practice;
  title: string;
  detail: string;
  backLabel?: string;
  /** Gives way to the code while the keyboard is up. */
  explanation?: ReactNode;
  task: ReactNode;
  /** How many notes, such as hints, have been added to the end of the task. */
  additions?: number;
  results?: ReactNode;
  buttons: ReactNode;
  /** Stays in reach while the keyboard hides the other buttons. */
  typingButton?: ReactNode;
}

/** The screen that lessons and challenges share: a brief, an editor and a preview. */
export function PracticeLayout({
  practice,
  explanation,
  task,
  additions = 0,
  results,
  buttons,
  typingButton,
  ...heading
}: PracticeLayoutProps) {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {tablet, wide: across} = useLayout();
  const keyboardUp = useKeyboardUp();
  const typing = keyboardUp && !tablet;
  const unsaved = useUnsaved(states => states[practice.id] === 'failed');
  const openAsProject = useOpenAsProject(heading.title, practice.shownSample);
  const folding = useFolding(practice.id, typing);

  async function reset() {
    const confirmed = await confirmAction({
      title: 'Reset the code?',
      message: 'It goes back to how it started. Your progress is kept.',
      verb: 'Reset',
    });
    if (confirmed) {
      await practice.reset();
    }
  }

  const foot = !typing && (
    <View style={styles.foot}>
      {results}
      <View style={styles.buttons}>{buttons}</View>
    </View>
  );
  const wantsRoom = typing || Boolean(results) || practice.view !== 'both';
  const taskAlone = wantsRoom || Boolean(explanation && folding?.folded);
  // A lesson's code is short, so a tall phone can spare the room for its whole task.
  const narrowed =
    explanation && !folding ? styles.wholeTask : styles.startOfTask;
  const above = [styles.above, taskAlone && narrowed];

  return (
    <>
      {!typing && (
        <TopBar {...heading} onBack={navigation.goBack}>
          <IconButton
            label="Open as project"
            glyph={FolderPlus}
            {...openAsProject}
          />
          <IconButton label="Reset code" glyph={RotateCcw} onPress={reset} />
        </TopBar>
      )}
      <View style={[styles.fill, across && styles.across]}>
        <View
          style={[
            across ? styles.beside : above,
            {backgroundColor: colors.panel, borderColor: colors.line},
          ]}
        >
          <Brief
            key={practice.id}
            additions={additions}
            folding={explanation && !wantsRoom ? folding : undefined}
          >
            {!keyboardUp && (across || !taskAlone) && explanation}
            {task}
          </Brief>
          {typing && (
            <TypingToolbar practice={practice}>{typingButton}</TypingToolbar>
          )}
          {across && foot}
        </View>
        <View style={styles.fill}>
          {!typing && <PracticeToolbar practice={practice} />}
          {unsaved && <Notice tone="bad" message="Not saved" />}
          <PracticePanes practice={practice} typing={typing} />
        </View>
      </View>
      {!across && foot}
      <KeyRow session={practice.editor} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  across: {flexDirection: 'row'},
  above: {maxHeight: '42%', borderBottomWidth: 1},
  wholeTask: {maxHeight: 190},
  startOfTask: {maxHeight: 136},
  beside: {width: '30%', minWidth: 321, borderRightWidth: 1},
  foot: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    gap: space.s,
  },
  buttons: {flexDirection: 'row', alignItems: 'center', gap: space.s},
});
