export const CODE_TYPES = ['html', 'css', 'js', 'json', 'php', 'md'] as const;
export const TEXT_TYPES = [...CODE_TYPES, 'svg', 'text'] as const;
export const BINARY_TYPES = ['image', 'font', 'audio', 'video'] as const;

export type TextType = (typeof TEXT_TYPES)[number];
export type FileType = TextType | (typeof BINARY_TYPES)[number];

export const TYPE_TITLES: Record<FileType, string> = {
  html: 'HTML',
  css: 'CSS',
  js: 'JS',
  json: 'JSON',
  php: 'PHP',
  md: 'Markdown',
  svg: 'SVG',
  text: 'Text',
  image: 'Picture',
  font: 'Font',
  audio: 'Audio',
  video: 'Video',
};

const KINDS = new Map<string, [type: FileType, mediaType: string]>([
  ['html', ['html', 'text/html']],
  ['htm', ['html', 'text/html']],
  ['css', ['css', 'text/css']],
  ['js', ['js', 'text/javascript']],
  ['mjs', ['js', 'text/javascript']],
  ['json', ['json', 'application/json']],
  ['php', ['php', 'text/plain']],
  ['md', ['md', 'text/markdown']],
  ['svg', ['svg', 'image/svg+xml']],
  ['txt', ['text', 'text/plain']],
  ['csv', ['text', 'text/csv']],
  ['xml', ['text', 'application/xml']],
  ['vtt', ['text', 'text/vtt']],
  ['png', ['image', 'image/png']],
  ['jpg', ['image', 'image/jpeg']],
  ['jpeg', ['image', 'image/jpeg']],
  ['gif', ['image', 'image/gif']],
  ['webp', ['image', 'image/webp']],
  ['avif', ['image', 'image/avif']],
  ['ico', ['image', 'image/x-icon']],
  ['woff', ['font', 'font/woff']],
  ['woff2', ['font', 'font/woff2']],
  ['ttf', ['font', 'font/ttf']],
  ['otf', ['font', 'font/otf']],
  ['mp3', ['audio', 'audio/mpeg']],
  ['wav', ['audio', 'audio/wav']],
  ['ogg', ['audio', 'audio/ogg']],
  ['m4a', ['audio', 'audio/mp4']],
  ['mp4', ['video', 'video/mp4']],
  ['webm', ['video', 'video/webm']],
  ['mov', ['video', 'video/quicktime']],
]);

/** In lower case, without the dot; empty if there is none. */
export const extensionOf = (path: string) =>
  /\.([^./]+)$/.exec(path)?.[1]?.toLowerCase() ?? '';

/** Undefined for an extension that a project cannot hold. */
export const fileTypeOf = (path: string) => KINDS.get(extensionOf(path))?.[0];

export const mediaTypeOf = (path: string) =>
  KINDS.get(extensionOf(path))?.[1] ?? 'application/octet-stream';

export const isTextType = (type: FileType): type is TextType =>
  TEXT_TYPES.some(textType => textType === type);

/** A file of an unknown type counts as text. */
export const isBinaryFile = (name: string) =>
  !isTextType(fileTypeOf(name) ?? 'text');
