import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type {Project} from '../../domain/projects';
import {useProjects} from '../../stores/projects';
import {EmptyState, Sheet} from '../common';
import {ProjectList} from './ProjectList';

interface ProjectPickerProps {
  onPick(project: Project): void;
  /** Called before `onPick`, too. */
  onClose(): void;
}

export function ProjectPicker({onPick, onClose}: ProjectPickerProps) {
  const projects = useProjects(state => state.projects);
  return (
    <Sheet title="Choose a project" holdsList onClose={onClose}>
      {projects.length > 0 ? (
        <ProjectList
          projects={projects}
          onOpen={project => {
            onClose();
            onPick(project);
          }}
        />
      ) : (
        <EmptyState
          glyph={FolderPlus}
          title="No project to add to"
          message="Create one on the Projects tab, then come back."
        />
      )}
    </Sheet>
  );
}
