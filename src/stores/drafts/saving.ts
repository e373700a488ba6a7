import type {Draft} from './Draft';
import {allDrafts} from './openDrafts';

/** Must settle even if the editor's page is dead. */
type EditorFlush = () => Promise<void>;

const editorFlushes = new Set<EditorFlush>();

/** An editor may hold back the last keys typed into a large file. */
export function registerEditorFlush(flush: EditorFlush): () => void {
  editorFlushes.add(flush);
  return () => editorFlushes.delete(flush);
}

export async function flushEditors() {
  await Promise.all([...editorFlushes].map(flush => flush()));
}

const saveEach = () => Promise.all(allDrafts().map(draft => draft.save()));

/** Stores everything typed so far. Gives false if some of it is not stored. */
export async function saveDrafts(): Promise<boolean> {
  // The app may be suspended before a page answers, so what is here goes first.
  await Promise.all([saveEach(), flushEditors()]);
  return (await saveEach()).every(Boolean);
}

/**
 * Edits a draft from outside its editor, as one undo step there. `rewrite` may
 * store a snapshot first; it runs again if keys arrived while it did.
 */
export async function rewriteDraft(
  draft: Draft,
  rewrite: (text: string) => string | Promise<string>,
): Promise<boolean> {
  await flushEditors();
  const {revision} = draft;
  const text = await rewrite(draft.text);
  await flushEditors();
  if (draft.revision !== revision) {
    return rewriteDraft(draft, rewrite);
  }
  if (text !== draft.text) {
    draft.replace(text);
  }
  return draft.save();
}
