export type {Draft, DraftHome, TextCause} from './Draft';
export * from './openDrafts';
export * from './saving';
export * from './useDraft';
