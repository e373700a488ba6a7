import {newId, timestamp} from '../ids';
import {byteLength} from '../limits';
import {fileTypeOf, isTextType, type FileType} from './fileTypes';

export const ENTRY_PAGE = 'index.html';

export interface FileInfo {
  id: string;
  projectId: string;
  /** The path from the project's root, such as `css/site.css`. */
  name: string;
  type: FileType;
  /** In bytes, as the file would be on disk. */
  size: number;
  cursorLine: number;
  updatedAt: string;
}

export interface NamedContent {
  name: string;
  /** The text, or base64 for a binary type. */
  content: string;
}

export type ProjectFile = FileInfo & NamedContent;

export type VersionReason = 'autosave' | 'restore' | 'format';

export interface VersionInfo {
  id: string;
  fileId: string;
  createdAt: string;
  reason: VersionReason;
}

export interface FileVersion extends VersionInfo {
  content: string;
}

export function contentSize(type: FileType, content: string): number {
  if (isTextType(type)) {
    return byteLength(content);
  }
  const padding = content.slice(-2).split('=').length - 1;
  return (content.length / 4) * 3 - padding;
}

export function newFile(
  projectId: string,
  {name, content}: NamedContent,
): ProjectFile {
  const type = fileTypeOf(name);
  if (!type) {
    throw new Error(`A project cannot hold a file like ${name}.`);
  }
  return {
    id: newId(),
    projectId,
    name,
    type,
    content,
    size: contentSize(type, content),
    cursorLine: 1,
    updatedAt: timestamp(),
  };
}
