import {ENTRY_PAGE, type FileInfo} from './files';
import {CODE_TYPES, isTextType, type TextType} from './fileTypes';

/** Up to this many, every code file has a tab; past it, only the opened ones. */
const MOST_FIXED_TABS = 8;

export type TextFile = FileInfo & {type: TextType};

export interface FileTab {
  file: TextFile;
  closable: boolean;
}

export const isTextFile = (file: FileInfo): file is TextFile =>
  isTextType(file.type);

const isCode = (file: FileInfo) => CODE_TYPES.some(type => type === file.type);
const isEntry = (file: FileInfo) => file.name === ENTRY_PAGE;

export function tabsOf(files: FileInfo[], openedIds: string[]): FileTab[] {
  const texts = files.filter(isTextFile);
  const code = texts.filter(isCode);
  const fixed =
    code.length > MOST_FIXED_TABS
      ? []
      : [...code.filter(isEntry), ...code.filter(file => !isEntry(file))];
  const opened = openedIds
    .flatMap(id => texts.find(file => file.id === id) ?? [])
    .filter(file => !fixed.includes(file));
  const closable = fixed.length + opened.length > 1;
  return [
    ...fixed.map(file => ({file, closable: false})),
    ...opened.map(file => ({file, closable})),
  ];
}

/** The file that a project opens on. */
export function openingFile(files: FileInfo[]): TextFile | undefined {
  const texts = files.filter(isTextFile);
  return (
    texts.find(isEntry) ??
    texts.find(({type}) => type === 'html') ??
    texts.find(isCode) ??
    texts[0]
  );
}
