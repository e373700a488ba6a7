import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Terminal from 'lucide-react-native/icons/terminal';
import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PreviewSession} from '../../stores/preview';
import {useWorkspaceState} from '../../stores/workspace/useWorkspace';
import type {Workspace} from '../../stores/workspace/Workspace';
import {space} from '../../theme';
import {Bar, Choices, IconButton} from '../common';
import {ProblemList} from '../editor';
import {ConsolePanel} from '../preview';
import {useTypingCode} from './useRoom';

const PANELS = [
  {value: 'problems', label: 'Problems', glyph: CircleAlert},
  {value: 'console', label: 'Console', glyph: Terminal},
] as const;

/** A tablet's problems and console, under the panes. */
export const LowerPanel = memo(function ({
  workspace,
  preview,
}: {
  workspace: Workspace;
  preview: PreviewSession;
}) {
  const shown = useWorkspaceState(workspace, state => state.lowerPanel);
  const typing = useTypingCode(workspace.editor);
  return (
    shown &&
    !typing && (
      <View style={styles.panel}>
        <Bar style={styles.bar}>
          <Choices
            label="Panel"
            choices={PANELS}
            value={shown}
            onChange={lowerPanel => workspace.set({lowerPanel})}
          />
          <IconButton
            label="Close panel"
            glyph={X}
            variant="plain"
            onPress={() => workspace.set({lowerPanel: null})}
          />
        </Bar>
        {shown === 'problems' ? (
          <ProblemList
            session={workspace.editor}
            onJump={workspace.showEditor}
          />
        ) : (
          <ConsolePanel session={preview} onJump={workspace.jumpTo} />
        )}
      </View>
    )
  );
});

const styles = StyleSheet.create({
  panel: {height: 200},
  bar: {
    borderTopWidth: 1,
    paddingHorizontal: space.s,
    justifyContent: 'space-between',
  },
});
