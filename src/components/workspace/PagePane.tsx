import type {PreviewSession} from '../../stores/preview';
import {useWorkspaceState} from '../../stores/workspace/useWorkspace';
import type {Workspace} from '../../stores/workspace/Workspace';
import {useLayout} from '../layout';
import {ConsoleStrip, PreviewPane} from '../preview';
import {useTypingCode} from './useRoom';

interface PagePaneProps {
  workspace: Workspace;
  preview: PreviewSession;
  /** False while another screen covers the Editor. */
  inFront: boolean;
}

export function PagePane({workspace, preview, inFront}: PagePaneProps) {
  const {tablet} = useLayout();
  const typing = useTypingCode(workspace.editor);
  const view = useWorkspaceState(workspace, state => state.view);
  const php = useWorkspaceState(
    workspace,
    state => state.current?.file.type === 'php',
  );
  return (
    <>
      <PreviewPane
        session={preview}
        visible={inFront && view !== 'first'}
        alone={view === 'second'}
        php={php}
        onJump={workspace.jumpTo}
      />
      {!tablet && !typing && (
        <ConsoleStrip session={preview} onJump={workspace.jumpTo} />
      )}
    </>
  );
}
