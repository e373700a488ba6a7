import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Eraser from 'lucide-react-native/icons/eraser';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import {LONGEST_EDITABLE_INPUT} from '../../../domain/tree/input';
import {divertLongPastes} from '../../../native/clipboard';
import {useKeyboardUp} from '../../../native/keyboard';
import {
  clearTreeText,
  pasteTreeText,
  setTreeMode,
  setTreeText,
  typeTreeText,
  useTreeInput,
  useTreeView,
} from '../../../stores/tree';
import {space} from '../../../theme';
import {
  Bar,
  Choices,
  HideKeyboardButton,
  IconButton,
  STRAIGHT_QUOTES,
  TextField,
} from '../../common';
import {TreeErrorBar} from './TreeErrorBar';

const MODES = [
  {value: 'auto', label: 'Auto'},
  {value: 'html', label: 'HTML'},
  {value: 'json', label: 'JSON'},
] as const;

const STACKED_FIELD_HEIGHT = 76;
const FIELD_BORDERS = 2;
const REFUSAL_HEIGHT = 42;

interface TreeInputPanelProps {
  /** Fills a column beside the tree, in place of a strip above it. */
  beside: boolean;
  /** The keyboard has taken most of the room. */
  cramped: boolean;
  onFocus(): void;
}

export function TreeInputPanel({
  beside,
  cramped,
  onFocus,
}: TreeInputPanelProps) {
  const text = useTreeInput(state => state.text);
  const fileName = useTreeInput(state => state.fileName);
  const mode = useTreeInput(state => state.mode);
  const refusal = useTreeInput(state => state.refusal);
  const error = useTreeView(state => state.error);
  const keyboardUp = useKeyboardUp();
  const field = useRef<TextInput>(null);
  const [selection, setSelection] = useState<{start: number; end: number}>();
  const [room, setRoom] = useState(STACKED_FIELD_HEIGHT);

  const long = text.length > LONGEST_EDITABLE_INPUT;
  const height = beside
    ? room - FIELD_BORDERS - (refusal ? REFUSAL_HEIGHT : 0)
    : STACKED_FIELD_HEIGHT;

  useEffect(
    () => divertLongPastes(field.current, LONGEST_EDITABLE_INPUT, setTreeText),
    [],
  );

  function placeCursor(offset: number) {
    field.current?.focus();
    setSelection({start: offset, end: offset});
  }
  // The field has moved its cursor by now, and goes back to keeping it itself.
  useEffect(() => setSelection(undefined), [selection]);

  return (
    <>
      <Bar style={[styles.panel, beside && styles.beside]}>
        <View
          style={[styles.field, beside && styles.fill]}
          onLayout={({nativeEvent}) => setRoom(nativeEvent.layout.height)}
        >
          <TextField
            ref={field}
            label="Tree input"
            hideLabel
            code
            multiline
            {...STRAIGHT_QUOTES}
            textAlignVertical="top"
            placeholder={
              long
                ? `${fileName ?? 'The text'} is too long to edit here. Paste to replace it.`
                : 'Paste HTML or JSON here'
            }
            value={long ? '' : text}
            selection={selection}
            error={refusal}
            style={{height}}
            onFocus={onFocus}
            onChangeText={typeTreeText}
          />
        </View>
        <View style={styles.controls}>
          <View style={styles.fill}>
            <Choices
              label="Mode"
              choices={MODES}
              value={mode}
              onChange={setTreeMode}
            />
          </View>
          {text !== '' && (
            <IconButton
              label="Clear"
              glyph={Eraser}
              variant="plain"
              onPress={clearTreeText}
            />
          )}
          {keyboardUp ? (
            <HideKeyboardButton />
          ) : (
            text !== '' && (
              <IconButton
                label="Paste"
                glyph={ClipboardPaste}
                variant="plain"
                onPress={pasteTreeText}
              />
            )
          )}
        </View>
      </Bar>
      {error && !(beside && cramped) && (
        <TreeErrorBar error={error} onGoTo={long ? undefined : placeCursor} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: {flexDirection: 'column', alignItems: 'stretch', paddingTop: space.s},
  beside: {flex: 1, minHeight: 120},
  fill: {flex: 1},
  field: {marginHorizontal: space.m},
  controls: {
    paddingLeft: space.m,
    paddingRight: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
