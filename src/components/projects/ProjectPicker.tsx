import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import type {Project} from '../../domain/project/projects';
import {useProjects} from '../../stores/projects';
import {Button, EmptyState, IconButton, Sheet} from '../common';
import {NewProjectSheet} from './NewProjectSheet';
import {ProjectList} from './ProjectList';

interface ProjectPickerProps {
  onPick(project: Project): void;
  /** Called before `onPick`, too. */
  onClose(): void;
}

export function ProjectPicker({onPick, onClose}: ProjectPickerProps) {
  const projects = useProjects(state => state.projects);
  const [creating, setCreating] = useState(false);
  const create = {
    label: 'New project',
    glyph: Plus,
    onPress: () => setCreating(true),
  };

  if (creating) {
    return <NewProjectSheet onCreated={onPick} onClose={onClose} />;
  }
  return (
    <Sheet
      title="Choose a project"
      holdsList
      actions={
        projects.length > 0 && <IconButton {...create} variant="plain" />
      }
      onClose={onClose}
    >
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
          message="Create one now, and the file goes straight into it."
        >
          <Button {...create} />
        </EmptyState>
      )}
    </Sheet>
  );
}
