import {ChangeSet, Text} from '@codemirror/state';
import fc from 'fast-check';
import {ChangeReports} from '../../../pages/editor/changeReports';
import {applySplices} from '../../../src/stores/editor/splices';
import {propertyRuns} from '../../support/property';

jest.useFakeTimers();

const LARGE = 'p { color: red; }\n'.repeat(2000);

function editing(text) {
  const sent = [];
  const reports = new ChangeReports(message => sent.push(message));
  let doc = Text.of(text.split(/\r?\n/));
  return {
    reports,
    sent: type => sent.filter(message => message.type === type),
    text: () => doc.toString(),
    edit(spec) {
      const changes = ChangeSet.of(spec, doc.length);
      doc = changes.apply(doc);
      reports.add({fileId: 'a', epoch: 7}, changes, doc);
    },
  };
}

test('a small file is sent whole on every edit', () => {
  const {edit, sent} = editing('<p>');
  edit({from: 3, insert: 'a'});
  edit({from: 4, insert: 'b'});
  expect(sent('change')).toEqual([
    {type: 'change', fileId: 'a', epoch: 7, text: '<p>a'},
    {type: 'change', fileId: 'a', epoch: 7, text: '<p>ab'},
  ]);
});

test('a large file is sent 300 ms after typing stops, or on request', () => {
  const {edit, sent, text, reports} = editing(LARGE);
  edit({from: 0, insert: 'a'});
  jest.advanceTimersByTime(299);
  expect(sent('change')).toHaveLength(0);
  jest.advanceTimersByTime(1);
  expect(sent('change')[0].text).toBe(text());

  edit({from: 0, insert: 'b'});
  reports.flush();
  expect(sent('change')[1].text).toBe(text());
  jest.runAllTimers();
  expect(sent('change')).toHaveLength(2);
});

test('a large file is sent every 2 s of unbroken typing', () => {
  const {edit, sent} = editing(LARGE);
  for (let key = 0; key < 60; key++) {
    edit({from: key, insert: 'a'});
    jest.advanceTimersByTime(100);
  }
  expect(sent('change')).toHaveLength(3);
});

test('the edits alone let the app rebuild a large file', () => {
  const change = fc
    .tuple(fc.nat(200), fc.nat(20), fc.constantFrom('', 'a', '\n', '🐦', '$&'))
    .map(([from, length, insert]) => ({from, to: from + length, insert}));
  const edits = fc.array(fc.array(change, {maxLength: 4}));
  fc.assert(
    fc.property(fc.constantFrom('\n', '\r\n'), edits, (lineEnd, specs) => {
      const stored = LARGE.replaceAll('\n', lineEnd);
      const {edit, sent, text} = editing(stored);
      specs.forEach(edit);
      const splices = sent('edit').flatMap(message => message.splices);
      expect(applySplices(stored, splices)).toBe(text());
    }),
    propertyRuns(),
  );
});
