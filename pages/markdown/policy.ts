/** Stands behind the sanitizer: no script, frame, form or http load. */
export const contentPolicy = (mediaSources: string) =>
  [
    "default-src 'none'",
    `img-src ${mediaSources}`,
    `media-src ${mediaSources}`,
    "style-src 'unsafe-inline'",
    'font-src data:',
    "form-action 'none'",
    "base-uri 'none'",
  ].join('; ');
