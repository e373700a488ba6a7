/** A pattern's source that matches exactly this text. */
export const escapeForPattern = (text: string) =>
  text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
