import {Buffer} from 'node:buffer';
import {assemble} from '../../pages/preview/assembly/assemble';
import {Memo} from '../../src/domain/preview/Memo';
import {checkText} from '../../src/domain/checks';
import {withLinkTo} from '../../src/domain/languages/pageTags';
import {findStyleNames} from '../../src/domain/languages/styleNames';
import {withMovedAddresses} from '../../src/domain/references/fileMentions';
import {startSlices} from '../../src/domain/slices';
import {planSinglePage} from '../../src/domain/transfer/singlePage/planSinglePage';
import {decodeText, UnreadableText} from '../../src/domain/transfer/text';
import {isBlank} from '../../src/domain/tree/input';
import {findHtmlError, readTree} from '../../src/domain/tree/readTree';

const SITE = {
  'a.html': '<link rel="stylesheet" href="a.css"><script src="a.js"></script>',
  'a.css': '',
  'a.js': '',
  'a.png': 'AAAA',
};
const paths = Object.keys(SITE);
const MOVED = new Map(paths.map(path => [path, `new/b${path}`]));

const reading = (type, text) => async path =>
  path === `a.${type}` ? text : SITE[path];

function checks(type, text) {
  checkText(type, text, {path: `a.${type}`, paths});
}

function preview(type, text) {
  const files = {
    paths: () => paths,
    has: path => paths.includes(path),
    read: reading(type, text),
    isBundled: () => false,
  };
  return assemble('a.html', files, new Memo());
}

function singlePage(type, text) {
  const files = () => paths.map(path => ({path}));
  const site = {files, read: reading(type, text)};
  return planSinglePage(site, 'a.html', startSlices());
}

function links(type, text) {
  withMovedAddresses({name: `a.${type}`, type}, text, MOVED);
  withMovedAddresses({name: 'a.md', type: 'md'}, text, MOVED);
  withLinkTo(type === 'html' ? text : '', 'a.js', {type, text});
}

async function tree(type, text) {
  if (!isBlank(text)) {
    await readTree(text, type, startSlices());
    await findHtmlError(text, startSlices());
  }
}

async function importing(type, text) {
  try {
    await decodeText(`a.${type}`, Buffer.from(text), startSlices());
  } catch (error) {
    if (!(error instanceof UnreadableText)) {
      throw error;
    }
  }
}

const OF_SITES = [checks, preview, singlePage, links, importing];

/** All that reads a user's text of each type. None may throw, whatever the text. */
export const READERS = {
  html: [...OF_SITES, findStyleNames, tree],
  css: [...OF_SITES, findStyleNames],
  js: OF_SITES,
  json: [checks, tree],
};
