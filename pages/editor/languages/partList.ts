/** The languages that load on first use. Each is a module in this folder. */
export const LANGUAGE_PARTS = ['php', 'md'] as const;

/** What those modules get from the page. */
export const SHARED_PACKAGES = [
  '@codemirror/autocomplete',
  '@codemirror/lang-css',
  '@codemirror/lang-html',
  '@codemirror/lang-javascript',
  '@codemirror/language',
  '@codemirror/state',
  '@codemirror/view',
  '@lezer/common',
  '@lezer/highlight',
  '@lezer/lr',
] as const;
