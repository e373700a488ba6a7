import {memo} from 'react';
import {useWorkspaceState} from '../../stores/workspace/useWorkspace';
import type {Workspace} from '../../stores/workspace/Workspace';
import {KeyRow, StatusStrip} from '../editor';
import {useRoom} from './useRoom';

/** The status strip and the key row, under the panes. */
export const WorkspaceStrips = memo(function ({
  workspace,
}: {
  workspace: Workspace;
}) {
  const {tablet, cramped} = useRoom();
  const showsCode = useWorkspaceState(workspace, ({view}) => view !== 'second');

  function listProblems() {
    workspace.editor.run('blur');
    workspace.set({lowerPanel: 'problems'});
  }

  return (
    <>
      {!cramped && showsCode && (
        <StatusStrip
          session={workspace.editor}
          onProblems={tablet ? listProblems : undefined}
        />
      )}
      <KeyRow session={workspace.editor} />
    </>
  );
});
