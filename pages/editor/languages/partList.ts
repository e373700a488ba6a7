/** What every language's part gets from the page. */
export const PAGE_PACKAGES = [
  '@codemirror/autocomplete',
  '@codemirror/language',
  '@codemirror/state',
  '@codemirror/view',
  '@lezer/common',
  '@lezer/highlight',
] as const;

/** What the other parts get from `web`. */
export const WEB_PACKAGES = [
  '@codemirror/lang-css',
  '@codemirror/lang-html',
  '@codemirror/lang-javascript',
  '@lezer/lr',
] as const;

/** The parts that build on `web`. Each is a module in this folder. */
export const FURTHER_LANGUAGES = ['php', 'md'] as const;
