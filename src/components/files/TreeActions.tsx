import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useState} from 'react';
import {addFromDevice} from '../../stores/workspace/assets';
import {IconButton} from '../common';
import {AddFileSheet} from './AddFileSheet';
import {NewFolderDialog} from './NewFolderDialog';
import type {ProjectProps} from './projectProps';

/** The buttons over the Files tree, which add to the project's root. */
export function TreeActions(props: ProjectProps) {
  const [making, setMaking] = useState<'file' | 'folder' | null>(null);
  const form = {...props, folder: '', onClose: () => setMaking(null)};
  return (
    <>
      <IconButton
        label="New file"
        glyph={FilePlus}
        variant="plain"
        onPress={() => setMaking('file')}
      />
      <IconButton
        label="New folder"
        glyph={FolderPlus}
        variant="plain"
        onPress={() => setMaking('folder')}
      />
      <IconButton
        label="Add from device"
        glyph={ImagePlus}
        variant="plain"
        onPress={() => addFromDevice(props.workspace, '')}
      />
      {making === 'file' && <AddFileSheet {...form} />}
      {making === 'folder' && <NewFolderDialog {...form} />}
    </>
  );
}
