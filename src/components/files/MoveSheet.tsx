import Folder from 'lucide-react-native/icons/folder';
import FolderRoot from 'lucide-react-native/icons/folder-root';
import {FlatList, StyleSheet} from 'react-native';
import {baseNameOf} from '../../domain/project/fileNames';
import {destinationsOf, type TreeItem} from '../../domain/project/projectTree';
import {attempt} from '../../stores/toasts';
import {Icon, Sheet, Text, TreeRow, treeRowLayout} from '../common';
import {moveAndShow} from './itemCommands';
import type {ProjectProps} from './projectProps';

export function MoveSheet({
  item,
  onClose,
  ...props
}: ProjectProps & {item: TreeItem; onClose(): void}) {
  const name = baseNameOf(item.path);
  const destinations = destinationsOf(props.project.tree.getState(), item);

  function move(to: string) {
    onClose();
    attempt(`${name} was not moved.`, () => moveAndShow(props, item, to));
  }

  return (
    <Sheet title={`Move ${name} to`} holdsList onClose={onClose}>
      <FlatList
        data={destinations}
        keyExtractor={({to}) => to}
        getItemLayout={treeRowLayout}
        initialNumToRender={20}
        renderItem={({item: {folder, to}}) => (
          <TreeRow depth={0} onPress={() => move(to)}>
            <Icon glyph={folder === '' ? FolderRoot : Folder} size={16} />
            <Text numberOfLines={1} ellipsizeMode="head" style={styles.name}>
              {folder === '' ? 'Top of the project' : `${folder}/`}
            </Text>
          </TreeRow>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  name: {flex: 1, marginLeft: 2},
});
