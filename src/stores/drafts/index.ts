export type {Draft, DraftContent, DraftHome, SaveState} from './Draft';
export * from './openDrafts';
export * from './saving';
export * from './useDraft';
