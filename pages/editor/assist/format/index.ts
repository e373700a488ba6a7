import {isolateHistory} from '@codemirror/commands';
import type {ChangeSet} from '@codemirror/state';
import type {EditorView} from '@codemirror/view';
import {TYPE_TITLES} from '../../../../src/domain/project/fileTypes';
import {nextTask} from '../../../../src/domain/slices';
import {treeAround} from '../../nearbyTree';
import {screenfulAtCursor} from '../../sight';
import {assistedFile, type Services} from '../services';
import {isFormatType, type FormatType} from './formatters';
import type {FormatOutcome} from './formatText';

/** Stores the text as it is. If it rejects, nothing is changed. */
export type BeforeApply = (text: string) => Promise<void>;

const MOST_TRIES = 3;
const TYPING_PAUSE_MS = 400;

async function typingPause(view: EditorView) {
  for (let doc; doc !== view.state.doc;) {
    doc = view.state.doc;
    await new Promise(resolve => setTimeout(resolve, TYPING_PAUSE_MS));
  }
}

async function formatted(
  {checks, formatter}: Services,
  {state}: EditorView,
  type: FormatType,
  text: string,
): Promise<FormatOutcome> {
  // Prettier guesses past some mistakes, and explains the rest to experts.
  const found = await checks.run('check', {name: '', type, text});
  const error = found.find(problem => !problem.warning)?.message;
  const cursor = state.selection.main.head;
  return error
    ? {error}
    : formatter(type).run('formatText', {
        type,
        text,
        cursor,
        tabSize: state.tabSize,
      });
}

/** Parses the new text, and draws it, in a task each. False if a key came between. */
async function apply(view: EditorView, changes: ChangeSet, anchor: number) {
  const {state, viewport} = view;
  const {head} = state.selection.main;
  const spec = {
    changes,
    selection: {anchor},
    scrollIntoView: head >= viewport.from && head <= viewport.to,
    annotations: isolateHistory.of('full'),
    userEvent: 'format',
  };
  const edit = state.update(spec);
  const {from, to} = screenfulAtCursor(edit.state);
  await nextTask();
  treeAround(edit.state, from, to);
  await nextTask();
  const fits = view.state.doc === state.doc;
  if (fits) {
    view.dispatch(view.state === state ? edit : view.state.update(spec));
  }
  return fits;
}

/** Formats as one undo step. Gives what the writer should be told, if anything. */
export async function formatDocument(
  services: Services,
  view: EditorView,
  beforeApply: BeforeApply,
): Promise<string | null> {
  const file = view.state.facet(assistedFile);
  const {type} = file;
  if (!isFormatType(type)) {
    return `Format works on HTML, CSS, JS, JSON and Markdown, not on ${TYPE_TITLES[type]} files.`;
  }

  // A result fits only the text that it was made from, so typing means starting again.
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const {state} = view;
    if (state.facet(assistedFile) !== file) {
      return `${file.name} was not formatted, because you left it.`;
    }
    if (state.readOnly) {
      return "This file is read-only, so it can't be formatted.";
    }
    const isCurrent = () => view.state.doc === state.doc;
    const text = state.doc.toString();
    const outcome = await formatted(services, view, type, text);
    if (isCurrent()) {
      if (!outcome || 'error' in outcome) {
        return outcome
          ? `Not formatted. ${outcome.error}`
          : 'Already formatted.';
      }
      const changes = state.changes(outcome.edit);
      await beforeApply(text);
      if (isCurrent() && (await apply(view, changes, outcome.cursor))) {
        return null;
      }
    }
    await typingPause(view);
  }
  return 'Not formatted, because the text kept changing. Tap Format again.';
}
