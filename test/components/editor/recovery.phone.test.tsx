import {act, fireEvent, screen} from '@testing-library/react-native';
import {saveDrafts} from '../../../src/stores/drafts';
import {useSettings} from '../../../src/stores/settings';
import {
  change,
  mountEditor,
  openFile,
  page,
  readyEditor,
  say,
  status,
  told,
  wait,
} from './harness';

const plainInput = () => screen.queryByLabelText('Plain text of index.html');

const crash = () => act(async () => page().crash());

test('a page whose process dies comes back with text, cursor, theme and font size', async () => {
  useSettings.setState({theme: 'neon', fontSize: 20, tabSize: 4});
  const file = await openFile('');
  await readyEditor(file);
  await say(change(file, '<p>late</p>'));
  await say(status(file, 1, 8));
  const dead = page();

  await crash();
  await say({type: 'ready'});
  expect(page() === dead).toBe(false);
  expect(told('setContent')).toMatchObject([
    {text: '<p>late</p>', cursor: {line: 1, column: 8}},
  ]);
  expect(told('theme')[0].theme.look).toBe('neon');
  expect(told('fontSize')[0].size).toBe(20);
  expect(told('settings')[0].settings.tabSize).toBe(4);
});

test('a slow page leaves the file alone, and takes over from the plain input', async () => {
  const file = await openFile('<p>keep</p>');
  await mountEditor(file);
  await saveDrafts();
  await wait(4000);
  expect(file.saved).toEqual([]);
  expect(plainInput()).toHaveDisplayValue('<p>keep</p>');

  fireEvent.changeText(plainInput(), '<p>kept</p>');
  await wait(1000);
  expect(file.saved).toEqual(['<p>kept</p>']);

  await say({type: 'ready'});
  expect(plainInput()).toBeNull();
  expect(told('setContent')[0].text).toBe('<p>kept</p>');
});

test('a page that fails to load gives the plain input at once, and Reload', async () => {
  const file = await openFile('<p>keep</p>');
  await mountEditor(file);
  act(() => page().props.onError({nativeEvent: {}}));
  act(() => file.draft.replace('<p>restored</p>'));
  expect(plainInput()).toHaveDisplayValue('<p>restored</p>');

  fireEvent.press(screen.getByRole('button', {name: 'Reload'}));
  await wait(0);
  await say({type: 'ready'});
  expect(told('setContent')[0].text).toBe('<p>restored</p>');
});

test('a page that keeps dying is not started for ever', async () => {
  await mountEditor(await openFile('<p>keep</p>'));
  for (let death = 0; death < 4; death++) {
    await say({type: 'ready'});
    await crash();
  }
  expect(page()).toBeUndefined();
  expect(plainInput()).toHaveDisplayValue('<p>keep</p>');
});

test('a page that is loaded ahead is not late before there is a document', async () => {
  const {show} = await mountEditor(null);
  await wait(60_000);
  show(await openFile('a\nb', 2));
  expect(plainInput()).toBeNull();
  await say({type: 'ready'});
  expect(told('setContent')[0].cursor.line).toBe(2);
});
