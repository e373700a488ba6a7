import {useLayoutEffect, useState} from 'react';
import {useStore} from 'zustand';
import {useEditorSession} from '../editor';
import type {PanesShown} from '../panes';
import {Workspace, type WorkspaceState} from './Workspace';

/** One workspace for a screen's life, through which projects come and go. */
export function useWorkspace(
  projectId: string | undefined,
  firstView: PanesShown,
) {
  const editor = useEditorSession();
  const [workspace] = useState(() => new Workspace(editor, firstView));
  // A layout effect starts the reads before the screen's first paint.
  useLayoutEffect(
    () => (projectId === undefined ? undefined : workspace.enter(projectId)),
    [workspace, projectId],
  );
  return workspace;
}

export const useWorkspaceState = <Part>(
  workspace: Workspace,
  select: (state: WorkspaceState) => Part,
) => useStore(workspace.store, select);
