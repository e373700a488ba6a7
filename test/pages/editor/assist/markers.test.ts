import {setDiagnostics} from '@codemirror/lint';
import {EditorState} from '@codemirror/state';
import {gutterLineClass} from '@codemirror/view';
import fc from 'fast-check';
import {markedIn} from '../../../../pages/editor/assist/problems/marked';
import {markers} from '../../../../pages/editor/assist/problems/markers';
import {propertyRuns} from '../../../support/property';

jest.mock('../../../../pages/editor/assist/card.css', () => ({}));

const edit = fc.tuple(
  fc.nat(40),
  fc.nat(4),
  fc.constantFrom('', 'x', '\n', 'x\nx'),
);

function markerPlaces(state) {
  const places = [];
  state.facet(gutterLineClass)[0].between(0, state.doc.length, from => {
    places.push(from);
  });
  return places;
}

test('through any edits, markers stay on the lines of their problems', () => {
  const plain = EditorState.create({
    doc: 'abcd\n'.repeat(8),
    extensions: markers(),
  });
  const problems = [0, 12, 15, 33].map(from => ({
    from,
    to: from + 1,
    severity: 'error',
    message: '',
  }));
  fc.assert(
    fc.property(fc.array(edit), edits => {
      let {state} = plain.update(setDiagnostics(plain, problems));
      for (const [at, length, insert] of edits) {
        const from = Math.min(at, state.doc.length);
        const to = Math.min(at + length, state.doc.length);
        state = state.update({changes: {from, to, insert}}).state;
        const lines = markedIn(state).map(
          each => state.doc.lineAt(each.from).from,
        );
        expect(markerPlaces(state)).toEqual([...new Set(lines)]);
      }
    }),
    propertyRuns(),
  );
});
