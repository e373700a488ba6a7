import {memo} from 'react';
import type {PreviewSession} from '../../stores/preview';
import {useWorkspaceState} from '../../stores/workspace/useWorkspace';
import type {Workspace} from '../../stores/workspace/Workspace';
import {ConsoleStrip, PreviewPane} from '../preview';
import {useRoom, useTypingCode} from './useRoom';

interface PagePaneProps {
  workspace: Workspace;
  preview: PreviewSession;
  /** False in Editor view, and while another screen covers this one. */
  visible: boolean;
}

export const PagePane = memo(function ({
  workspace,
  preview,
  visible,
}: PagePaneProps) {
  const {tablet, keyboardUp, cramped} = useRoom();
  const view = useWorkspaceState(workspace, state => state.view);
  const typing = useTypingCode(workspace.editor);
  // A hidden pane need not follow the tabs.
  const file = useWorkspaceState(workspace, state =>
    state.view === 'first' ? undefined : state.current?.file,
  );
  const type = file?.type;
  // Beside the keyboard, only a script's output is worth the page's room.
  const consoleFits = !typing || (type === 'js' && !cramped);
  return (
    <>
      <PreviewPane
        session={preview}
        visible={visible}
        alone={view === 'second'}
        bar={tablet || !keyboardUp || view === 'second'}
        editedPage={type === 'html' && !cramped ? file?.name : undefined}
        php={type === 'php'}
        onJump={workspace.jumpTo}
      />
      {!tablet && consoleFits && (
        <ConsoleStrip session={preview} onJump={workspace.jumpTo} />
      )}
    </>
  );
});
