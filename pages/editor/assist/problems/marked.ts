import {
  forEachDiagnostic,
  setDiagnosticsEffect,
  type Diagnostic,
} from '@codemirror/lint';
import type {EditorState, Text, Transaction} from '@codemirror/state';
import type {Problem} from '../../../../src/domain/checks';

export interface Marked extends Diagnostic, Pick<Problem, 'fix' | 'tag'> {
  severity: 'error' | 'warning';
  /** The text that was checked: the fix fits no other. */
  doc: Text;
}

/** The problems on show, in order, at the places that edits have moved them to. */
export function markedIn(state: EditorState): Marked[] {
  const marked: Marked[] = [];
  forEachDiagnostic(state, (diagnostic, from, to) =>
    marked.push({...(diagnostic as Marked), from, to}),
  );
  return marked.sort((a, b) => a.from - b.from);
}

export const bringsResults = ({effects}: Transaction) =>
  effects.some(effect => effect.is(setDiagnosticsEffect));
