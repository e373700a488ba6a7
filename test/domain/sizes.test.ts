import {Buffer} from 'node:buffer';
import fc from 'fast-check';
import {contentSize} from '../../src/domain/project/files';
import {countOf, describeSize} from '../../src/domain/text/wording';
import {propertyRuns} from '../support/property';

test('a text file’s size is its length in UTF-8', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), fc.string(), (wide, ascii) => {
      const text = ascii + wide;
      expect(contentSize('html', text)).toBe(Buffer.byteLength(text));
    }),
    propertyRuns(),
  );
});

test('a binary file’s size is that of its bytes, not its base64', () => {
  fc.assert(
    fc.property(fc.uint8Array(), bytes => {
      expect(contentSize('image', Buffer.from(bytes).toString('base64'))).toBe(
        bytes.length,
      );
    }),
    propertyRuns(),
  );
});

test('sizes and counts read as people say them', () => {
  expect([1, 900, 2048, 1_048_576, 3_300_000].map(describeSize)).toEqual([
    '1 byte',
    '900 bytes',
    '2 KB',
    '1 MB',
    '3.1 MB',
  ]);
  expect(countOf(2000, 'file')).toBe('2,000 files');
});
