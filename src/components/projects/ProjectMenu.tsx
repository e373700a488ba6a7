import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {nameProblem} from '../../domain/names';
import type {Project} from '../../domain/project/projects';
import {
  deleteProject,
  duplicateProject,
  projectNames,
  renameProject,
} from '../../stores/projects';
import {confirmAction} from '../../stores/questions';
import {attempt} from '../../stores/toasts';
import {ActionSheet, NameDialog} from '../common';
import {ExportSheet} from '../transfer';

async function confirmAndDelete(project: Project) {
  const confirmed = await confirmAction({
    title: `Delete “${project.name}”?`,
    message: 'Its files and their versions go with it. This cannot be undone.',
    verb: 'Delete',
    destructive: true,
  });
  if (confirmed) {
    await attempt('The project could not be deleted.', () =>
      deleteProject(project),
    );
  }
}

interface ProjectMenuProps {
  /** The menu is open while there is one. */
  project: Project | null;
  onClose(): void;
}

export function ProjectMenu({project, onClose}: ProjectMenuProps) {
  const [renaming, setRenaming] = useState<Project | null>(null);
  const [exporting, setExporting] = useState<Project | null>(null);

  if (exporting) {
    return (
      <ExportSheet
        projectId={exporting.id}
        onClose={() => setExporting(null)}
      />
    );
  }
  if (renaming) {
    return (
      <NameDialog
        title="Rename project"
        label="Project name"
        verb="Rename"
        initial={renaming.name}
        problemWith={typed => nameProblem(typed, projectNames(renaming.id))}
        onSubmit={name => renameProject(renaming, name)}
        onClose={() => setRenaming(null)}
      />
    );
  }
  return (
    project && (
      <ActionSheet
        title={project.name}
        onClose={onClose}
        actions={[
          {label: 'Rename', glyph: Pencil, onPress: () => setRenaming(project)},
          {
            label: 'Duplicate',
            glyph: Copy,
            onPress: () =>
              attempt('The project could not be copied.', () =>
                duplicateProject(project),
              ),
          },
          {
            label: 'Export project',
            glyph: Share,
            onPress: () => setExporting(project),
          },
          {
            label: 'Delete',
            glyph: Trash,
            destructive: true,
            onPress: () => confirmAndDelete(project),
          },
        ]}
      />
    )
  );
}
