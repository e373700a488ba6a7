import {newFile} from '../../src/domain/project/files';
import {newProject} from '../../src/domain/project/projects';
import {wasmDriver} from '../../src/native/databaseWasm.web';
import {openRepository} from '../../src/storage';
import {Disk, HEALTHY} from './Disk';
import {Ledger} from './Ledger';
import {StandInPage} from './StandInPage';

// Small, about to count as large, and large.
const FIRST_TEXTS = {a: 'a', b: '.'.repeat(15_996), c: '.'.repeat(17_000)};

export const pass = ms => jest.advanceTimersByTimeAsync(ms);

function freshStores() {
  jest.resetModules();
  return {
    ...require('../../src/stores/drafts'),
    ...require('../../src/stores/editor/EditorSession'),
    ...require('../../src/stores/questions'),
    ...require('../../src/stores/repository'),
    ...require('../../src/stores/toasts'),
    ...require('../../src/stores/workspace'),
    ...require('../../src/stores/workspace/Workspace'),
  };
}

/** One project in the real stores, wired as the Editor screen wires them. */
export class World {
  lag = 1;
  count = 0;

  static async create(seen) {
    const world = new World();
    const db = await globalThis.openWasmDatabase();
    const project = newProject('Site', 'blank');
    world.projectId = project.id;
    world.disk = new Disk(db);
    world.ledger = new Ledger(world.disk, seen);
    const files = Object.entries(FIRST_TEXTS).map(([letter, content]) => {
      const file = newFile(project.id, {name: `${letter}.css`, content});
      world.ledger.add(file.id, letter, content);
      return file;
    });
    await (await openRepository(wasmDriver(db))).projects.add(project, files);
    await world.start();
    return world;
  }

  /** All that was waiting, in the app, the page or the driver, dies unfinished. */
  async start() {
    jest.clearAllTimers();
    this.ledger.restarted();
    this.busy = false;
    this.undo = undefined;
    const {fates} = this.disk;
    Object.assign(this.disk, {fates: HEALTHY, barrier: 0, last: 0});
    const opening = openRepository(this.disk.driver);
    await pass(10);
    this.disk.fates = fates;

    const app = (this.app = freshStores());
    app.connectRepository(await opening);
    app.useQuestion.subscribe(({question}) =>
      question?.settle(question.answers[0]),
    );
    app.useToast.subscribe(({toast}) => {
      this.undo = toast.action?.onPress ?? this.undo;
    });
    app.onDraftText((id, cause) => {
      if (cause === 'replaced') {
        this.ledger.restored(id, this.restoring);
      }
    });
    this.enter();
  }

  enter() {
    const session = new this.app.EditorSession();
    const workspace = new this.app.Workspace(session, 'first');
    const disconnect = session.connect();
    workspace.store.subscribe(({project}, before) => {
      if (project !== before.project) {
        project?.tree.subscribe(this.noteDeletions);
      }
    });
    session.store.subscribe(({starts}, before) => {
      if (starts !== before.starts) {
        this.mountPage();
      }
    });
    const leave = workspace.enter(this.projectId);
    Object.assign(this, {session, workspace, endings: [leave, disconnect]});
    this.mountPage();
  }

  leave() {
    this.page.dead = true;
    this.endings.forEach(end => end());
  }

  mountPage() {
    if (this.page) {
      this.page.dead = true;
    }
    this.page = new StandInPage(this, this.session);
    this.session.page.view.current = this.page;
  }

  noteDeletions = ({files}, before) =>
    before.files
      .filter(({id}) => !files.some(file => file.id === id))
      .forEach(({id}) => this.ledger.endEra(id));

  /** Dialogs come one at a time, but all else goes on while their work does. */
  inDialog(work) {
    const {project} = this.workspace.state;
    if (project && !this.busy) {
      this.busy = true;
      Promise.allSettled([work(project)]).then(() => (this.busy = false));
    }
  }

  check() {
    const unsaved = this.app.useUnsaved.getState();
    Object.values(unsaved).forEach(state => this.ledger.seen.add(state));
    this.ledger.check(unsaved);
  }

  /** Once the faults end, all is saved, and the screen shows what is stored. */
  async settle() {
    this.disk.fates = HEALTHY;
    this.lag = 1;
    await pass(30_000);
    this.check();
    expect(this.app.useUnsaved.getState()).toEqual({});
    expect(this.busy).toBe(false);
    const {project, tree, current} = this.workspace.state;
    if (project) {
      expect(tree.files.map(({name}) => name).sort()).toEqual(
        this.disk.names(),
      );
    }
    if (current && this.session.page.ready) {
      const {id} = current.file;
      expect(this.page.shown.fileId).toBe(id);
      expect(this.page.shown.doc.toString() === this.disk.text(id)).toBe(true);
    }
  }
}
