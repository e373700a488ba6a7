import Redo from 'lucide-react-native/icons/redo-2';
import Search from 'lucide-react-native/icons/search';
import Undo from 'lucide-react-native/icons/undo-2';
import Wand from 'lucide-react-native/icons/wand-sparkles';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {useEditorState, type EditorSession} from '../../stores/editor';
import {IconButton} from '../common';
import {KEEP_FOCUS} from './keepFocus';

/** Undo, Redo, Format and Find, to go in a screen's toolbar. */
export const EditActions = memo(function ({session}: {session: EditorSession}) {
  const {undo, redo, format, find, finding} = useEditorState(
    session,
    useShallow(state => {
      const working = state.phase === 'ready' && state.document !== null;
      return {
        undo: working && state.canUndo,
        redo: working && state.canRedo,
        format: working && !state.readOnly && !state.formatting,
        find: working,
        finding: working && state.query !== null,
      };
    }),
  );
  return (
    <View style={styles.row} {...KEEP_FOCUS}>
      <IconButton
        label="Undo"
        glyph={Undo}
        variant="plain"
        disabled={!undo}
        onPress={() => session.run('undo')}
      />
      <IconButton
        label="Redo"
        glyph={Redo}
        variant="plain"
        disabled={!redo}
        onPress={() => session.run('redo')}
      />
      <IconButton
        label="Format"
        glyph={Wand}
        variant="plain"
        disabled={!format}
        onPress={() => session.run('format')}
      />
      <IconButton
        label="Find"
        glyph={Search}
        variant={finding ? 'selected' : 'plain'}
        aria-expanded={finding}
        disabled={!find}
        onPress={() => session.run(finding ? 'closeFind' : 'find')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
});
