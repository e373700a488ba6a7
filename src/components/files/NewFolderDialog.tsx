import {joinPath, pathProblem, tidyPath} from '../../domain/project/fileNames';
import {newFolderProblem} from '../../domain/project/treeProblems';
import {createFolder} from '../../stores/workspace';
import {NameDialog} from '../common';
import type {ProjectProps} from './projectProps';

export function NewFolderDialog({
  workspace,
  project,
  folder,
  onClose,
}: ProjectProps & {folder: string; onClose(): void}) {
  const pathOf = (typed: string) => joinPath(folder, tidyPath(typed));
  return (
    <NameDialog
      title={folder === '' ? 'New folder' : `New folder in ${folder}`}
      label="Folder name"
      verb="Create folder"
      code
      problemWith={typed =>
        pathProblem(tidyPath(typed)) ??
        newFolderProblem(project.tree.getState(), pathOf(typed))
      }
      onSubmit={async typed =>
        workspace.unfoldTo(await createFolder(project, pathOf(typed)))
      }
      onClose={onClose}
    />
  );
}
