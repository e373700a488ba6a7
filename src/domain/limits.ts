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

const NON_ASCII = /[^\0-\x7f]/;

/** The text's size in UTF-8, without making the bytes. */
export function byteLength(text: string): number {
  let bytes = text.length;
  const first = text.search(NON_ASCII);
  for (let at = first; first >= 0 && at < text.length; at++) {
    const unit = text.charCodeAt(at);
    if (unit >= 0x80) {
      const isHalfOfPair = unit >= 0xd800 && unit <= 0xdfff;
      bytes += unit < 0x800 || isHalfOfPair ? 1 : 2;
    }
  }
  return bytes;
}
