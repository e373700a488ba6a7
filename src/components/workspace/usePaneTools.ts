import {useEditorState} from '../../stores/editor';
import {usePreview, type PreviewSession} from '../../stores/preview';
import {useWorkspaceState} from '../../stores/workspace/useWorkspace';
import type {Workspace} from '../../stores/workspace/Workspace';
import {useBack} from '../common';
import {useTypingCode} from './useRoom';

const useFinding = ({editor}: Workspace) =>
  useEditorState(editor, ({query}) => query !== null);

/** The pane whose open tool would not fit in half of the height. */
export function useBusierPane(workspace: Workspace, preview: PreviewSession) {
  const finding = useFinding(workspace);
  const typing = useTypingCode(workspace.editor);
  const examining = usePreview(
    preview,
    ({inspecting, consoleOpen}) => inspecting || consoleOpen,
  );
  if (finding) {
    return examining ? 'neither' : 'first';
  }
  return examining && !typing ? 'second' : 'neither';
}

/** Back closes Find or Inspect, or returns to the code, before it leaves the project. */
export function useBackToCode(
  workspace: Workspace,
  preview: PreviewSession,
  inFront: boolean,
) {
  const view = useWorkspaceState(workspace, state => state.view);
  const finding = useFinding(workspace) && view !== 'second';
  const inspecting =
    usePreview(preview, state => state.inspecting) && view !== 'first';

  useBack(workspace.showEditor, inFront && view === 'second');
  useBack(() => workspace.editor.run('closeFind'), inFront && finding);
  useBack(() => preview.setView({inspecting: false}), inFront && inspecting);
}
