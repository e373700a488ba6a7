import type {FileType} from '../../../../src/domain/project/fileTypes';
import type {FormatPlugin} from '../../../../src/protocol/assist';

/** Prettier is large, so a language loads only the plugins that it needs. */
export const FORMATTERS = {
  html: {parser: 'html', plugins: ['html', 'postcss', 'babel', 'estree']},
  css: {parser: 'css', plugins: ['postcss']},
  js: {parser: 'babel', plugins: ['babel', 'estree']},
  json: {parser: 'json', plugins: ['babel', 'estree']},
  md: {parser: 'markdown', plugins: ['markdown']},
} satisfies Record<string, {parser: string; plugins: FormatPlugin[]}>;

export type FormatType = keyof typeof FORMATTERS;

export const isFormatType = (type: FileType): type is FormatType =>
  type in FORMATTERS;
