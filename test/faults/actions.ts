import fc from 'fast-check';
import {itemOf} from '../../src/domain/project/projectTree';
import {HEALTHY} from './Disk';
import {pass} from './World';

const pick = (list, choice) => list[choice % list.length];

const anyFile = ({workspace}, choice) =>
  pick(workspace.state.tree.files, choice);

/** Into the page, or into the plain input that stands in for it. */
function edit(world, specFor) {
  const {session, page, ledger} = world;
  const {phase, document} = session.store.getState();
  const word = id => `${ledger.files.get(id).letter}${world.count++} `;
  if (phase === 'ready' && page.shown) {
    page.edit(specFor(page.shown.doc.length, word(page.shown.fileId)));
  } else if (document && (phase === 'slow' || phase === 'failed')) {
    const {id, draft} = document;
    const before = draft.text;
    const {from, to, insert} = specFor(before.length, word(id));
    const after = before.slice(0, from) + insert + before.slice(to);
    ledger.typed({id, era: ledger.eraOf(id), before, after});
    session.typePlainly(after, draft.epoch);
    ledger.seen.add('typed plainly');
  }
}

/** Each gets the world and a random number. None waits for the app to finish. */
export const ACTIONS = {
  type: (world, choice) =>
    edit(world, (length, insert) => {
      const from = choice % (length + 1);
      return {from, to: from, insert};
    }),

  erase: (world, choice) =>
    edit(world, length => {
      const from = choice % (length + 1);
      return {from, to: Math.min(length, from + 5), insert: ''};
    }),

  async typeOnAndOn(world, choice) {
    for (let key = 0; key < 8; key++) {
      ACTIONS.type(world, choice);
      await pass(800);
    }
  },

  switch(world, choice) {
    const file = anyFile(world, choice);
    if (file) {
      world.workspace.openFile(file);
    }
  },

  format(world) {
    world.workspace.format();
  },

  restore: (world, choice) =>
    world.inDialog(() => {
      const file = anyFile(world, choice);
      const version = file && pick(world.disk.versions(file.id), choice);
      world.restoring = version?.text;
      return version && world.app.restoreVersion(version);
    }),

  rename: (world, choice) =>
    world.inDialog(project => {
      const file = anyFile(world, choice);
      const path = pick(['a.css', 'b.css', 'x.js', 'lib/x.js'], world.count++);
      return file && world.app.moveItem(project, itemOf(file), path);
    }),

  create: world =>
    world.inDialog(async project => {
      const path = pick(['a.css', 'y.js', 'z.html'], world.count++);
      const {id} = await world.app.createFile(project, path);
      const {ledger} = world;
      ledger.add(id, String.fromCharCode(97 + ledger.files.size), '');
    }),

  delete: (world, choice) =>
    world.inDialog(async project => {
      const file = anyFile(world, choice);
      if (file) {
        const entry = world.ledger.files.get(file.id);
        entry.mayBeGone = true;
        await world.app.deleteItem(project, itemOf(file), () => {
          entry.mayBeGone = false;
          world.ledger.seen.add('brought back');
        });
        entry.mayBeGone = !project.file(file.id);
      }
    }),

  undoDelete: world =>
    world.inDialog(() => {
      const {undo} = world;
      world.undo = undefined;
      return undo?.();
    }),

  background({app, ledger}) {
    const noteStored = ledger.mark();
    app.saveDrafts().then(saved => saved && noteStored());
  },

  async leaveAndReturn(world, choice) {
    world.leave();
    await pass(pick([0, 200, 2000], choice));
    world.enter();
  },

  restart: world => world.start(),

  killPage({session, page}) {
    if (!page.dead) {
      page.dead = true;
      session.lost();
    }
  },

  reloadPage({session}) {
    if (['slow', 'failed'].includes(session.store.getState().phase)) {
      session.page.restart();
    }
  },

  changeLag(world, choice) {
    world.lag = pick([1, 1, 40, 400, 3000], choice);
  },

  changeDisk(world, fates) {
    world.disk.fates = fates ?? HEALTHY;
  },

  settle: world => world.settle(),
};

const WEIGHTS = {type: 14, erase: 3, switch: 5, restore: 3, format: 2};

const delay = fc.constantFrom(0, 0, 60, 700, 2500);
const fates = fc.array(
  fc.record({
    delay,
    answerDelay: delay,
    fails: fc.constantFrom('never', 'never', 'never', 'write', 'always'),
  }),
  {minLength: 1, maxLength: 5},
);

export const anyStep = fc.oneof(
  ...Object.keys(ACTIONS).map(name => ({
    weight: WEIGHTS[name] ?? (name.startsWith('change') ? 3 : 1),
    arbitrary: fc.tuple(
      fc.constant(name),
      name === 'changeDisk' ? fc.option(fates) : fc.nat(59),
      fc.constantFrom(0, 5, 100, 400, 1100, 4000),
    ),
  })),
);
