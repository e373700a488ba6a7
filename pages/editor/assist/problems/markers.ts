import {
  RangeSet,
  StateField,
  type EditorState,
  type Transaction,
} from '@codemirror/state';
import {gutter, gutterLineClass, GutterMarker} from '@codemirror/view';
import type {AppLink} from '../AppLink';
import {element, icon} from '../dom';
import {bringsResults, markedIn, type Marked} from './marked';
import {showProblemsOnLine} from './problemCard';

class ProblemMarker extends GutterMarker {
  constructor(private readonly severity: Marked['severity']) {
    super();
  }

  override toDOM() {
    return element(
      'div',
      {
        class: `cm-lint-marker cm-lint-marker-${this.severity}`,
        title: 'Show problem',
      },
      icon(this.severity),
    );
  }
}

/** Lets the fold arrow give up its place to the marker. */
class ProblemLine extends GutterMarker {
  override elementClass = 'has-problem';
}

const MARKERS = {
  error: new ProblemMarker('error'),
  warning: new ProblemMarker('warning'),
};
const PROBLEM_LINE = new ProblemLine();

function markLines(state: EditorState) {
  const worst = new Map<number, Marked['severity']>();
  for (const {from, severity} of markedIn(state)) {
    const lineStart = state.doc.lineAt(from).from;
    if (worst.get(lineStart) !== 'error') {
      worst.set(lineStart, severity);
    }
  }
  const lines = [...worst];
  return {
    icons: RangeSet.of(lines.map(([at, kind]) => MARKERS[kind].range(at))),
    classes: RangeSet.of(lines.map(([at]) => PROBLEM_LINE.range(at))),
  };
}

type MarkedLines = ReturnType<typeof markLines>;

/** Only then can a problem end up on another line than its marker. */
function editsMarkedLine(
  {icons}: MarkedLines,
  {changes, startState}: Transaction,
) {
  let edits = false;
  changes.iterChangedRanges((from, to) => {
    const next = icons.iter(startState.doc.lineAt(from).from);
    edits ||= next.value !== null && next.from <= to;
  });
  return edits;
}

const markedLines = StateField.define<MarkedLines>({
  create: markLines,
  update: (lines, change) =>
    bringsResults(change) || editsMarkedLine(lines, change)
      ? markLines(change.state)
      : {
          icons: lines.icons.map(change.changes),
          classes: lines.classes.map(change.changes),
        },
  provide: field => gutterLineClass.from(field, lines => lines.classes),
});

export const markers = (app: AppLink) => [
  markedLines,
  gutter({
    class: 'problem-gutter',
    markers: view => view.state.field(markedLines).icons,
    domEventHandlers: {
      // The keyboard stays as it is.
      mousedown: () => true,
      click: (view, line) => showProblemsOnLine(app, view, line.from),
    },
  }),
];
