import {useWorkspaceState} from '../../stores/workspace/useWorkspace';
import type {Workspace} from '../../stores/workspace/Workspace';
import {LinkNotice} from './LinkNotice';
import {StarterNotice} from './StarterNotice';

/** What there is to say about the file in the editor. */
export function FileNotices({workspace}: {workspace: Workspace}) {
  const project = useWorkspaceState(workspace, state => state.project);
  const current = useWorkspaceState(workspace, state => state.current);
  if (!project || !current) {
    return null;
  }
  const {file} = current;
  return file.type === 'html' ? (
    <StarterNotice project={project} {...current} />
  ) : (
    <LinkNotice key={file.id} project={project} file={file} />
  );
}
