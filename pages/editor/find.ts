import {
  closeSearchPanel,
  findNext,
  findPrevious,
  getSearchQuery,
  openSearchPanel,
  replaceAll,
  replaceNext,
  search,
  searchPanelOpen,
  SearchQuery,
  setSearchQuery,
} from '@codemirror/search';
import type {EditorState, Extension} from '@codemirror/state';
import {EditorView, ViewPlugin, type Command} from '@codemirror/view';
import type {FindQuery, Matches} from '../../src/protocol/editor';

const MOST_COUNTED = 999;
const LONGEST_SUGGESTION = 100;
const COUNT_DELAY_MS = 120;

const isFinding = (state: EditorState) =>
  searchPanelOpen(state) && getSearchQuery(state).valid;

const whileFinding =
  (command: Command): Command =>
  view =>
    isFinding(view.state) && command(view);

export const FIND_COMMANDS = {
  findNext: whileFinding(findNext),
  findPrevious: whileFinding(findPrevious),
  replaceNext: whileFinding(replaceNext),
  replaceAll: whileFinding(replaceAll),
};

/** The selection, if it is the kind of thing that one looks for. */
export function textToFind(state: EditorState) {
  const {from, to} = state.selection.main;
  const text = to - from > LONGEST_SUGGESTION ? '' : state.sliceDoc(from, to);
  return text.includes('\n') ? '' : text;
}

export function markMatches(view: EditorView, query: FindQuery | null) {
  if (query) {
    openSearchPanel(view);
    view.dispatch({
      effects: setSearchQuery.of(new SearchQuery({...query, literal: true})),
    });
  } else {
    closeSearchPanel(view);
  }
}

/** Stays on the selected match for as long as the growing query still fits it. */
export function selectNearestMatch(view: EditorView) {
  if (isFinding(view.state)) {
    view.dispatch({selection: {anchor: view.state.selection.main.from}});
    findNext(view);
  }
}

function listMatches(state: EditorState) {
  const found: {from: number; to: number}[] = [];
  const cursor = getSearchQuery(state).getCursor(state);
  while (found.length <= MOST_COUNTED) {
    const next = cursor.next();
    if (next.done) {
      break;
    }
    found.push(next.value);
  }
  return found;
}

const matchCounter = (report: (matches: Matches) => void) =>
  ViewPlugin.define(view => {
    let found: ReturnType<typeof listMatches> | undefined;
    let timer: number | undefined;

    function count() {
      const {from, to} = view.state.selection.main;
      found ??= listMatches(view.state);
      report({
        current:
          found.findIndex(match => match.from === from && match.to === to) + 1,
        total: Math.min(found.length, MOST_COUNTED),
        more: found.length > MOST_COUNTED,
      });
    }

    return {
      update({state, startState, docChanged, transactions}) {
        if (
          docChanged ||
          getSearchQuery(state) !== getSearchQuery(startState)
        ) {
          found = undefined;
        }
        if (transactions.length > 0) {
          clearTimeout(timer);
          if (isFinding(state)) {
            timer = window.setTimeout(count, found ? 0 : COUNT_DELAY_MS);
          }
        }
      },
      destroy: () => clearTimeout(timer),
    };
  });

export const finding = (report: (matches: Matches) => void): Extension => [
  search({
    // The app draws the bar, but matches are marked only while a panel is open.
    createPanel: () => ({dom: document.createElement('div'), top: true}),
    scrollToMatch: match => EditorView.scrollIntoView(match, {y: 'center'}),
  }),
  matchCounter(report),
];
