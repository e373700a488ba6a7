import {
  baseNameOf,
  folderOf,
  joinPath,
  pathProblem,
  tidyPath,
  withExtension,
} from '../../domain/project/fileNames';
import {extensionOf} from '../../domain/project/fileTypes';
import type {TreeItem} from '../../domain/project/projectTree';
import {moveProblem} from '../../domain/project/treeProblems';
import {NameDialog} from '../common';
import {moveAndShow} from './itemCommands';
import type {ProjectProps} from './projectProps';

export function RenameDialog({
  item,
  onClose,
  ...props
}: ProjectProps & {item: TreeItem; onClose(): void}) {
  function pathOf(typed: string) {
    const path = joinPath(folderOf(item.path), tidyPath(typed));
    return item.file ? withExtension(path, extensionOf(item.path)) : path;
  }
  return (
    <NameDialog
      title={item.file ? 'Rename file' : 'Rename folder'}
      label={item.file ? 'File name' : 'Folder name'}
      verb="Rename"
      code
      initial={baseNameOf(item.path)}
      problemWith={typed =>
        pathProblem(tidyPath(typed)) ??
        moveProblem(props.project.tree.getState(), item, pathOf(typed))
      }
      onSubmit={typed => moveAndShow(props, item, pathOf(typed))}
      onClose={onClose}
    />
  );
}
