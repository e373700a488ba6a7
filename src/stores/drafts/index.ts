export type {Draft, DraftHome} from './Draft';
export * from './openDrafts';
export * from './saving';
export * from './useDraft';
