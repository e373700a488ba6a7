import {
  codeFolding,
  foldedRanges,
  foldGutter,
  foldState,
} from '@codemirror/language';
import {RangeSet, type EditorState, type Extension} from '@codemirror/state';
import {
  EditorView,
  gutterLineClass,
  GutterMarker,
  highlightActiveLine,
  lineNumbers,
  type BlockInfo,
} from '@codemirror/view';

const currentRow = new (class extends GutterMarker {
  elementClass = 'cm-activeLineGutter';
})();

/** After a fold, a row shows the number of the line where the fold began. */
function rowStart(state: EditorState, position: number): number {
  const {from} = state.doc.lineAt(position);
  let start = from;
  foldedRanges(state).between(from, from, foldStart => {
    start = Math.min(start, foldStart);
  });
  return start < from ? rowStart(state, start) : from;
}

const currentNumber = gutterLineClass.compute(
  ['doc', 'selection', foldState],
  state =>
    RangeSet.of(currentRow.range(rowStart(state, state.selection.main.head))),
);

function selectRow(view: EditorView, {from, to}: BlockInfo) {
  view.dispatch({selection: {anchor: from, head: to}, userEvent: 'select'});
  view.focus();
  return true;
}

// Handling the press keeps the focus, and so the keyboard, in the code.
const keepFocus = {mousedown: () => true};

/** The gutter is clear, like the page, until unwrapped code slides under it. */
const coverScrolledCode = EditorView.domEventObservers({
  scroll(_, {scrollDOM}) {
    scrollDOM.toggleAttribute('data-slid', scrollDOM.scrollLeft > 0);
  },
});

export const numberedLines = (): Extension => [
  lineNumbers({domEventHandlers: {...keepFocus, click: selectRow}}),
  highlightActiveLine(),
  currentNumber,
  coverScrolledCode,
];

function foldArrow(open: boolean) {
  const arrow = document.createElement('span');
  arrow.className = open ? 'fold-arrow' : 'fold-arrow folded';
  arrow.title = open ? 'Fold' : 'Unfold';
  return arrow;
}

export const folding = (): Extension => [
  codeFolding({
    placeholderDOM: (_, onclick) =>
      Object.assign(document.createElement('span'), {
        className: 'folded-code',
        textContent: '…',
        role: 'button',
        ariaLabel: 'Show folded code',
        onclick,
      }),
  }),
  foldGutter({markerDOM: foldArrow, domEventHandlers: keepFocus}),
];
