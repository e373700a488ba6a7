import {createStore} from 'zustand';
import {foldersAbove} from '../../domain/project/fileNames';
import type {FileInfo} from '../../domain/project/files';
import {
  isTextFile,
  openingFile,
  tabsOf,
  type TextFile,
} from '../../domain/project/fileTabs';
import {fileNamed, type ProjectTree} from '../../domain/project/projectTree';
import {describeError} from '../../domain/text/wording';
import type {Place} from '../../protocol/editor';
import type {Draft} from '../drafts';
import type {EditorSession} from '../editor';
import type {PanesShown} from '../panes';
import {showToast} from '../toasts';
import type {OpenProject} from './OpenProject';
import {holdProject} from './openProjects';
import {readTabsAhead} from './readAhead';

export interface WorkspaceState {
  project: OpenProject | null;
  tree: ProjectTree;
  /** The file in the editor. */
  current: {file: TextFile; draft: Draft} | null;
  /** Why the editor has nothing to show. */
  failure: {title: string; message: string; onRetry(): void} | null;
  openedIds: string[];
  unfolded: ReadonlySet<string>;
  query: string;
  view: PanesShown;
  sheet:
    | 'more'
    | 'files'
    | 'search'
    | 'addFile'
    | 'rename'
    | 'editing'
    | 'export'
    | null;
  /** The picture, font, sound or video that is being looked at. */
  asset: FileInfo | null;
  sidePanel: 'files' | 'search' | null;
  lowerPanel: 'problems' | 'console' | null;
}

const NO_PROJECT = {
  project: null,
  tree: {files: [], folders: []},
  current: null,
  failure: null,
  openedIds: [],
  unfolded: new Set<string>(),
  query: '',
  sheet: null,
  asset: null,
} satisfies Partial<WorkspaceState>;

/** What one Editor screen shows of its project. Typing never changes it. */
export class Workspace {
  readonly store;
  /** Counts requests, so that a slow read cannot replace a later choice. */
  private lastRequest = 0;
  /** It enters the state together with its first file, so that the screen renders once. */
  private project: OpenProject | null = null;

  constructor(
    readonly editor: EditorSession,
    view: PanesShown,
  ) {
    this.store = createStore<WorkspaceState>(() => ({
      ...NO_PROJECT,
      view,
      sidePanel: 'files',
      lowerPanel: 'console',
    }));
    // The first listener, so the page has the text before anything renders.
    this.store.subscribe(({current}, before) => {
      if (current !== before.current) {
        editor.show(current && {...current.file, draft: current.draft});
      }
    });
    editor.store.subscribe((now, before) => {
      if (now.finds !== before.finds) {
        this.showEditor();
      }
    });
  }

  get state() {
    return this.store.getState();
  }

  set = (changes: Partial<WorkspaceState>) => this.store.setState(changes);

  /** Shows a project until the function that it gives is called. */
  enter(projectId: string): () => void {
    let left = false;
    let detach: (() => void) | undefined;
    const load = async () => {
      try {
        const {project, release} = await holdProject(projectId);
        if (left) {
          return release();
        }
        const unsubscribe = project.tree.subscribe(tree => this.follow(tree));
        const stopReading = readTabsAhead(project);
        detach = () => {
          stopReading();
          unsubscribe();
          release();
        };
        this.project = project;
        const first = openingFile(project.tree.getState().files);
        if (first) {
          this.openFile(first);
        } else {
          this.publish({failure: null});
        }
      } catch (error) {
        if (!left) {
          this.fail('The project could not be opened', error, load);
        }
      }
    };
    load();
    return () => {
      left = true;
      this.lastRequest++;
      detach?.();
      this.project = null;
      this.set(NO_PROJECT);
      this.editor.forget();
    };
  }

  async openFile(file: FileInfo) {
    const {project} = this;
    if (!project || !isTextFile(file)) {
      return;
    }
    const request = ++this.lastRequest;
    try {
      const draft = await project.draftOf(file);
      const latest = project.file(file.id);
      if (request === this.lastRequest && latest && isTextFile(latest)) {
        this.show(project, latest, draft);
      }
    } catch (error) {
      if (request === this.lastRequest) {
        this.fail(`${file.name} could not be opened`, error, () =>
          this.openFile(file),
        );
      }
    }
  }

  async closeTab(id: string) {
    const neighbour = this.neighbourOf(id, this.state.tree);
    if (neighbour && id === this.state.current?.file.id) {
      await this.openFile(neighbour);
    }
    if (id !== this.state.current?.file.id) {
      this.set({openedIds: this.state.openedIds.filter(other => other !== id)});
    }
  }

  /** Clears away whatever hides the editor. */
  showEditor = () => {
    const {view} = this.state;
    this.set({
      sheet: null,
      asset: null,
      view: view === 'second' ? 'first' : view,
    });
  };

  edit(file: FileInfo) {
    this.showEditor();
    return this.openFile(file);
  }

  jumpTo = async ({path, ...place}: Place & {path: string}) => {
    const file = fileNamed(this.state.tree, path);
    if (file) {
      await this.edit(file);
      this.editor.reveal(place, file.id);
    }
  };

  setView = (view: PanesShown) => {
    if (view === 'second') {
      this.editor.run('blur');
    }
    this.set({view});
  };

  openSheet(sheet: WorkspaceState['sheet']) {
    this.editor.run('blur');
    this.set({sheet});
  }

  closeSheet = () => this.set({sheet: null});

  /** Opens the folders that hide this path in the Files tree. */
  unfoldTo(path: string) {
    this.set({
      unfolded: new Set([...this.state.unfolded, ...foldersAbove(path)]),
    });
  }

  foldOrUnfold(folder: string) {
    const unfolded = new Set(this.state.unfolded);
    if (!unfolded.delete(folder)) {
      unfolded.add(folder);
    }
    this.set({unfolded});
  }

  format = async () => {
    const {project, current} = this.state;
    if (project && current) {
      await this.editor.format({
        beforeApply: text => project.snapshot(current.file, 'format', text),
      });
    }
  };

  private publish(changes: Partial<WorkspaceState>) {
    const {project} = this;
    const tree = project?.tree.getState() ?? NO_PROJECT.tree;
    this.set({project, tree, ...changes});
  }

  private show(project: OpenProject, file: TextFile, draft: Draft) {
    const tabs = tabsOf(project.tree.getState().files, this.state.openedIds);
    this.publish({
      current: {file, draft},
      failure: null,
      openedIds: [...new Set([...tabs.map(tab => tab.file.id), file.id])],
    });
    this.unfoldTo(file.name);
  }

  private fail(title: string, error: unknown, onRetry: () => void) {
    const message = describeError(error);
    if (this.state.current) {
      showToast(`${title}. ${message}`);
    } else {
      this.publish({failure: {title, message, onRetry}});
    }
  }

  /** The nearest other tab whose file is in this tree, looking left first. */
  private neighbourOf(id: string, {files}: ProjectTree) {
    const {openedIds} = this.state;
    const at = openedIds.indexOf(id);
    return [...openedIds.slice(0, at).reverse(), ...openedIds.slice(at + 1)]
      .map(other => files.find(file => file.id === other))
      .find(Boolean);
  }

  /** Keeps the editor on the right file as files come, go and are renamed. */
  private follow(tree: ProjectTree) {
    const {current} = this.state;
    const file = tree.files.find(({id}) => id === current?.file.id);
    if (current && file && isTextFile(file)) {
      const changed = file !== current.file;
      this.publish({current: changed ? {...current, file} : current});
      return;
    }
    const next =
      (current && this.neighbourOf(current.file.id, tree)) ??
      openingFile(tree.files);
    this.publish({current: null});
    if (next) {
      this.openFile(next);
    }
  }
}
