import {relativeAddress, resolveAddress} from '../references/addresses';
import type {Source} from '../references/Embedder';
import {referencesInHtml} from '../references/inHtml';
import {baseNameOf} from './fileNames';

const escaped = (text: string) =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/"/g, '&quot;');

function titleOf(path: string) {
  const words = baseNameOf(path)
    .replace(/\.\w+$/, '')
    .replace(/[-_]+/g, ' ');
  return escaped(words.charAt(0).toUpperCase() + words.slice(1));
}

function sheetAddresses(model: Source, path: string) {
  return referencesInHtml(model.text)
    .filter(({kind}) => kind === 'stylesheet')
    .map(({address}) => {
      const target = resolveAddress(model.path, address);
      return target.kind === 'file'
        ? relativeAddress(path, target.path)
        : address;
    });
}

/** The outline of a new page, with the style sheets of the site's `model` page. */
export function starterPage(path: string, model: Source) {
  const title = titleOf(path);
  const links = sheetAddresses(model, path).map(
    address => `  <link rel="stylesheet" href="${escaped(address)}">\n`,
  );
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
${links.join('')}</head>
<body>
  <h1>${title}</h1>
</body>
</html>
`;
}
