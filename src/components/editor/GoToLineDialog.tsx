import {useState} from 'react';
import type {EditorSession} from '../../stores/editor';
import {Button, Dialog, TextField} from '../common';

export function GoToLineDialog({session}: {session: EditorSession}) {
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const digits = typed.replace(/[\s,]/g, '');
  const line = /^\d+$/.test(digits) ? Number(digits) : 0;
  const close = () => session.store.setState({askingForLine: false});

  function go() {
    setTried(true);
    if (line > 0) {
      close();
      session.reveal({line});
    }
  }

  return (
    <Dialog
      title="Go to line"
      onClose={close}
      buttons={
        <>
          <Button label="Cancel" variant="quiet" onPress={close} />
          <Button label="Go" onPress={go} />
        </>
      }
    >
      <TextField
        label="Line number"
        inputMode="numeric"
        enterKeyHint="go"
        maxLength={9}
        autoFocus
        error={tried && line === 0 ? 'Type a line number, such as 12.' : null}
        onChangeText={setTyped}
        onSubmitEditing={go}
      />
    </Dialog>
  );
}
