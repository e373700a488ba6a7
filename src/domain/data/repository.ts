import type {LearningRecord, PracticeDraft} from '../learning/record';
import type {DocumentInfo, MarkdownDoc} from '../markdown/documents';
import type {
  FileInfo,
  FileVersion,
  ProjectFile,
  VersionInfo,
} from '../project/files';
import type {Project} from '../project/projects';
import type {Settings} from '../settings';

export interface FileSave extends Pick<
  ProjectFile,
  'id' | 'content' | 'size' | 'cursorLine' | 'updatedAt'
> {
  /** First keeps the text that this save replaces, as `versions.add` would. */
  snapshot?: VersionInfo;
}

export interface TreeChanges {
  add?: ProjectFile[];
  /** The history of added files, for undoing a deletion. */
  addVersions?: FileVersion[];
  rename?: Pick<FileInfo, 'id' | 'name' | 'type'>[];
  remove?: string[];
  addFolders?: string[];
  removeFolders?: string[];
}

/** Each part is added to what is stored, replacing rows with the same key. */
export interface LearningChanges extends Partial<LearningRecord> {
  drafts?: PracticeDraft[];
}

/**
 * Takes in more than one transaction can hold. Nothing shows until `reveal`,
 * and what an interrupted stage left is cleared when the database next opens.
 */
export interface Stage {
  addProject(project: Project, folders: string[]): Promise<void>;
  addFiles(files: ProjectFile[]): Promise<void>;
  addVersions(versions: FileVersion[]): Promise<void>;
  addDocument(document: MarkdownDoc): Promise<void>;
  reveal(also?: {learning?: LearningChanges}): Promise<void>;
  discard(): Promise<void>;
}

/** All stored data. Each call that writes happens whole or not at all. */
export interface Repository {
  projects: {
    /** Newest first, by `updatedAt`. */
    list(): Promise<Project[]>;
    add(project: Project, files: ProjectFile[]): Promise<void>;
    rename(id: string, name: string, at: string): Promise<void>;
    /** Copies files and folders, not versions. */
    duplicate(sourceId: string, copy: Project): Promise<void>;
    remove(id: string): Promise<void>;
  };
  files: {
    /** In the order they were added. */
    list(projectId: string): Promise<FileInfo[]>;
    /** Folders made on purpose; others exist through their files' paths. */
    listFolders(projectId: string): Promise<string[]>;
    /** Rejects if there is no such file. */
    read(id: string): Promise<string>;
    /** Also moves the project's `updatedAt`. Stores all of them or none. */
    save(...saves: FileSave[]): Promise<void>;
    saveCursor(id: string, cursorLine: number): Promise<void>;
    change(projectId: string, changes: TreeChanges, at: string): Promise<void>;
  };
  versions: {
    /** Newest first. */
    list(fileId: string): Promise<VersionInfo[]>;
    read(id: string): Promise<string>;
    /** Keeps the newest 30. Skips an autosave identical to the newest. */
    add(version: FileVersion): Promise<void>;
  };
  documents: {
    /** Newest first. */
    list(): Promise<DocumentInfo[]>;
    read(id: string): Promise<string>;
    add(document: MarkdownDoc): Promise<void>;
    rename(id: string, title: string, at: string): Promise<void>;
    save(id: string, content: string, at: string): Promise<void>;
    remove(id: string): Promise<void>;
  };
  learning: {
    load(): Promise<LearningRecord>;
    listDraftKeys(): Promise<string[]>;
    readDraft(key: string): Promise<string | null>;
    save(changes: LearningChanges): Promise<void>;
    reset(): Promise<void>;
  };
  settings: {
    load(): Promise<Settings>;
    save(settings: Settings): Promise<void>;
  };
  /** What the preview remembers of a site whose code hung or was stopped. */
  previewMarks: {
    read(siteId: string): Promise<string | null>;
    write(siteId: string, mark: string | null): Promise<void>;
  };
  stage(): Stage;
}
