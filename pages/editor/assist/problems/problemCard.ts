import {isolateHistory} from '@codemirror/commands';
import {forceLinting} from '@codemirror/lint';
import type {EditorState} from '@codemirror/state';
import {EditorView} from '@codemirror/view';
import type {Fix} from '../../../../src/domain/checks';
import {HTML_TAGS} from '../../../../src/domain/languages/htmlElements';
import type {AppLink} from '../AppLink';
import {cardButton, showCard} from '../card';
import {element, icon} from '../dom';
import {bringsResults, markedIn} from './marked';

function applyFix(view: EditorView, {edits}: Fix) {
  view.dispatch({
    changes: edits,
    effects: EditorView.scrollIntoView(edits[0]!.from),
    annotations: isolateHistory.of('full'),
    userEvent: 'input.fix',
  });
  forceLinting(view);
}

/** Opens the card at the line's first problem from `at` on. False if it has none. */
export function showProblemsOnLine(
  app: AppLink,
  view: EditorView,
  at: number,
): boolean {
  const line = view.state.doc.lineAt(at);
  const onLine = (state: EditorState) =>
    markedIn(state).filter(({from}) => from >= line.from && from <= line.to);

  function render(turn: number): Node[] {
    const {state} = view;
    const all = onLine(state);
    const index = turn % all.length;
    if (!all[index]) {
      return [];
    }
    const {severity, message, tag = '', fix, doc} = all[index];
    const next = `Next (${index + 1} of ${all.length})`;
    return [
      element(
        'div',
        {class: 'card-body'},
        icon(severity),
        element('p', {}, message),
      ),
      element(
        'div',
        {class: 'card-actions'},
        all.length > 1 && cardButton(next, () => show(index + 1)),
        app.opensTags &&
          HTML_TAGS.has(tag) &&
          cardButton(`About <${tag}>`, () => app.openTag(tag)),
        fix &&
          doc === state.doc &&
          !state.readOnly &&
          cardButton(fix.label, () => applyFix(view, fix), true),
      ),
    ];
  }

  function show(turn: number) {
    const all = onLine(view.state);
    showCard(view, {
      from: all[turn % all.length]!.from,
      to: line.to,
      label: 'Problem',
      render: () => render(turn),
      isOutdated: update => update.transactions.some(bringsResults),
    });
  }

  const found = onLine(view.state);
  if (found.length > 0) {
    show(found.filter(({from}) => from < at).length);
    forceLinting(view);
  }
  return found.length > 0;
}

export const showProblemAtCursor = (app: AppLink, view: EditorView) =>
  showProblemsOnLine(app, view, view.state.selection.main.head);
