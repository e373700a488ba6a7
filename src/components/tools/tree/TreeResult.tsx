import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ListTree from 'lucide-react-native/icons/list-tree';
import {useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {isBlank, LONGEST_EDITABLE_INPUT} from '../../../domain/tree/input';
import {
  pasteTreeText,
  showTree,
  useTreeInput,
  useTreeView,
} from '../../../stores/tree';
import {space} from '../../../theme';
import {Button, EmptyState, Failure, ProgressBar, Text} from '../../common';
import {NodeDetails} from './NodeDetails';
import {NodeList} from './NodeList';
import {TreeErrorBar} from './TreeErrorBar';
import {TreeToolbar} from './TreeToolbar';

function Reading() {
  const percent = useTreeView(state => state.percent ?? 100);
  return (
    <View style={styles.reading}>
      <Text tone="inkSoft">Reading the text…</Text>
      <ProgressBar label="Reading the text" percent={percent} />
    </View>
  );
}

function NoTree() {
  return (
    <EmptyState
      glyph={ListTree}
      title="No tree yet"
      message="Paste HTML or JSON, or open a file, to see how it is put together."
    >
      <Button label="Paste" glyph={ClipboardPaste} onPress={pasteTreeText} />
    </EmptyState>
  );
}

interface TreeResultProps {
  /** Leaves out the error, when the keyboard has taken the room. */
  rowsOnly: boolean;
  onGoTo(offset: number): void;
  /** The search field has taken the focus. */
  onSearch(): void;
}

export function TreeResult({rowsOnly, onGoTo, onSearch}: TreeResultProps) {
  // Deferred, so that React draws new rows in slices too.
  const outline = useDeferredValue(useTreeView(state => state.outline));
  const error = useTreeView(state => state.error);
  const failure = useTreeView(state => state.failure);
  const blank = useTreeInput(({text}) => isBlank(text));
  const long = useTreeInput(({text}) => text.length > LONGEST_EDITABLE_INPUT);

  if (blank) {
    return <NoTree />;
  }
  if (failure !== undefined) {
    return (
      <Failure
        title="The tree could not be built"
        message={failure}
        onRetry={showTree}
      />
    );
  }
  return (
    <>
      {error && !rowsOnly && (
        <TreeErrorBar error={error} onGoTo={long ? undefined : onGoTo} />
      )}
      {outline ? (
        <View style={styles.tree}>
          <TreeToolbar onSearch={onSearch} />
          <NodeList outline={outline} />
          <NodeDetails />
        </View>
      ) : (
        long && !error && <Reading />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The error above it scrolls before the rows run out of room.
  tree: {flex: 1, minHeight: '60%'},
  reading: {
    flex: 1,
    width: 220,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
});
