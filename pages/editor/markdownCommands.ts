import type {
  EditorState,
  StateCommand,
  TransactionSpec,
} from '@codemirror/state';

const editing =
  (edit: (state: EditorState) => TransactionSpec): StateCommand =>
  ({state, dispatch}) => {
    if (!state.readOnly) {
      dispatch(
        state.update(edit(state), {userEvent: 'input', scrollIntoView: true}),
      );
    }
    return !state.readOnly;
  };

/** Marks the selection or the word at the cursor, or takes the mark off again. */
const emphasis = (mark: string) =>
  editing(state => {
    const {main} = state.selection;
    const word = main.empty ? state.wordAt(main.head) : null;
    const {from, to} = word ?? main;
    const size = mark.length;
    // One star is italic, two are bold, and three are both.
    const stars = Math.min(
      state.sliceDoc(Math.max(0, from - 3), from).replace(/^.*[^*]/s, '')
        .length,
      state.sliceDoc(to, to + 3).search(/[^*]|$/),
    );
    if (stars !== size && stars !== 3) {
      return {
        changes: [
          {from, insert: mark},
          {from: to, insert: mark},
        ],
        selection: {anchor: main.anchor + size, head: main.head + size},
      };
    }
    return {
      changes: [
        {from: from - size, to: from},
        {from: to, to: to + size},
      ],
    };
  });

const link = editing(state => {
  const {from, to, empty} = state.selection.main;
  const insert = `[${state.sliceDoc(from, to)}](https://)`;
  return {
    changes: {from, to, insert},
    selection: {anchor: from + (empty ? 1 : insert.length - 1)},
  };
});

/** Makes the line a task, then ticks and unticks it. */
const task = editing(state => {
  const line = state.doc.lineAt(state.selection.main.head);
  const [prefix = '', indent = '', box] =
    /^(\s*)(?:[-*+] (\[[ xX]\] )?)?/.exec(line.text) ?? [];
  const changes = state.changes({
    from: line.from + indent.length,
    to: line.from + prefix.length,
    insert: box === '[ ] ' ? '- [x] ' : '- [ ] ',
  });
  return {changes, selection: state.selection.map(changes, 1)};
});

export const MARKDOWN_COMMANDS = {
  bold: emphasis('**'),
  italic: emphasis('*'),
  link,
  task,
};
