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
import {TreeToolbar} from './TreeToolbar';

function Reading() {
  const percent = useTreeView(state => state.percent ?? 100);
  return (
    <View style={styles.centre}>
      <Text tone="inkSoft" style={styles.note}>
        Reading the text…
      </Text>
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
  /** The field that the keyboard is up for. Other bars give way to the rows. */
  typingIn?: 'input' | 'search';
  /** The search field has taken the focus. */
  onSearch(): void;
}

export function TreeResult({typingIn, onSearch}: TreeResultProps) {
  // Deferred, so that React draws new rows in slices too.
  const outline = useDeferredValue(useTreeView(state => state.outline));
  const broken = useTreeView(state => state.error && !state.outline);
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
  if (outline) {
    return (
      <>
        {typingIn !== 'input' && <TreeToolbar onSearch={onSearch} />}
        <NodeList outline={outline} />
        {!typingIn && <NodeDetails />}
      </>
    );
  }
  if (broken) {
    return (
      <View style={styles.centre}>
        <Text tone="inkFaint" style={styles.note}>
          The tree appears once the error is mended.
        </Text>
      </View>
    );
  }
  return long && <Reading />;
}

const styles = StyleSheet.create({
  note: {textAlign: 'center'},
  centre: {
    flex: 1,
    width: 220,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
});
