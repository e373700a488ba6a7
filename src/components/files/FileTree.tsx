import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import {useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {isAsset} from '../../domain/project/assets';
import {baseNameOf} from '../../domain/project/fileNames';
import type {TreeItem} from '../../domain/project/projectTree';
import {itemRows} from '../../domain/project/projectTreeRows';
import {useWorkspaceState} from '../../stores/workspace/useWorkspace';
import {space} from '../../theme';
import {
  Icon,
  IconButton,
  Text,
  TREE_ROW_HEIGHT,
  TreeRow,
  treeRowLayout,
} from '../common';
import {FileIcon} from './FileIcon';
import {ItemMenu} from './ItemMenu';
import type {ProjectProps} from './projectProps';

export function FileTree({workspace, project}: ProjectProps) {
  const tree = useWorkspaceState(workspace, state => state.tree);
  const unfolded = useWorkspaceState(workspace, state => state.unfolded);
  const current = useWorkspaceState(workspace, state => state.current);
  const rows = useMemo(() => itemRows(tree, unfolded), [tree, unfolded]);
  const [menuFor, setMenuFor] = useState<TreeItem | null>(null);

  function open({path, file}: TreeItem) {
    if (!file) {
      workspace.foldOrUnfold(path);
    } else if (isAsset(file)) {
      workspace.set({asset: file});
    } else {
      workspace.edit(file);
    }
  }

  return (
    <>
      <FlatList
        data={rows}
        keyExtractor={({path}) => path}
        getItemLayout={treeRowLayout}
        initialNumToRender={20}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text tone="inkSoft" style={styles.empty}>
            No files yet. Make one, or add some from your device.
          </Text>
        }
        renderItem={({item}) => {
          const isOpen = unfolded.has(item.path);
          const selected = item.path === current?.file.name;
          return (
            <View style={styles.row}>
              <TreeRow
                aria-label={item.path}
                depth={item.depth}
                expanded={item.file ? undefined : isOpen}
                selected={selected}
                onPress={() => open(item)}
                onLongPress={() => setMenuFor(item)}
              >
                {item.file ? (
                  <FileIcon type={item.file.type} />
                ) : (
                  <Icon glyph={isOpen ? FolderOpen : Folder} size={16} />
                )}
                <Text
                  tone={selected ? 'onTint' : 'ink'}
                  numberOfLines={1}
                  ellipsizeMode="middle"
                  maxFontSizeMultiplier={1.6}
                  style={styles.name}
                >
                  {baseNameOf(item.path)}
                </Text>
              </TreeRow>
              <IconButton
                label={`Options for ${item.path}`}
                glyph={Ellipsis}
                variant="plain"
                style={styles.options}
                onPress={() => setMenuFor(item)}
              />
            </View>
          );
        }}
      />
      <ItemMenu
        workspace={workspace}
        project={project}
        item={menuFor}
        onClose={() => setMenuFor(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  empty: {padding: space.page},
  row: {justifyContent: 'center'},
  name: {flex: 1, marginLeft: 2, marginRight: 40},
  options: {position: 'absolute', right: space.s, minHeight: TREE_ROW_HEIGHT},
});
