const loader = (part: 'style' | 'script' | 'licence') => async () =>
  (await import('../assets/generated/bootstrap')).default[part];

/** Any project can link these paths; its own file of the same name wins. */
export const BOOTSTRAP_FILES = new Map([
  ['bootstrap/bootstrap.min.css', loader('style')],
  ['bootstrap/bootstrap.bundle.min.js', loader('script')],
  ['bootstrap/LICENSE.txt', loader('licence')],
]);
