import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {LIMITS} from '../../domain/limits';
import {positionFinder} from '../../domain/text/positions';
import type {EditorSession, ShownDocument} from '../../stores/editor';
import {useSettings} from '../../stores/settings';
import {space, useTheme} from '../../theme';
import {
  Button,
  HideKeyboardButton,
  LITERAL_TYPING,
  Notice,
  STRAIGHT_QUOTES,
  themedInput,
} from '../common';

interface PlainEditorProps {
  session: EditorSession;
  document: ShownDocument;
}

/** Stands in for a page that is slow to load, or will not. */
export function PlainEditor({session, document}: PlainEditorProps) {
  const {id, draft, tooLarge} = document;
  const editable = draft !== undefined && !tooLarge;
  return (
    <>
      <Notice
        tone="warn"
        message={`The full editor has not loaded.${editable ? ' What you type here is still saved.' : ''}`}
      >
        <Button
          label="Reload"
          variant="tinted"
          compact
          onPress={() => session.page.restart()}
        />
        <HideKeyboardButton />
      </Notice>
      <PlainInput
        key={`${id} ${draft?.epoch}`}
        session={session}
        document={document}
        editable={editable}
      />
    </>
  );
}

function PlainInput({
  session,
  document,
  editable,
}: PlainEditorProps & {editable: boolean}) {
  const theme = useTheme();
  const fontSize = useSettings(settings => settings.fontSize);
  const currentText = () =>
    document.draft ? document.draft.text : document.text;
  const [given] = useState(() => ({
    // A native field cannot hold many megabytes; no editable file is cut by this.
    text: editable
      ? currentText()
      : currentText().slice(0, LIMITS.editableBytes),
    epoch: document.draft?.epoch ?? 0,
  }));

  const moveCursor = (offset: number) =>
    session.movePlainCursor(positionFinder(currentText())(offset));

  return (
    <TextInput
      aria-label={`Plain text of ${document.name}`}
      multiline
      readOnly={!editable}
      defaultValue={given.text}
      {...LITERAL_TYPING}
      {...STRAIGHT_QUOTES}
      {...themedInput(theme)}
      style={[
        styles.input,
        {color: theme.colors.ink, fontFamily: theme.fonts.code, fontSize},
      ]}
      onChangeText={text => session.typePlainly(text, given.epoch)}
      onSelectionChange={event => moveCursor(event.nativeEvent.selection.end)}
      onFocus={() => session.store.setState({focused: true})}
      onBlur={() => session.store.setState({focused: false})}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    padding: space.m,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
