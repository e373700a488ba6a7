import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {build, type BuildOptions, type Plugin} from 'esbuild';
import {fromRoot, writeDataModule} from '../output';

/** `import code from './x?source'` gives x's own bundle as a string. */
const sourceImports: Plugin = {
  name: 'source-imports',
  setup(plugin) {
    plugin.onResolve({filter: /\?source$/}, ({path, resolveDir}) => ({
      path: join(resolveDir, path.replace('?source', '')),
      namespace: 'source',
    }));
    plugin.onLoad({filter: /./, namespace: 'source'}, async ({path}) => ({
      contents: (await bundle(path)).script,
      loader: 'text',
    }));
  },
};

// esbuild's own wrapper is an arrow function, which V8 parses twice.
const WRAPPED: BuildOptions = {
  format: 'esm',
  banner: {js: '(function(){"use strict";'},
  footer: {js: '})();'},
};

/** esbuild leaves patterns unescaped, and one wide character doubles a string's memory. */
const inAscii = (script: string) =>
  script.replace(
    /[\x80-\uffff]/g,
    wide => `\\u${wide.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

export async function bundle(entry: string, options?: BuildOptions) {
  const {outputFiles} = await build({
    entryPoints: [entry],
    outdir: 'out',
    bundle: true,
    minify: true,
    target: ['chrome100', 'safari16.4'],
    legalComments: 'none',
    loader: {'.woff2': 'dataurl'},
    plugins: [sourceImports],
    ...(!options?.format && WRAPPED),
    ...options,
    write: false,
  });
  const output = (ending: string) =>
    outputFiles.find(file => file.path.endsWith(ending))?.text ?? '';
  return {script: inAscii(output('.js')), style: output('.css')};
}

async function buildPage(page: string) {
  const {script, style} = await bundle(fromRoot('pages', page, 'main.ts'));
  // Inside a script element, "<!--" stops the closing tag from counting.
  const inlineScript = script.replaceAll('<!--', '\\x3C!--');
  const html =
    '<meta charset="utf-8">' +
    '<meta name="viewport" content="width=device-width,initial-scale=1,maximum-scale=1">' +
    `<title>Tagwren</title><style>${style}</style>` +
    `<body><script>${inlineScript}</script>`;
  writeDataModule(`pages/${page}`, 'string', html);
}

/** A part is a script that a page asks the app for when it first needs it. */
async function buildPart(page: string, file: string) {
  const {script} = await bundle(fromRoot('pages', page, file));
  const part = file.replace('.part.ts', '');
  writeDataModule(`pages/${page}-${part}`, 'string', script);
}

export async function generate() {
  for (const page of readdirSync(fromRoot('pages'))) {
    await Promise.all(
      readdirSync(fromRoot('pages', page)).map(file =>
        file === 'main.ts'
          ? buildPage(page)
          : file.endsWith('.part.ts') && buildPart(page, file),
      ),
    );
  }
}
