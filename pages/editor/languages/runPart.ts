import * as autocomplete from '@codemirror/autocomplete';
import * as language from '@codemirror/language';
import * as state from '@codemirror/state';
import * as view from '@codemirror/view';
import * as common from '@lezer/common';
import * as highlight from '@lezer/highlight';
import type {TextType} from '../../../src/domain/project/fileTypes';
import type {PAGE_PACKAGES} from './partList';
import type {packages as webPackages} from './web';

export type Languages = Partial<Record<TextType, state.Extension>>;

/** The page's own, and those of the parts that have run. */
export const packages: Record<(typeof PAGE_PACKAGES)[number], unknown> &
  Partial<typeof webPackages> = {
  '@codemirror/autocomplete': autocomplete,
  '@codemirror/language': language,
  '@codemirror/state': state,
  '@codemirror/view': view,
  '@lezer/common': common,
  '@lezer/highlight': highlight,
};

/** Evaluates a part's CommonJS bundle. */
export function runPart(source: string): Languages {
  const part = {exports: {languages: {}, packages: {}}};
  // eslint-disable-next-line no-new-func -- the source is the app's own bundle
  new Function('module', 'require', source)(
    part,
    (name: keyof typeof packages) => packages[name],
  );
  Object.assign(packages, part.exports.packages);
  return part.exports.languages;
}
