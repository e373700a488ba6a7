import type {Theme} from '../domain/appearance';
import type {TextType} from '../domain/project/fileTypes';
import type {Settings} from '../domain/settings';
import type {AssistPart, FromAssist, ListedProblem, ToAssist} from './assist';
import type {Reply} from './requests';

/** `web` holds HTML, CSS, JavaScript and JSON. */
export type LanguagePart = 'web' | 'php' | 'md';

/** A script that the page leaves out until it needs it. */
export type EditorPart = LanguagePart | AssistPart;

/** Both count from 1. */
export interface Position {
  line: number;
  column: number;
}

export interface Place {
  line: number;
  column?: number;
  /** How many characters to select. */
  length?: number;
}

export type EditorSettings = Pick<
  Settings,
  'tabSize' | 'autoClose' | 'wordWrap'
>;

export interface ShownFile {
  fileId: string;
  name: string;
  fileType: TextType;
  readOnly: boolean;
}

export interface FileContent {
  text: string;
  epoch: number;
  cursor: Position;
}

export type Splice = [from: number, to: number, insert: string];

export interface FindQuery {
  search: string;
  replace: string;
  caseSensitive: boolean;
}

export interface Matches {
  /** 0 if no match is selected. */
  current: number;
  total: number;
  /** Counting stopped at `total`. */
  more: boolean;
}

export interface EditorStatus {
  cursor: Position;
  /** At the cursor: CSS inside an HTML file's `<style>`, say. */
  language: TextType;
  canUndo: boolean;
  canRedo: boolean;
}

export type NamedKey =
  'Tab' | 'Home' | 'End' | `Arrow${'Left' | 'Right' | 'Up' | 'Down'}`;

export type PageCommand =
  | 'undo'
  | 'redo'
  | 'focus'
  | 'blur'
  | 'selectAll'
  | 'outdent'
  | 'toggleComment'
  | 'moveLineUp'
  | 'moveLineDown'
  | 'duplicateLine'
  | 'deleteLine'
  | 'foldAll'
  | 'unfoldAll'
  | 'showProblem'
  | 'find'
  | 'findNext'
  | 'findPrevious'
  | 'replaceNext'
  | 'replaceAll'
  | 'bold'
  | 'italic'
  | 'link'
  | 'task';

/** What the app does, though a hardware key in the page may ask for it. */
export type AppCommand =
  | 'run'
  | 'save'
  | 'format'
  | 'goToLine'
  | 'closeFind'
  | 'switchWrap'
  | 'largerText'
  | 'smallerText';

export type ToEditor =
  | {type: 'theme'; theme: Theme}
  | {type: 'settings'; settings: EditorSettings}
  | {type: 'fontSize'; size: number}
  | ({type: 'setContent'} & ShownFile & FileContent)
  /** A file whose text the page already has, or nothing. */
  | {type: 'show'; file: ShownFile | null}
  /** Drops every file but the one shown, undo history included. */
  | {type: 'forget'}
  | {type: 'flush'; id: number}
  /** The reply is a message for the user, if there is one. */
  | {type: 'format'; id: number}
  | {type: 'command'; command: PageCommand}
  | {type: 'typeText'; text: string}
  | {type: 'pressKey'; key: NamedKey}
  | {type: 'insert'; text: string}
  | {type: 'reveal'; place: Place}
  | {type: 'search'; query: FindQuery | null}
  | {type: 'assist'; message: ToAssist}
  | Reply;

export type TextMessage = {fileId: string; epoch: number} & (
  | {type: 'change'; text: string}
  /** One edit of a large file, whose `change` is being held back. In order. */
  | {type: 'edit'; splices: Splice[]}
);

export type FromEditor =
  | {type: 'ready'}
  | TextMessage
  | {type: 'status'; fileId: string; status: EditorStatus; typing: boolean}
  | {type: 'lintResult'; fileId: string; problems: ListedProblem[]}
  | {type: 'focus'; focused: boolean}
  | {type: 'pinch'; scale: number; first: boolean}
  | {type: 'shortcut'; command: AppCommand}
  | {type: 'openFind'; selected: string}
  | {type: 'matches'; matches: Matches}
  | {type: 'assist'; message: FromAssist}
  | {type: 'loadPart'; id: number; name: EditorPart}
  /** Format is about to replace this text, unless the reply is an error. */
  | {type: 'beforeFormat'; id: number; text: string}
  | Reply;
