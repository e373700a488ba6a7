export const MB = 1024 * 1024;

export const LIMITS = {
  editableBytes: MB,
  importedFileBytes: 10 * MB,
  projectFiles: 2000,
  projectBytes: 50 * MB,
  treeBytes: 2 * MB,
  treeDepth: 1000,
  consoleEntries: 1000,
  consoleEntryLength: 10_000,
  versionsPerFile: 30,
  nameLength: 60,
} as const;

const ASCII_RUNS = /[\0-\x7f]+/g;

/** The text's size in UTF-8, without making the bytes. */
export function byteLength(text: string): number {
  const wide = text.replace(ASCII_RUNS, '');
  let bytes = text.length;
  for (let at = 0; at < wide.length; at++) {
    const unit = wide.charCodeAt(at);
    const isHalfOfPair = unit >= 0xd800 && unit <= 0xdfff;
    bytes += unit < 0x800 || isHalfOfPair ? 1 : 2;
  }
  return bytes;
}

/** In UTF-8. A text that is plainly too long or too short is not counted. */
export const isLargerThan = (text: string, bytes: number) =>
  text.length > bytes || (text.length * 3 > bytes && byteLength(text) > bytes);
