import type {OpenProject} from '../../stores/workspace';
import type {Workspace} from '../../stores/workspace/Workspace';

/** For the parts of the Editor that exist only once its project has loaded. */
export interface ProjectProps {
  workspace: Workspace;
  project: OpenProject;
}
