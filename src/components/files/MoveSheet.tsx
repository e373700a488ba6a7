import Folder from 'lucide-react-native/icons/folder';
import FolderRoot from 'lucide-react-native/icons/folder-root';
import {baseNameOf} from '../../domain/fileNames';
import {destinationsOf, type TreeItem} from '../../domain/projectTree';
import {attempt} from '../../stores/toasts';
import {ActionSheet} from '../common';
import {moveAndShow} from './itemCommands';
import type {ProjectProps} from './projectProps';

export function MoveSheet({
  item,
  onClose,
  ...props
}: ProjectProps & {item: TreeItem; onClose(): void}) {
  const name = baseNameOf(item.path);
  const destinations = destinationsOf(props.project.tree.getState(), item);
  return (
    <ActionSheet
      title={`Move ${name} to`}
      onClose={onClose}
      actions={destinations.map(({folder, to}) => ({
        label: folder === '' ? 'Top of the project' : `${folder}/`,
        glyph: folder === '' ? FolderRoot : Folder,
        onPress: () =>
          attempt(`${name} was not moved.`, () => moveAndShow(props, item, to)),
      }))}
    />
  );
}
