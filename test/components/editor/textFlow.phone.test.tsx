import {act, screen} from '@testing-library/react-native';
import {MB} from '../../../src/domain/limits';
import {saveDrafts} from '../../../src/stores/drafts';
import {
  change,
  openFile,
  page,
  readyEditor,
  say,
  status,
  told,
  wait,
} from './harness';

const edit = ({id, draft}, ...splices) => ({
  type: 'edit',
  fileId: id,
  epoch: draft.epoch,
  splices,
});

test('typing is saved, is never sent back, and renders only the status strip', async () => {
  const file = await openFile('<p>', 1);
  const {renders} = await readyEditor(file);
  await say({type: 'focus', focused: true});
  await say(status(file, 1, 4));
  for (let batch = 0; batch < 5; batch++) {
    await wait(100);
  }
  renders.length = 0;
  page().received.length = 0;

  await say(change(file, '<p>a'));
  await say(status(file, 1, 5));
  await wait(1000);
  expect(file.saved).toEqual(['<p>a']);
  expect(page().received).toEqual([]);
  expect(renders).toEqual(['StatusStrip']);
  expect(screen.getByText('Ln 1, Col 5')).toBeOnTheScreen();
});

test('a typed column shows at a pause, and a move or a new line at once', async () => {
  const file = await openFile('<p>', 1);
  const {renders} = await readyEditor(file);
  await say(status(file, 1, 2));
  expect(screen.getByText('Ln 1, Col 2')).toBeOnTheScreen();
  renders.length = 0;

  for (const column of [3, 4, 5]) {
    await wait(100);
    await say({...status(file, 1, column), typing: true});
  }
  expect(renders).toEqual([]);
  await wait(400);
  expect(screen.getByText('Ln 1, Col 5')).toBeOnTheScreen();
  await say({...status(file, 2, 1), typing: true});
  expect(screen.getByText('Ln 2, Col 1')).toBeOnTheScreen();
});

test('a page cannot write to a file that it was not given, nor a frame to any', async () => {
  const [file, other] = [await openFile('mine'), await openFile('other')];
  await readyEditor(file);
  await say(change(other, ''));
  page().say(change(file, ''), 'not-the-token');
  expect([file.draft.text, other.draft.text]).toEqual(['mine', 'other']);
});

test('keys that arrive after a tab switch go to their own file, which is saved', async () => {
  const [first, second] = [await openFile('one'), await openFile('two')];
  const {show} = await readyEditor(first);
  show(second);
  await say(change(first, 'one!'));
  await say({type: 'reply', id: told('flush')[0].id});
  expect(first.saved).toEqual(['one!']);
  expect(second.draft.text).toBe('two');
});

test('switching back sends no text, until the page has been told to forget it', async () => {
  const [first, second] = [await openFile('one'), await openFile('two')];
  const {show, session} = await readyEditor(first);
  const texts = () => told('setContent').map(({text}) => text);
  show(second);
  show(first);
  expect(texts()).toEqual(['one', 'two']);
  expect(told('show').at(-1).file.fileId).toBe(first.id);

  act(() => session.forget());
  show(second);
  await wait(1000);
  await say(change(second, 'two!'));
  expect(texts()).toEqual(['one', 'two', 'two']);
  expect(second.draft.text).toBe('two!');
});

test('text replaced from outside is not overwritten by an older change', async () => {
  const file = await openFile('old');
  const {epoch} = file.draft;
  await readyEditor(file);
  act(() => file.draft.replace('restored'));
  await say(change(file, 'old!', epoch));
  expect(file.draft.text).toBe('restored');
  expect(told('setContent').at(-1)).toMatchObject({
    text: 'restored',
    epoch: file.draft.epoch,
  });
});

test('a large file is unsaved from its first key, and saved a second after its last', async () => {
  const file = await openFile('tea');
  await readyEditor(file);
  await say(edit(file, [3, 3, 's']));
  expect(file.draft.saveState).toBe('waiting');
  await wait(300);
  await say(change(file, 'teas'));
  await wait(700);
  expect(file.saved).toEqual(['teas']);

  await say(edit(file, [4, 4, '!']));
  await wait(1000);
  expect(file.saved).toEqual(['teas', 'teas!']);
  expect(file.draft.saveState).toBe('saved');
});

test('the last keys in a large file are saved though the page hangs', async () => {
  const file = await openFile('tea');
  await readyEditor(file);
  await say(edit(file, [3, 3, 's']));
  await say(edit(file, [0, 1, 'T']));
  const saving = saveDrafts();
  await wait(1000);
  expect(await saving).toBe(true);
  expect(file.saved).toEqual(['Teas']);
});

test('the last keys in a large file outlive its screen', async () => {
  const file = await openFile('tea');
  const {unmount} = await readyEditor(file);
  await say(edit(file, [3, 3, 's']));
  unmount();
  expect(file.draft.text).toBe('teas');
});

test('a file over 1 MB of UTF-8 opens read-only, but one that grows past it does not', async () => {
  const atLimit = await openFile('é'.repeat(MB / 2));
  const over = await openFile(`${atLimit.draft.text}!`);
  const {show} = await readyEditor(atLimit);
  await say(change(atLimit, over.draft.text));

  show(over);
  await say(change(over, ''));
  expect(told('setContent').map(({readOnly}) => readOnly)).toEqual([
    false,
    true,
  ]);
  expect(screen.getByText(/larger than 1 MB/)).toBeOnTheScreen();
  expect(over.draft.text).toHaveLength(MB / 2 + 1);

  show(atLimit);
  expect(screen.queryByText(/larger than 1 MB/)).toBeNull();
});
