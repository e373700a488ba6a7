import {
  clearSnippet,
  prevSnippetField,
  snippet,
  snippetKeymap,
} from '@codemirror/autocomplete';
import {EditorView, logException} from '@codemirror/view';
import {placeAt} from '../place';
import type {Services} from '../services';

export const emmet = (services: Services) => [
  // Tab must know at once whether to expand or indent, so Emmet loads with the keyboard.
  EditorView.updateListener.of(({view, focusChanged, docChanged}) => {
    if (!services.emmet.jobs && (focusChanged || docChanged)) {
      services.emmet.load().catch(error => logException(view.state, error));
    }
  }),
  // Tab is left out, so that it can expand an abbreviation inside a field.
  snippetKeymap.of([
    {key: 'Shift-Tab', run: prevSnippetField},
    {key: 'Escape', run: clearSnippet},
  ]),
];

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
