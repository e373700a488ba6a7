/**
 * Frames inside a page can reach the same message channel as the page itself,
 * so both ends accept only messages that start with the page's own token.
 */
export const seal = (token: string, message: unknown) =>
  token + JSON.stringify(message);

/** Undefined for anything that was not sealed with this token. */
export function unseal(token: string, data: unknown): unknown {
  return typeof data === 'string' && data.startsWith(token)
    ? JSON.parse(data.slice(token.length))
    : undefined;
}

export const pageWithToken = (html: string, token: string) =>
  `<!doctype html><html lang="en" data-token="${token}">${html}`;
