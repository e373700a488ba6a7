import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ListTree from 'lucide-react-native/icons/list-tree';
import {memo, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {isBlank, LONGEST_EDITABLE_INPUT} from '../../../domain/tree/input';
import {
  pasteTreeText,
  showTree,
  useTreeInput,
  useTreeView,
} from '../../../stores/tree';
import {space} from '../../../theme';
import {
  Bar,
  Button,
  EmptyState,
  Failure,
  ProgressBar,
  Text,
} from '../../common';
import {NodeDetails} from './NodeDetails';
import {NodeList} from './NodeList';
import {TreeToolbar} from './TreeToolbar';

function Progress() {
  const percent = useTreeView(state => state.percent ?? 100);
  return <ProgressBar label="Reading the text" percent={percent} />;
}

const Reading = memo(function () {
  return (
    <Bar style={styles.reading}>
      <Text variant="small" tone="inkSoft">
        Reading the text…
      </Text>
      <View style={styles.progress}>
        <Progress />
      </View>
    </Bar>
  );
});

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
  if (broken && !outline) {
    return (
      <View style={styles.centre}>
        <Text tone="inkFaint" style={styles.note}>
          The tree appears once the error is mended.
        </Text>
      </View>
    );
  }
  const reading = outline ? outline.tree.partial : long;
  return (
    <>
      {reading && <Reading />}
      {outline && !reading && typingIn !== 'input' && (
        <TreeToolbar onSearch={onSearch} />
      )}
      {outline && <NodeList outline={outline} />}
      {outline && !typingIn && <NodeDetails />}
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as the toolbar that takes its place.
  reading: {minHeight: 55, paddingHorizontal: space.m, gap: space.m},
  progress: {flex: 1},
  note: {textAlign: 'center'},
  centre: {
    flex: 1,
    width: 220,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
});
