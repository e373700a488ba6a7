import {linter} from '@codemirror/lint';
import {StateEffect, type EditorState} from '@codemirror/state';
import {ViewPlugin, type EditorView} from '@codemirror/view';
import {LIMITS} from '../../../../src/domain/limits';
import type {ListedProblem} from '../../../../src/protocol/assist';
import {assistedFile, type Services} from '../services';
import {bringsResults, markedIn, type Marked} from './marked';
import {markers} from './markers';
import './problems.css';

const CHECK_DELAY_MS = 500;

const filesChanged = StateEffect.define<null>();

const listProblems = (state: EditorState): ListedProblem[] =>
  markedIn(state).map(({from, message, severity}) => {
    const line = state.doc.lineAt(from);
    return {line: line.number, column: from - line.from + 1, message, severity};
  });

/** Checks the text when typing pauses, marks what it finds and tells the app. */
export function problems({app, checks, onProblems}: Services) {
  let lastCheck: Promise<unknown> = Promise.resolve();

  async function check(view: EditorView): Promise<Marked[]> {
    const {state} = view;
    const {doc} = state;
    // One at a time, so that a slow phone never works through a queue of old texts.
    const [files] = await Promise.all([app.files(), lastCheck]);
    if (view.state.doc !== doc || doc.length > LIMITS.editableBytes) {
      return [];
    }
    const checking = checks.run('check', {
      ...state.facet(assistedFile),
      text: doc.toString(),
      paths: files?.map(file => file.path),
    });
    lastCheck = Promise.allSettled([checking]);
    return (await checking).map(({warning, ...problem}) => ({
      ...problem,
      doc,
      severity: warning ? 'warning' : 'error',
    }));
  }

  const appUpdates = ViewPlugin.define(view => {
    let sent = '';
    function send() {
      const list = listProblems(view.state);
      const summary = JSON.stringify(list);
      if (summary !== sent) {
        sent = summary;
        onProblems(list);
      }
    }
    send();
    return {
      update: ({transactions}) => transactions.some(bringsResults) && send(),
      destroy: app.onFilesChanged(() =>
        view.dispatch({effects: filesChanged.of(null)}),
      ),
    };
  });

  return [
    linter(check, {
      delay: CHECK_DELAY_MS,
      needsRefresh: ({transactions}) =>
        transactions.some(({effects}) =>
          effects.some(effect => effect.is(filesChanged)),
        ),
      // A tap counts as hovering, and a thumb has the card instead.
      tooltipFilter: found =>
        matchMedia('(hover: hover)').matches ? [...found] : [],
    }),
    markers(app),
    appUpdates,
  ];
}
