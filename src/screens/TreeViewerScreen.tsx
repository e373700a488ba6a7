import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../components/common';
import {TopBar, useLayout} from '../components/layout';
import {
  TreeInputPanel,
  type TreeInputHandle,
} from '../components/tools/tree/TreeInputPanel';
import {TreeResult} from '../components/tools/tree/TreeResult';
import {TYPE_TITLES} from '../domain/fileTypes';
import {countOf} from '../domain/wording';
import {useKeyboardUp} from '../native/keyboard';
import {
  dropTree,
  openTreeFile,
  shareTree,
  showTree,
  useTreeView,
} from '../stores/tree';
import type {StackProps} from './routes';

function TreeTopBar({onBack}: {onBack(): void}) {
  const tree = useTreeView(state => state.outline?.tree);
  const detail = tree
    ? `${TYPE_TITLES[tree.format]} · ${countOf(tree.root.end - tree.root.id, 'node')}`
    : 'HTML or JSON';
  return (
    <TopBar title="Tree Viewer" detail={detail} onBack={onBack}>
      <IconButton label="Open file" glyph={FolderOpen} onPress={openTreeFile} />
      <IconButton
        label="Export JSON"
        glyph={Share}
        variant="primary"
        disabled={!tree}
        onPress={shareTree}
      />
    </TopBar>
  );
}

export default function TreeViewerScreen({
  navigation,
}: StackProps<'TreeViewer'>) {
  const {landscape, tablet} = useLayout();
  const beside = landscape || tablet;
  const keyboardUp = useKeyboardUp();
  const input = useRef<TreeInputHandle>(null);
  const [searching, setSearching] = useState(false);

  useEffect(() => {
    showTree();
    return dropTree;
  }, []);

  return (
    <>
      {(tablet || !keyboardUp) && <TreeTopBar onBack={navigation.goBack} />}
      <View style={[styles.fill, beside && styles.across]}>
        <View
          style={
            beside ? styles.column : keyboardUp && searching && styles.away
          }
        >
          <TreeInputPanel
            ref={input}
            beside={beside}
            onFocus={() => setSearching(false)}
          />
        </View>
        <View style={styles.fill}>
          <TreeResult
            onGoTo={offset => input.current?.placeCursor(offset)}
            onSearch={() => setSearching(true)}
            rowsOnly={keyboardUp && searching}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  across: {flexDirection: 'row'},
  column: {width: '40%', minWidth: 290},
  away: {display: 'none'},
});
