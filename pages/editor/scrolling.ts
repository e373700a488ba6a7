import type {StateEffect} from '@codemirror/state';
import {EditorView} from '@codemirror/view';

export type ScrollEffect = StateEffect<unknown>;

/** The scroll that has been asked for and not yet drawn. */
let underWay: ScrollEffect | undefined;

/**
 * Far from the rows in view, CodeMirror only estimates the heights of wrapped
 * lines, and a long scroll draws the wrong rows first or lands wide. Measuring
 * the cursor's line gives it a landmark, and a second go, from nearby, is exact.
 */
export function scrollExactly(view: EditorView, effects: ScrollEffect) {
  const {doc, selection} = view.state;
  const {head} = selection.main;
  if (head < view.viewport.from || head > view.viewport.to) {
    view.coordsAtPos(head);
  }
  view.dispatch({effects});
  underWay = effects;
  requestAnimationFrame(() => {
    if (underWay === effects) {
      underWay = undefined;
      if (view.state.doc === doc && view.state.selection.eq(selection)) {
        view.dispatch({effects});
      }
    }
  });
}

export const currentScroll = (view: EditorView) =>
  underWay ?? view.scrollSnapshot();

/**
 * Keeps the reader's place while every line changes height: the cursor stays
 * where it is on the screen or, if it is out of sight, the top line does.
 */
export function keepPlace(view: EditorView, change: () => void) {
  const place = underWay ?? readersPlace(view);
  change();
  if (place) {
    scrollExactly(view, place);
  }
}

function readersPlace(view: EditorView): ScrollEffect | undefined {
  if (view.scrollDOM.scrollTop === 0) {
    return undefined;
  }
  const {head} = view.state.selection.main;
  const {top, bottom} = view.scrollDOM.getBoundingClientRect();
  const cursor = view.coordsAtPos(head);
  return cursor && cursor.top >= top && cursor.bottom <= bottom
    ? EditorView.scrollIntoView(head, {y: 'start', yMargin: cursor.top - top})
    : view.scrollSnapshot();
}
