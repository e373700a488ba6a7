import {BOOTSTRAP_FILES} from '../../content/bootstrap';
import type {FileInfo} from '../../domain/project/files';
import type {Site, SiteChange, SiteFile} from '../../domain/site';
import {findDraft, type TextCause} from '../drafts';
import {repository} from '../repository';

/** What was last typed, saved or not. */
export const readLatest = async ({id}: FileInfo) =>
  findDraft(id)?.text ?? repository().files.read(id);

const freshStamp = ({id, updatedAt}: FileInfo) =>
  `${id}:${findDraft(id)?.revision ?? updatedAt}`;

/** A project's files, and the bundled Bootstrap, as its pages see them. */
export class ProjectSite implements Site {
  private byId = new Map<string, SiteFile & {file: FileInfo}>();
  private byPath = new Map<string, FileInfo>();
  private listing?: SiteFile[];
  private readonly listeners = new Set<(change: SiteChange) => void>();

  constructor(
    readonly id: string,
    files: FileInfo[],
  ) {
    this.setFiles(files);
  }

  files = () =>
    (this.listing ??= [
      ...Array.from(this.byId.values(), ({path, stamp}) => ({path, stamp})),
      ...[...BOOTSTRAP_FILES.keys()]
        .filter(path => !this.byPath.has(path))
        .map(path => ({path, stamp: path, bundled: true})),
    ]);

  read = async (path: string) => {
    const file = this.byPath.get(path);
    const content = file ? readLatest(file) : BOOTSTRAP_FILES.get(path)?.();
    if (content === undefined) {
      throw new Error(`The project has no file called ${path}.`);
    }
    return content;
  };

  subscribe = (listener: (change: SiteChange) => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  stampOf(fileId: string) {
    return this.byId.get(fileId)?.stamp;
  }

  setFiles(files: FileInfo[]) {
    this.byPath = new Map(files.map(file => [file.name, file]));
    this.byId = new Map(
      files.map(file => {
        const stamp = this.byId.get(file.id)?.stamp ?? freshStamp(file);
        return [file.id, {file, path: file.name, stamp}];
      }),
    );
    this.announce('other');
  }

  /** Does nothing for a draft that is not one of this project's. */
  noteText(fileId: string, cause: TextCause) {
    const entry = this.byId.get(fileId);
    if (entry) {
      entry.stamp = freshStamp(entry.file);
      this.listing = undefined;
      if (cause !== 'caughtUp') {
        this.announce(cause === 'typed' ? 'typing' : 'other');
      }
    }
  }

  private announce(change: SiteChange) {
    this.listing = undefined;
    this.listeners.forEach(listener => listener(change));
  }
}

/** The project's files as they are now, whether or not it is open. */
export const projectSite = async (projectId: string): Promise<Site> =>
  new ProjectSite(projectId, await repository().files.list(projectId));
