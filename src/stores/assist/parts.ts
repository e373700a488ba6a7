export const ASSIST_PARTS = {
  checks: () => import('../../assets/generated/pages/editor-checks'),
  emmet: () => import('../../assets/generated/pages/editor-emmet'),
  suggestions: () => import('../../assets/generated/pages/editor-suggestions'),
  format: () => import('../../assets/generated/pages/editor-format'),
  'format-babel': () =>
    import('../../assets/generated/pages/editor-format-babel'),
  'format-estree': () =>
    import('../../assets/generated/pages/editor-format-estree'),
  'format-html': () =>
    import('../../assets/generated/pages/editor-format-html'),
  'format-markdown': () =>
    import('../../assets/generated/pages/editor-format-markdown'),
  'format-postcss': () =>
    import('../../assets/generated/pages/editor-format-postcss'),
};
