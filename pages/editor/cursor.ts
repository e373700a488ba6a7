import type {Extension} from '@codemirror/state';
import {EditorView, layer, RectangleMarker} from '@codemirror/view';

/**
 * A cursor that CSS can restyle, for the looks that need one. Selections stay
 * the system's own, with their handles, which iOS paints in the caret's colour.
 */
export const drawnCursor = (): Extension => [
  layer({
    above: true,
    class: 'cursor-layer',
    markers(view) {
      const {main} = view.state.selection;
      return main.empty
        ? RectangleMarker.forRange(view, 'drawn-cursor', main)
        : [];
    },
    update({docChanged, selectionSet}, dom) {
      const moved = docChanged || selectionSet;
      if (moved) {
        dom.classList.toggle('blink-again');
      }
      return moved;
    },
  }),
  EditorView.contentAttributes.of(({state}) =>
    state.selection.main.empty ? {class: 'no-caret'} : null,
  ),
];

/** The page shrinks when the keyboard opens or the phone turns. */
export function keepCursorInSight(view: EditorView) {
  window.addEventListener('resize', () => {
    if (view.hasFocus) {
      view.dispatch({scrollIntoView: true});
    }
  });
}
