import {snippet} from '@codemirror/autocomplete';
import {EditorView, logException} from '@codemirror/view';
import {placeAt} from '../place';
import type {Services} from '../services';

/** Tab must know at once whether to expand or indent, so Emmet loads with the keyboard. */
export const emmet = (services: Services) =>
  EditorView.updateListener.of(({view, focusChanged, docChanged}) => {
    if (!services.emmet.jobs && (focusChanged || docChanged)) {
      services.emmet.load().catch(error => logException(view.state, error));
    }
  });

export function expandAbbreviation(services: Services, view: EditorView) {
  const {state} = view;
  const {head, empty} = state.selection.main;
  const place = empty && !state.readOnly && placeAt(state, head);
  const expansion = place && services.emmet.jobs?.expand(place);
  if (expansion) {
    snippet(expansion.template)(view, null, head - expansion.length, head);
  }
  return Boolean(expansion);
}
