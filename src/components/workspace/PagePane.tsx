import type {PreviewSession} from '../../stores/preview';
import {useWorkspaceState} from '../../stores/workspace/useWorkspace';
import type {Workspace} from '../../stores/workspace/Workspace';
import {ConsoleStrip, PreviewPane} from '../preview';
import {useRoom, useTypingCode} from './useRoom';

interface PagePaneProps {
  workspace: Workspace;
  preview: PreviewSession;
  /** False while another screen covers the Editor. */
  inFront: boolean;
}

export function PagePane({workspace, preview, inFront}: PagePaneProps) {
  const {tablet, keyboardUp, cramped} = useRoom();
  const view = useWorkspaceState(workspace, state => state.view);
  const typing = useTypingCode(workspace.editor);
  const file = useWorkspaceState(workspace, state => state.current?.file);
  const type = file?.type;
  // Beside the keyboard, only a script's output is worth the page's room.
  const consoleFits = !typing || (type === 'js' && !cramped);
  return (
    <>
      <PreviewPane
        session={preview}
        visible={inFront && view !== 'first'}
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
}
