import {countColumn, RangeSetBuilder, type Extension} from '@codemirror/state';
import {
  Decoration,
  EditorView,
  ViewPlugin,
  type ViewUpdate,
} from '@codemirror/view';

// Any deeper would leave a phone too few columns for the code itself.
const DEEPEST_HANG = 12;

const hangs = Array.from({length: DEEPEST_HANG + 1}, (_, columns) =>
  Decoration.line({
    class: 'hanging',
    attributes: {style: `--hang:${columns}ch`},
  }),
);

// Or a first word too long for its row would drop below the indentation, leaving a blank row.
const unbroken = Decoration.mark({class: 'unbroken'});
const LONG_WORD = /^\S{12}/;

function hangRowsInView({state, visibleRanges}: EditorView) {
  const rows = new RangeSetBuilder<Decoration>();
  let position = 0;
  for (const {from, to} of visibleRanges) {
    position = Math.max(position, from);
    while (position <= to) {
      const line = state.doc.lineAt(position);
      const indent = line.text.slice(0, DEEPEST_HANG).search(/\S|$/);
      const columns = countColumn(line.text, state.tabSize, indent);
      const hang = columns > 0 && hangs[Math.min(columns, DEEPEST_HANG)];
      if (hang) {
        rows.add(line.from, line.from, hang);
        if (
          columns <= DEEPEST_HANG &&
          LONG_WORD.test(line.text.slice(indent))
        ) {
          rows.add(line.from, line.from + indent, unbroken);
        }
      }
      position = line.to + 1;
    }
  }
  return rows.finish();
}

/** The rest of a wrapped line stays under its indentation, so nesting still shows. */
export const wrapping = (): Extension => [
  EditorView.lineWrapping,
  ViewPlugin.define(
    view => ({
      rows: hangRowsInView(view),
      update({state, startState, docChanged, viewportChanged}: ViewUpdate) {
        if (
          docChanged ||
          viewportChanged ||
          state.tabSize !== startState.tabSize
        ) {
          this.rows = hangRowsInView(view);
        }
      },
    }),
    {decorations: plugin => plugin.rows},
  ),
];
