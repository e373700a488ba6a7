import fc from 'fast-check';
import {Buffer} from 'node:buffer';

const word = fc
  .string({
    unit: fc.constantFrom(...'abz09-_ #%&éñßя文😀'),
    minLength: 1,
    maxLength: 6,
  })
  .map(text => text.trim() || 'a');

const folder = fc.constantFrom('', '', 'img/', 'img/été/', '文書/', 'a b/');

const named = (extensions, content) =>
  fc.record({
    name: fc
      .tuple(folder, word, fc.constantFrom(...extensions))
      .map(([path, stem, extension]) => `${path}${stem}.${extension}`),
    content,
  });

/** As the editor holds text: `\n` line ends, and no byte order mark or NUL. */
export const anyText = fc
  .array(fc.string({unit: 'binary', maxLength: 20}), {maxLength: 4})
  .map(lines => lines.join('\n').replace(/[\r\0\ufeff]/g, ''));

const anyBase64 = fc
  .uint8Array({maxLength: 300})
  .map(bytes => Buffer.from(bytes).toString('base64'));

export const anyName = word;

export const anyFiles = fc.uniqueArray(
  fc.oneof(
    named(['html', 'HTM', 'css', 'js', 'json', 'md', 'php', 'svg'], anyText),
    named(['png', 'JPG', 'woff2', 'mp3'], anyBase64),
  ),
  {minLength: 1, maxLength: 8, selector: ({name}) => name.toLowerCase()},
);
