import * as autocomplete from '@codemirror/autocomplete';
import * as css from '@codemirror/lang-css';
import * as html from '@codemirror/lang-html';
import * as javascript from '@codemirror/lang-javascript';
import * as language from '@codemirror/language';
import * as state from '@codemirror/state';
import * as view from '@codemirror/view';
import * as common from '@lezer/common';
import * as highlight from '@lezer/highlight';
import * as lr from '@lezer/lr';
import type {SHARED_PACKAGES} from './partList';

type SharedPackage = (typeof SHARED_PACKAGES)[number];

const PACKAGES: Record<SharedPackage, unknown> = {
  '@codemirror/autocomplete': autocomplete,
  '@codemirror/lang-css': css,
  '@codemirror/lang-html': html,
  '@codemirror/lang-javascript': javascript,
  '@codemirror/language': language,
  '@codemirror/state': state,
  '@codemirror/view': view,
  '@lezer/common': common,
  '@lezer/highlight': highlight,
  '@lezer/lr': lr,
};

/** Evaluates a language's CommonJS bundle, and gives its default export. */
export function runPart(source: string): state.Extension {
  const part = {exports: {default: []}};
  // eslint-disable-next-line no-new-func -- the source is the app's own bundle
  new Function('module', 'require', source)(
    part,
    (name: SharedPackage) => PACKAGES[name],
  );
  return part.exports.default;
}
