import {create} from 'zustand';
import {describeError} from '../../domain/text/wording';
import {showToast} from '../toasts';
import {Draft, type DraftHome, type SaveState, type TextCause} from './Draft';

interface Entry {
  holders: number;
  loading: Promise<Draft>;
  draft?: Draft;
}

export interface DraftHold {
  draft: Draft;
  /** Saves, and forgets the draft once it is stored and nobody holds it. */
  release(): Promise<void>;
}

type TextListener = (id: string, cause: TextCause) => void;

const entries = new Map<string, Entry>();
const textListeners = new Set<TextListener>();
const keyListeners = new Set<(id: string) => void>();

/** Holds only the drafts that are not saved. Typing changes it once, not per key. */
export const useUnsaved = create<Record<string, SaveState>>(() => ({}));

/** The worst state of any draft. */
export const useSaveState = () =>
  useUnsaved((unsaved): SaveState => {
    const states = Object.values(unsaved);
    return states.includes('failed') ? 'failed' : (states[0] ?? 'saved');
  });

export const hasUnsaved = () => Object.keys(useUnsaved.getState()).length > 0;

export const findDraft = (id: string) => entries.get(id)?.draft;

export const allDrafts = () =>
  [...entries.values()].flatMap(({draft}) => draft ?? []);

export function onDraftText(listener: TextListener): () => void {
  textListeners.add(listener);
  return () => textListeners.delete(listener);
}

/** Hears each key in a large file, whose text comes later. */
export function onDraftKey(listener: (id: string) => void): () => void {
  keyListeners.add(listener);
  return () => keyListeners.delete(listener);
}

export const catchUpDrafts = () =>
  allDrafts().forEach(draft => draft.catchUp());

function publishSaveState(id: string, state: SaveState) {
  const unsaved = {...useUnsaved.getState(), [id]: state};
  if (state === 'saved') {
    delete unsaved[id];
  }
  useUnsaved.setState(unsaved, true);
}

/** Drops a draft without saving it, for when its file is gone. */
export function discardDraft(id: string) {
  findDraft(id)?.end();
  entries.delete(id);
  publishSaveState(id, 'saved');
}

function forgetIfUnused(id: string) {
  const entry = entries.get(id);
  if (entry?.holders === 0 && entry.draft?.saveState === 'saved') {
    discardDraft(id);
  }
}

async function loadDraft(id: string, home: DraftHome): Promise<Draft> {
  const draft: Draft = new Draft(await home.load(), home, {
    onText: cause => textListeners.forEach(listener => listener(id, cause)),
    onKey: () => keyListeners.forEach(listener => listener(id)),
    onSaveState(error) {
      publishSaveState(id, draft.saveState);
      if (draft.saveState === 'failed') {
        showToast(
          `Could not save. Your text is kept, and Tagwren keeps trying. ${describeError(error)}`,
        );
      }
      forgetIfUnused(id);
    },
  });
  return draft;
}

/** Opens a draft, or shares the open one, which may be newer than what is stored. */
export async function holdDraft(
  id: string,
  home: DraftHome,
): Promise<DraftHold> {
  const entry = entries.get(id) ?? {holders: 0, loading: loadDraft(id, home)};
  entries.set(id, entry);
  entry.holders++;
  try {
    entry.draft = await entry.loading;
  } catch (error) {
    entries.delete(id);
    throw error;
  }
  const {draft} = entry;
  return {
    draft,
    async release() {
      await draft.save();
      entry.holders--;
      forgetIfUnused(id);
    },
  };
}
