export type {EditorCommand, EditorSession, Surroundings} from './EditorSession';
export * from './fontSize';
export * from './hooks';
export {loadEditorPage} from './parts';
export type {EditorDocument, EditorSessionState, ShownDocument} from './state';
