export const PREVIEW_WIDTHS = {phone: 375, tablet: 768, desktop: 1280} as const;

/** How long scripts may run without a break. */
export const RUN_LIMIT_MS = 3000;
export const TYPING_RUN_LIMIT_MS = 250;

/**
 * Why the preview refreshes, from the least deliberate to the most:
 * a key, any other change, opening the Preview view, and Run or Reload.
 */
const REFRESH_CAUSES = ['typing', 'change', 'open', 'run'] as const;

export type RefreshCause = (typeof REFRESH_CAUSES)[number];

/** The cause of one refresh that stands for two. */
export const strongerCause = (a: RefreshCause, b: RefreshCause = a) =>
  REFRESH_CAUSES.indexOf(a) > REFRESH_CAUSES.indexOf(b) ? a : b;
