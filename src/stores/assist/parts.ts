export const ASSIST_PARTS = {
  checks: () => import('../../assets/generated/pages/editor-checks'),
  emmet: () => import('../../assets/generated/pages/editor-emmet'),
  suggestions: () => import('../../assets/generated/pages/editor-suggestions'),
  format: () => import('../../assets/generated/pages/editor-format'),
};
