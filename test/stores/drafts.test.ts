import {
  discardDraft,
  findDraft,
  holdDraft,
  registerEditorFlush,
  rewriteDraft,
  saveDrafts,
  useUnsaved,
} from '../../src/stores/drafts';
import {hideToast, useToast} from '../../src/stores/toasts';

const pass = milliseconds => jest.advanceTimersByTimeAsync(milliseconds);

function homeWith(text) {
  const home = {
    stored: {text, cursorLine: 1},
    writes: 0,
    failing: false,
    delay: 0,
    load: async () => home.stored,
    async save(content) {
      if (home.delay) {
        await new Promise(resolve => setTimeout(resolve, home.delay));
      }
      if (home.failing) {
        throw new Error('The disk is full.');
      }
      home.writes++;
      home.stored = content;
    },
    async saveCursor(cursorLine) {
      home.stored = {...home.stored, cursorLine};
    },
  };
  return home;
}

async function open(text = 'old') {
  const home = homeWith(text);
  const {draft, release} = await holdDraft('file', home);
  return {home, draft, release, type: typed => draft.type(typed, draft.epoch)};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  discardDraft('file');
  hideToast();
});

test('text is saved one second after the last key', async () => {
  const {home, type} = await open();
  type('a');
  await pass(900);
  type('ab');
  await pass(999);
  expect(home.stored.text).toBe('old');
  expect(useUnsaved.getState()).toEqual({file: 'waiting'});
  await pass(1);
  expect(home).toMatchObject({stored: {text: 'ab'}, writes: 1});
  expect(useUnsaved.getState()).toEqual({});
});

test('unbroken typing is saved every five seconds', async () => {
  const {home, type} = await open();
  for (let key = 1; key <= 22; key++) {
    type(`key ${key}`);
    await pass(500);
  }
  expect(home).toMatchObject({stored: {text: 'key 20'}, writes: 2});
});

test('a slow write marks as saved only what it wrote', async () => {
  const {home, draft, type} = await open();
  home.delay = 400;
  type('first');
  await pass(1200);
  type('second');
  await pass(300);
  expect(home.stored.text).toBe('first');
  expect(draft.saveState).toBe('waiting');
  await pass(1100);
  expect(home.stored.text).toBe('second');
  expect(draft.saveState).toBe('saved');
});

test('a failed write is told, stays Not saved, and is retried on the next change', async () => {
  const {home, draft, type} = await open();
  home.failing = true;
  type('precious');
  await pass(1000);
  expect(useToast.getState().toast.message).toContain('The disk is full.');
  type('precious!');
  expect(draft.saveState).toBe('failed');
  home.failing = false;
  await pass(1000);
  expect(home.stored.text).toBe('precious!');
  expect(draft.saveState).toBe('saved');
});

test('text that cannot be saved outlives its editor, until a retry stores it', async () => {
  const {home, release, type} = await open();
  home.failing = true;
  type('precious');
  await release();

  const reopened = await holdDraft('file', home);
  expect(reopened.draft.text).toBe('precious');
  await reopened.release();

  home.failing = false;
  await pass(5000);
  expect(home.stored.text).toBe('precious');
  expect(findDraft('file')).toBeUndefined();
});

test('opening and moving the cursor write no text', async () => {
  const {home, draft} = await open();
  draft.moveCursor(7, 3);
  await pass(1000);
  await saveDrafts();
  expect(home).toMatchObject({stored: {text: 'old', cursorLine: 7}, writes: 0});
});

test('a change from before an outside edit does not overwrite it', async () => {
  const {home, draft} = await open();
  const oldEpoch = draft.epoch;
  await rewriteDraft(draft, () => 'restored');
  draft.type('stale', oldEpoch);
  await saveDrafts();
  expect(home.stored.text).toBe('restored');
});

test('an outside edit starts again from keys that arrived meanwhile', async () => {
  const {home, draft, type} = await open('a');
  await rewriteDraft(draft, text => {
    type('ab');
    return text.toUpperCase();
  });
  expect(home.stored.text).toBe('AB');
});

test('saving everything writes at once, then takes what an editor held back', async () => {
  const {home, type} = await open();
  const unregister = registerEditorFlush(async () => {
    await new Promise(resolve => setTimeout(resolve, 200));
    type('sent, and held back');
  });
  type('sent');
  const saving = saveDrafts();
  await pass(0);
  expect(home.stored.text).toBe('sent');
  await pass(200);
  expect(await saving).toBe(true);
  expect(home.stored.text).toBe('sent, and held back');
  unregister();
});

test('a draft that failed to load can be opened again', async () => {
  const unreadable = {
    ...homeWith(''),
    load: () => Promise.reject(new Error('Busy')),
  };
  await expect(holdDraft('file', unreadable)).rejects.toThrow('Busy');
  expect((await open('there')).draft.text).toBe('there');
});
