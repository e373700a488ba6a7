import type {Draft} from './Draft';
import {allDrafts, catchUpDrafts} from './openDrafts';

const FLUSH_WAIT_MS = 1000;

/** Settles once the editor's page has sent all that was typed, or is gone. */
type EditorFlush = () => Promise<void>;

const editorFlushes = new Set<EditorFlush>();

/** An editor may hold back the last keys typed into a large file. */
export function registerEditorFlush(flush: EditorFlush): () => void {
  editorFlushes.add(flush);
  return () => editorFlushes.delete(flush);
}

/** Waits however long a page is frozen, since its last keys come when it thaws. */
export const lastKeys = () =>
  Promise.all([...editorFlushes].map(flush => flush()));

/** Goes on without a frozen page, with the keys that it had sent. */
export async function flushEditors() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  await new Promise<unknown>(resolve => {
    timer = setTimeout(() => resolve(null), FLUSH_WAIT_MS);
    lastKeys().then(resolve);
  });
  clearTimeout(timer);
  catchUpDrafts();
}

const saveEach = () => Promise.all(allDrafts().map(draft => draft.save()));

/** Stores everything typed so far. Gives false if some of it is not stored. */
export async function saveDrafts(): Promise<boolean> {
  // The app may be suspended before a page answers, so what is here goes first.
  await Promise.all([saveEach(), flushEditors()]);
  return (await saveEach()).every(Boolean);
}

/** For work that goes by what is stored, and would be wrong without the rest. */
export async function requireSaved() {
  if (!(await saveDrafts())) {
    throw new Error('The latest changes are not saved yet.');
  }
}

/**
 * Edits drafts from outside their editor, each as one undo step there. `rewrite`
 * may store a snapshot first; it runs again if keys arrived while it did.
 */
export async function rewriteDrafts(
  drafts: Draft[],
  rewrite: (text: string, index: number) => string | Promise<string>,
): Promise<boolean> {
  await flushEditors();
  const edits = [];
  for (const [index, draft] of drafts.entries()) {
    const {revision} = draft;
    edits.push({draft, revision, text: await rewrite(draft.text, index)});
  }
  await flushEditors();
  if (edits.some(({draft, revision}) => draft.revision !== revision)) {
    return rewriteDrafts(drafts, rewrite);
  }
  for (const {draft, text} of edits) {
    if (text !== draft.text) {
      draft.replace(text);
    }
  }
  return (await Promise.all(drafts.map(draft => draft.save()))).every(Boolean);
}

export const rewriteDraft = (
  draft: Draft,
  rewrite: (text: string) => string | Promise<string>,
) => rewriteDrafts([draft], rewrite);
