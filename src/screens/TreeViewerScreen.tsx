import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../components/common';
import {TopBar, useLayout} from '../components/layout';
import {TreeInputPanel} from '../components/tools/tree/TreeInputPanel';
import {TreeResult} from '../components/tools/tree/TreeResult';
import {TYPE_TITLES} from '../domain/project/fileTypes';
import {countOf} from '../domain/text/wording';
import {useKeyboardUp} from '../native/keyboard';
import {
  dropTree,
  openTreeFile,
  shareTree,
  showTree,
  useTreeView,
  wholeTree,
} from '../stores/tree';
import {useTheme} from '../theme';
import type {StackProps} from './routes';

function TreeTopBar({onBack}: {onBack(): void}) {
  const tree = useTreeView(wholeTree);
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
  const {tablet, wide: beside} = useLayout();
  const cramped = useKeyboardUp() && !tablet;
  const {colors} = useTheme();
  const [focus, setFocus] = useState<'input' | 'search'>('input');

  useEffect(() => {
    showTree();
    return dropTree;
  }, []);

  return (
    <>
      {!cramped && <TreeTopBar onBack={navigation.goBack} />}
      <View style={[styles.fill, beside && styles.across]}>
        <View
          style={[
            beside ? styles.column : styles.strip,
            !beside && cramped && focus === 'search' && styles.away,
            {borderColor: colors.line},
          ]}
        >
          <TreeInputPanel
            beside={beside}
            cramped={cramped}
            onFocus={() => setFocus('input')}
          />
        </View>
        <View style={styles.result}>
          <TreeResult
            typingIn={cramped ? focus : undefined}
            onSearch={() => setFocus('search')}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  across: {flexDirection: 'row'},
  column: {width: '40%', minWidth: 290, borderRightWidth: 1},
  // A long error scrolls before the rows run out of room.
  strip: {flexShrink: 1},
  result: {flex: 1, minHeight: '20%'},
  away: {display: 'none'},
});
