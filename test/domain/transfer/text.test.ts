import {Buffer} from 'node:buffer';
import {startSlices} from '../../../src/domain/slices';
import {PIECE_BYTES} from '../../../src/domain/transfer/bytes';
import {outgoingName} from '../../../src/domain/transfer/outgoingName';
import {decodeText, encodeText} from '../../../src/domain/transfer/text';
import {decodeLegacyName} from '../../../src/domain/transfer/zip/names';

const decode = (name, bytes) =>
  decodeText(name, new Uint8Array(bytes), startSlices());
const latin = text => Buffer.from(text, 'latin1');
const utf16 = text => Buffer.from(text, 'utf16le');
const PAGE = '<meta charset="UTF-8">\n<p>Café 😀</p>\n';

test.each([
  ['plain UTF-8', Buffer.from(PAGE)],
  ['a byte order mark', Buffer.from(`\ufeff${PAGE}`)],
  ['two byte order marks', Buffer.from(`\ufeff\ufeff${PAGE}`)],
  ['UTF-16, little end first', utf16(`\ufeff${PAGE}`)],
  ['UTF-16, big end first', utf16(`\ufeff${PAGE}`).swap16()],
  ['Windows line ends', Buffer.from(PAGE.replace(/\n/g, '\r\n'))],
  ['old Mac line ends', Buffer.from(PAGE.replace(/\n/g, '\r'))],
])('a file saved with %s reads as a clean one', async (_, bytes) => {
  expect(await decode('PAGE.HTM', bytes)).toBe(PAGE);
  expect(await decode('notes.md', bytes)).toBe(PAGE);
});

test.each([
  ['a.html', '<meta charset=windows-1252>\x80 \xe9', '<meta charset=utf-8>€ é'],
  [
    'a.HTML',
    '<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=Shift_JIS">\x93\xfa',
    '<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=utf-8">日',
  ],
  ['a.css', '@charset "ISO-8859-1"; /* \xe9 */', '@charset "utf-8"; /* é */'],
  [
    'a.svg',
    '<?xml version="1.0" encoding="iso-8859-1"?><svg>\xe9</svg>',
    '<?xml version="1.0" encoding="utf-8"?><svg>é</svg>',
  ],
  [
    'b.svg',
    '<?xml version="1.0" encoding="utf-16"?><svg>\xc3\xa9</svg>',
    '<?xml version="1.0" encoding="utf-8"?><svg>é</svg>',
  ],
])(
  '%s is read as a browser would, and then declares UTF-8',
  async (name, saved, text) => {
    expect(await decode(name, latin(saved))).toBe(text);
  },
);

test('a <meta> outside an HTML file is only text', async () => {
  const script = 'const head = `<meta charset="windows-1252">é`;';
  expect(await decode('a.js', Buffer.from(script))).toBe(script);
});

test('a character or line end that straddles two pieces stays whole', async () => {
  const filler = 'a'.repeat(PIECE_BYTES - 1);
  expect(await decode('a.txt', Buffer.from(`${filler}😀`))).toBe(`${filler}😀`);
  expect(await decode('a.txt', Buffer.from(`${filler}\r\n`))).toBe(
    `${filler}\n`,
  );
});

test.each([
  ['an undeclared legacy encoding', latin('caf\xe9 au lait')],
  ['UTF-16 with no mark', utf16('<p>Hi</p>')],
  ['a last character cut short', Buffer.from('é').subarray(0, 1)],
])('%s is refused, with the encoding as the cause', async (_, bytes) => {
  await expect(decode('a.html', bytes)).rejects.toThrow(
    'Its text encoding is not valid UTF-8. Save it as UTF-8 and try again.',
  );
});

test('an export gains a byte order mark only where a browser needs one', () => {
  const written = (name, text) =>
    Buffer.from(encodeText(name, text)).toString();
  expect(written('a.html', '<p>é</p>')).toBe('\ufeff<p>é</p>');
  expect(written('a.html', PAGE)).toBe(PAGE);
  expect(written('a.html', '<p>e</p>')).toBe('<p>e</p>');
  expect(written('a.json', '"é"')).toBe('"é"');
});

test.each([
  ['en-GB', 'caf\x82', 'café'],
  ['pt-BR', 'p\xc6o', 'pão'],
  ['ru-RU', '\xe4\xae\xe2\xae', 'фото'],
  ['ja-JP', '\x95\x5c', '表'],
  ['zh-CN', '\xcd\xbc', '图'],
])(
  'a zipped name from Windows in %s is read by its code page',
  (locale, raw, name) => {
    expect(decodeLegacyName(new Uint8Array(latin(raw)), locale)).toBe(name);
  },
);

test.each([
  ['Scratch: table.zip', 'Scratch table.zip'],
  ['../a/b.md', 'a b.md'],
  ['???.html', 'Untitled.html'],
  ['con.md', 'con_.md'],
  ['Café #1.zip', 'Café #1.zip'],
])('%s is shared as %s', (wanted, name) => {
  expect(outgoingName(wanted)).toBe(name);
});
