import {Annotation, type EditorState} from '@codemirror/state';
import {ViewPlugin, type EditorView, type ViewUpdate} from '@codemirror/view';
import {holds, partsWithin, type Span} from './spans';

// A phone's screenful. Where more shows, measuring corrects it before the paint.
const LIKELY_LINES = 36;
const LIKELY_CHARACTERS = 1500;

const MARGIN = 2000;
const WIDEN_AFTER_MS = 120;

const measured = Annotation.define<Span>();

const measuredIn = ({transactions}: ViewUpdate) =>
  transactions[0]?.annotation(measured);

/** `size` long, and centred on `at` as far as the two ends allow. */
function around(at: number, size: number, first: number, last: number): Span {
  const from = Math.max(first, Math.min(at - size / 2, last - size));
  return {from, to: Math.min(last, from + size)};
}

export function screenfulAtCursor({doc, selection}: EditorState): Span {
  const {head} = selection.main;
  const lines = around(doc.lineAt(head).number, LIKELY_LINES, 1, doc.lines);
  const text = around(head, LIKELY_CHARACTERS, 0, doc.length);
  return {
    from: Math.max(text.from, doc.line(lines.from).from),
    to: Math.min(text.to, doc.line(lines.to).to),
  };
}

function onScreen(view: EditorView): Span {
  const {top, bottom, left, right} = view.scrollDOM.getBoundingClientRect();
  return {
    from: view.posAtCoords({x: left, y: top}, false),
    to: view.posAtCoords({x: right, y: bottom}, false),
  };
}

class Sight {
  span!: Span;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly view: EditorView) {
    this.guess();
  }

  update(update: ViewUpdate) {
    const {changes, state} = update;
    this.span = measuredIn(update) ?? {
      from: changes.mapPos(this.span.from, -1),
      to: changes.mapPos(this.span.to, 1),
    };
    const {head} = state.selection.main;
    const {viewport} = this.view;
    const jumped =
      update.viewportMoved &&
      holds(viewport, {from: head, to: head}) &&
      partsWithin([viewport], this.span).length === 0;
    if (jumped || isSweeping(update)) {
      this.guess();
    } else if (
      update.viewportMoved ||
      update.heightChanged ||
      (update.geometryChanged && !update.docChanged)
    ) {
      this.check();
    }
  }

  check() {
    if (!holds(this.span, this.view.viewport)) {
      // The view scrolls at the end of its measuring, and takes no update before then.
      const read = () => queueMicrotask(() => this.follow());
      this.view.requestMeasure({key: this, read});
    }
  }

  destroy() {
    clearTimeout(this.timer);
  }

  private follow() {
    const {view} = this;
    if (view.plugin(sight) !== this || !view.inView) {
      return;
    }
    const {from, to} = onScreen(view);
    const widened = (by: number) => ({
      from: Math.max(0, from - by),
      to: Math.min(view.state.doc.length, to + by),
    });
    // A screen of unwrapped lines holds any number of characters.
    const margin = Math.max(MARGIN, to - from);
    const needed = widened(this.timer ? 0 : margin / 2);
    const isCovered = partsWithin(view.visibleRanges, needed).every(part =>
      holds(this.span, part),
    );
    if (!isCovered) {
      view.dispatch({annotations: measured.of(widened(margin))});
    }
  }

  private guess() {
    this.span = screenfulAtCursor(this.view.state);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.timer = undefined;
      this.check();
    }, WIDEN_AFTER_MS);
    this.check();
  }
}

/** An edit so large, as Format's is, that places in it have no match afterwards. */
function isSweeping({changes}: ViewUpdate) {
  let size = 0;
  changes.iterChangedRanges((oldFrom, oldTo, from, to) => {
    size += oldTo - oldFrom + to - from;
  });
  return size > LIKELY_CHARACTERS;
}

/**
 * CodeMirror draws well past the screen: ten screenfuls each way in a minified
 * line. This follows what is worth decorating: after a jump only the screen,
 * and soon a margin around it.
 */
export const sight: ViewPlugin<Sight> = ViewPlugin.fromClass(Sight, {
  eventObservers: {
    scroll() {
      this.check();
    },
  },
});

export const spansInSight = (view: EditorView) =>
  partsWithin(view.visibleRanges, view.plugin(sight)!.span);

export const sightMoved = (update: ViewUpdate) =>
  update.viewportMoved || isSweeping(update) || Boolean(measuredIn(update));
