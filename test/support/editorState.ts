import {EditorState, Transaction} from '@codemirror/state';
import {loadLanguage} from '../../pages/editor/languages';
import {readBuilt} from './built';

export const loadBuiltLanguage = type =>
  loadLanguage(type, async part => readBuilt(`pages/editor-${part}`));

/** A view with no DOM. In `marked`, one ‸ is the cursor and two are a selection. */
export function editorWith(marked, extensions = []) {
  const anchor = marked.indexOf('‸');
  const head = Math.max(anchor, marked.lastIndexOf('‸') - 1);
  const view = {
    state: EditorState.create({
      doc: marked.replaceAll('‸', ''),
      selection: {anchor, head},
      extensions,
    }),
    dispatch(given) {
      view.state = (
        given instanceof Transaction ? given : view.state.update(given)
      ).state;
    },
    marked() {
      const {from, to, empty} = view.state.selection.main;
      const text = view.state.doc.toString();
      const selected = empty ? '' : `${text.slice(from, to)}‸`;
      return `${text.slice(0, from)}‸${selected}${text.slice(to)}`;
    },
  };
  return view;
}
