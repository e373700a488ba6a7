import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {destinationsOf, type TreeItem} from '../../domain/project/projectTree';
import {addFromDevice} from '../../stores/workspace/assets';
import {ActionSheet} from '../common';
import {AddFileSheet} from './AddFileSheet';
import {deleteWithUndo} from './itemCommands';
import {MoveSheet} from './MoveSheet';
import {NewFolderDialog} from './NewFolderDialog';
import type {ProjectProps} from './projectProps';
import {RenameDialog} from './RenameDialog';

const FORMS = {
  file: AddFileSheet,
  folder: NewFolderDialog,
  rename: RenameDialog,
  move: MoveSheet,
};

interface ItemMenuProps extends ProjectProps {
  /** The menu is open while there is one. */
  item: TreeItem | null;
  onClose(): void;
}

export function ItemMenu({item, onClose, ...props}: ItemMenuProps) {
  const [step, setStep] = useState<{
    form: keyof typeof FORMS;
    item: TreeItem;
  } | null>(null);

  if (step) {
    const Form = FORMS[step.form];
    return (
      <Form
        {...props}
        item={step.item}
        folder={step.item.path}
        onClose={() => setStep(null)}
      />
    );
  }
  if (!item) {
    return null;
  }

  const begin = (form: keyof typeof FORMS) => () => setStep({form, item});
  const adding = [
    {label: 'New file', glyph: FilePlus, onPress: begin('file')},
    {label: 'New folder', glyph: FolderPlus, onPress: begin('folder')},
    {
      label: 'Add from device',
      glyph: ImagePlus,
      onPress: () => addFromDevice(props.workspace, item.path),
    },
  ];
  const canMove =
    destinationsOf(props.project.tree.getState(), item).length > 0;
  return (
    <ActionSheet
      title={item.path}
      onClose={onClose}
      actions={[
        ...(item.file ? [] : adding),
        {label: 'Rename', glyph: Pencil, onPress: begin('rename')},
        ...(canMove
          ? [{label: 'Move', glyph: FolderInput, onPress: begin('move')}]
          : []),
        {
          label: 'Delete',
          glyph: Trash,
          destructive: true,
          onPress: () => deleteWithUndo(props, item),
        },
      ]}
    />
  );
}
