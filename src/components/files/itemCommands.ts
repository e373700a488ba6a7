import {isTextFile} from '../../domain/project/fileTabs';
import type {TreeItem} from '../../domain/project/projectTree';
import {
  deleteItem,
  moveItem,
  offerReferenceUpdate,
} from '../../stores/workspace';
import type {ProjectProps} from './projectProps';

/** Settles once the item has moved; the offer to update references follows. */
export async function moveAndShow(
  {workspace, project}: ProjectProps,
  item: TreeItem,
  to: string,
) {
  const wasUnfolded = workspace.state.unfolded.has(item.path);
  const move = await moveItem(project, item, to);
  workspace.unfoldTo(wasUnfolded ? `${move.to}/` : move.to);
  offerReferenceUpdate(project, move);
}

/** If the file was in the editor, Undo puts it back there. */
export function deleteWithUndo(
  {workspace, project}: ProjectProps,
  item: TreeItem,
) {
  const shownId = workspace.state.current?.file.id;
  return deleteItem(project, item, files => {
    const shown = files.filter(isTextFile).find(({id}) => id === shownId);
    if (shown && workspace.state.project === project) {
      workspace.openFile(shown);
    }
  });
}
