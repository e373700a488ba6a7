export type {Surroundings} from './Briefing';
export type {EditorCommand, EditorSession} from './EditorSession';
export * from './fontSize';
export * from './hooks';
export {loadEditorPage} from './parts';
export type {EditorDocument, EditorSessionState, ShownDocument} from './state';
