import type {Palette} from '../appearance';
import {baseNameOf, withoutExtension} from './fileNames';
import type {FileInfo} from './files';
import {isTextType, type FileType} from './fileTypes';

type Asset = Pick<FileInfo, 'name' | 'type'>;

/** Something to look at or listen to. An SVG is one, and is also text. */
export const isAsset = ({type}: Asset) => type === 'svg' || !isTextType(type);

const isPicture = ({type}: Asset) => type === 'svg' || type === 'image';

/** The file's name as words, with nothing that code would need escaped. */
const wordsOf = ({name}: Asset) =>
  withoutExtension(baseNameOf(name))
    .replace(/[^a-z\d\u00c0-\uffff]+/gi, ' ')
    .trim();

const fontFace = (asset: Asset, address: string) =>
  `@font-face {\n  font-family: "${wordsOf(asset)}";\n  src: url("${address}");\n}`;

function htmlFor(asset: Asset, address: string) {
  if (isPicture(asset)) {
    return `<img src="${address}" alt="${wordsOf(asset)}">`;
  }
  return asset.type === 'font'
    ? `<style>\n${fontFace(asset, address)}\n</style>`
    : `<${asset.type} src="${address}" controls></${asset.type}>`;
}

/** Code that uses the asset, or null if that language has no way to. */
export function codeFor(
  asset: Asset,
  address: string,
  language: FileType,
): string | null {
  if (language === 'html' || language === 'php') {
    return htmlFor(asset, address);
  }
  if (language === 'css' && asset.type === 'font') {
    return fontFace(asset, address);
  }
  if (language === 'css' && isPicture(asset)) {
    return `url("${address}")`;
  }
  return language === 'md' && isPicture(asset)
    ? `![${wordsOf(asset)}](${address})`
    : null;
}

function viewerBody(asset: Asset, address: string) {
  if (isPicture(asset)) {
    return `<img src="${address}" alt="" onerror="fail()"
      onload="note.textContent = this.naturalWidth + ' × ' + this.naturalHeight + ' pixels'">`;
  }
  return asset.type === 'font'
    ? `<style>@font-face {font-family: Shown; src: url("${address}")}</style>
      <div>Aa Bb Cc 0123456789<br>Wrens quickly jab and vex my fuzzy pig, though.</div>
      <script>document.fonts.load('1em Shown').catch(fail)</script>`
    : `<${asset.type} src="${address}" controls playsinline onerror="fail()"></${asset.type}>`;
}

/** A page that shows one asset, for the preview to render. */
export const viewerPage = (asset: Asset, address: string, colors: Palette) =>
  `<!doctype html><html lang="en"><title>File</title>
  <style>
    body {
      height: 100vh; margin: 0; padding: 12px; box-sizing: border-box;
      display: flex; flex-direction: column; gap: 8px;
      align-items: center; justify-content: center; text-align: center;
      background: ${colors.page}; color: ${colors.ink};
    }
    img, video {max-width: 100%; max-height: calc(100% - 24px)}
    img {background: repeating-conic-gradient(gainsboro 0 25%, white 0 50%) 0 0 / 16px 16px}
    div {font: 26px/1.4 Shown}
    p {margin: 0; font: 12px system-ui; color: ${colors.inkSoft}}
  </style>
  <script>
    function fail() {
      note.textContent = 'This file is damaged, or this device cannot show it.';
      document.body.replaceChildren(note);
    }
  </script>
  <body><p id="note" style="order: 1"></p>${viewerBody(asset, address)}`;
