const loader = (part: 'style' | 'script' | 'licence') => async () =>
  (await import('../assets/generated/bootstrap')).default[part];

export const BOOTSTRAP_LICENCE = 'bootstrap/LICENSE.txt';

/** Any project can link these paths; its own file of the same name wins. */
export const BOOTSTRAP_FILES = new Map([
  ['bootstrap/bootstrap.min.css', loader('style')],
  ['bootstrap/bootstrap.bundle.min.js', loader('script')],
  [BOOTSTRAP_LICENCE, loader('licence')],
]);
