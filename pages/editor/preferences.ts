import {indentUnit} from '@codemirror/language';
import {EditorState, type Extension} from '@codemirror/state';
import {EditorView} from '@codemirror/view';
import type {Look} from '../../src/domain/appearance';
import type {EditorSettings} from '../../src/protocol/editor';
import {autoClosing} from './autoClosing';
import {drawnCursor} from './cursor';
import {wrapping} from './wrapping';

export interface Preferences extends EditorSettings {
  fontSize: number;
  look: Look;
  dark: boolean;
}

const LEADING = 1.55;

// Made once each, so that a change of one setting leaves the others' state alone.
const closing = autoClosing();
const wrap = wrapping();
const cursor = drawnCursor();
const textSizes: Record<number, Extension> = {};

/** Whole pixels, so that numbers stay level with their lines however far down. */
const textSize = (size: number) =>
  (textSizes[size] ??= EditorView.theme({
    '&': {
      fontSize: `${size}px`,
      '--line-height': `${Math.round(size * LEADING)}px`,
    },
  }));

export const preferred = (preferences: Preferences): Extension => [
  textSize(preferences.fontSize),
  EditorView.darkTheme.of(preferences.dark),
  EditorState.tabSize.of(preferences.tabSize),
  indentUnit.of(' '.repeat(preferences.tabSize)),
  preferences.autoClose ? closing : [],
  preferences.wordWrap ? wrap : [],
  preferences.look === 'neon' || preferences.look === 'terminal' ? cursor : [],
];
