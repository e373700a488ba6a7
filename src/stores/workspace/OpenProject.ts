import {createStore, type StoreApi} from 'zustand';
import type {TreeChanges} from '../../domain/data/repository';
import {timestamp} from '../../domain/ids';
import type {FileInfo, VersionReason} from '../../domain/project/files';
import {changedTree, type ProjectTree} from '../../domain/project/projectTree';
import {newSnapshot} from '../../domain/versions/snapshots';
import {
  discardDraft,
  findDraft,
  flushEditors,
  holdDraft,
  onDraftKey,
  onDraftText,
  rewriteDrafts,
  type Draft,
  type DraftHold,
} from '../drafts';
import {noteProjectChanged} from '../projects';
import {repository} from '../repository';
import {fileHome, storingTogether} from './fileHome';
import {ProjectSite} from './projectSite';

type Edit = (text: string, file: FileInfo) => string | Promise<string>;

const releaseAll = (holds: Iterable<Promise<DraftHold>>) =>
  Promise.allSettled(Array.from(holds, async hold => (await hold).release()));

/** A project in use: its tree, its drafts and its site, kept in step with storage. */
export class OpenProject {
  /** Typing never changes it, so a file's size here is from before any edits. */
  readonly tree: StoreApi<ProjectTree>;
  readonly site: ProjectSite;

  private readonly holds = new Map<string, Promise<DraftHold>>();
  private readonly subscriptions: (() => void)[];

  constructor(
    readonly id: string,
    tree: ProjectTree,
  ) {
    this.tree = createStore(() => tree);
    this.site = new ProjectSite(id, tree.files);
    this.subscriptions = [
      onDraftText((fileId, cause) => this.site.noteText(fileId, cause)),
      onDraftKey(fileId => this.site.noteText(fileId, 'typed')),
    ];
  }

  file(id: string | null) {
    return this.tree.getState().files.find(file => file.id === id);
  }

  /** Read on first use and held until the project closes, as its undo history is. */
  async draftOf(file: FileInfo): Promise<Draft> {
    const hold = this.holds.get(file.id) ?? holdDraft(file.id, fileHome(file));
    this.holds.set(file.id, hold);
    try {
      return (await hold).draft;
    } catch (error) {
      this.holds.delete(file.id);
      throw error;
    }
  }

  async change(changes: TreeChanges) {
    const at = timestamp();
    await repository().files.change(this.id, changes, at);
    for (const id of changes.remove ?? []) {
      this.holds.delete(id);
      discardDraft(id);
    }
    const tree = changedTree(this.tree.getState(), changes);
    this.tree.setState(tree);
    this.site.setFiles(tree.files);
    noteProjectChanged(this.id, at);
  }

  async snapshot(file: FileInfo, reason: VersionReason, content: string) {
    // A waiting save may bring a snapshot of older text, which belongs before this one.
    await findDraft(file.id)?.save();
    await repository().versions.add({...newSnapshot(file.id, reason), content});
  }

  /** Edits a file from outside the editor, as one undo step there. */
  rewrite(file: FileInfo, edit: Edit) {
    return this.rewriteAll([file], edit);
  }

  /** The files change together, so the editor and the screen hear of them once. */
  async rewriteAll(files: FileInfo[], edit: Edit) {
    const store = storingTogether();
    // With holds of their own, since the project may close before this is done.
    const holds = files.map(file => holdDraft(file.id, fileHome(file, store)));
    try {
      const drafts = (await Promise.all(holds)).map(({draft}) => draft);
      await rewriteDrafts(drafts, (text, index) =>
        edit(text, files[index] as FileInfo),
      );
    } finally {
      await releaseAll(holds);
    }
  }

  /** Keeps the present text as a version first, and changes nothing if it cannot. */
  replaceText(file: FileInfo, text: string) {
    return this.rewrite(file, async replaced => {
      await this.snapshot(file, 'restore', replaced);
      return text;
    });
  }

  async close() {
    this.subscriptions.forEach(end => end());
    await flushEditors();
    await releaseAll(this.holds.values());
  }
}
