import {
  autocompletion,
  completionStatus,
  insertBracket,
  insertCompletionText,
  pickedCompletion,
  type Completion,
  type CompletionContext,
  type CompletionSource,
} from '@codemirror/autocomplete';
import {EditorView} from '@codemirror/view';
import {placeAt} from '../place';
import {assistedFile, type Services} from '../services';
import './completion.css';
import {projectNames} from './projectNames';
import type {Suggestion} from './suggestion';

const STRIP_HEIGHT = 44;
const MOST_SHOWN = 16;
// The JavaScript package reads the whole script to list its names.
const LONGEST_SCRIPT_READ = 150_000;

/** What the language's own package would offer here. */
async function stockOptions(context: CompletionContext) {
  const results = await Promise.all(
    context.state
      .languageDataAt<CompletionSource>('autocomplete', context.pos)
      .map(source => source(context)),
  );
  return results.flatMap(result => result?.options ?? []);
}

/** The pair goes in as if typed, so that typing its closing half steps over it. */
const withBracket: Completion['apply'] = (view, chosen, from, to) => {
  const {label, opens} = chosen as Suggestion;
  const text = opens === '"' ? `${label}=` : label;
  const word = view.state.update(
    insertCompletionText(view.state, text, from, to),
    {annotations: pickedCompletion.of(chosen)},
  );
  const pair =
    insertBracket(word.state, opens!) ??
    word.state.update(word.state.replaceSelection(opens!));
  view.dispatch([word, pair]);
};

/** A strip of suggestions above the keyboard. Nothing goes in until one is chosen. */
export function completion(services: Services) {
  const readNames = projectNames(services);

  const source: CompletionSource = async context => {
    const {state, pos, explicit} = context;
    const place = placeAt(state, pos);
    if (!place) {
      return null;
    }
    const isLongScript =
      place.language === 'js' && state.doc.length > LONGEST_SCRIPT_READ;
    const {suggest} = await services.suggestions.load();
    const found = await suggest({
      ...place,
      explicit,
      path: state.facet(assistedFile).name,
      stock: async () => (isLongScript ? [] : stockOptions(context)),
      names: () => readNames(state),
      files: async () => (await services.app.files()) ?? [],
    });
    return (
      found && {
        from: pos - found.typed.length,
        validFor: found.validFor,
        options: found.options.map(option =>
          option.opens ? {...option, apply: withBracket} : option,
        ),
      }
    );
  };

  return [
    autocompletion({
      override: [source],
      // With nothing selected, Enter stays a new line.
      selectOnOpen: false,
      activateOnCompletion: chosen => Boolean((chosen as Suggestion).leadsOn),
      maxRenderedOptions: MOST_SHOWN,
      icons: false,
    }),
    EditorView.scrollMargins.of(({state}) =>
      completionStatus(state) ? {bottom: STRIP_HEIGHT} : null,
    ),
  ];
}
