import {useKeyboardUp, useWindowSize} from '../../native/keyboard';
import {useEditorState, type EditorSession} from '../../stores/editor';
import {useLayout} from '../layout';

/** Under this height, a keyboard leaves room for only one bar above the code. */
const SHORT_WINDOW = 660;

export function useRoom() {
  const {tablet, wide} = useLayout();
  const keyboardUp = useKeyboardUp();
  const short = useWindowSize().height < SHORT_WINDOW;
  return {
    tablet,
    wide,
    keyboardUp,
    cramped: keyboardUp && short,
  };
}

/** The keyboard is up for the code, not for the console or a field in the page. */
export function useTypingCode(editor: EditorSession) {
  const keyboardUp = useKeyboardUp();
  return useEditorState(editor, ({focused}) => keyboardUp && focused);
}
