import {act, fireEvent, screen} from '@testing-library/react-native';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';
import {GestureDetector} from 'react-native-gesture-handler';
import {useToast} from '../../../src/stores/toasts';
import {
  mountEditor,
  openFile,
  page,
  readyEditor,
  say,
  status,
  told,
  wait,
} from './harness';

const key = name => screen.getByRole('button', {name});

test('a jump waits for the page and for its document, then takes the focus', async () => {
  const [first, second] = [await openFile('one'), await openFile('two')];
  const {session, show} = await mountEditor(first);
  session.reveal({line: 2});
  session.reveal({line: 3}, second.id);
  await say({type: 'ready'});
  expect(told('reveal')).toMatchObject([{place: {line: 2}}]);

  page().received.length = 0;
  show(second);
  expect(page().received.slice(0, 2)).toMatchObject([
    {type: 'setContent', fileId: second.id},
    {type: 'reveal', place: {line: 3}},
  ]);
  expect(page().requestFocus).toHaveBeenCalled();
});

test('Format is refused if its snapshot cannot be stored', async () => {
  const {session} = await readyEditor(await openFile('a{}'));
  const beforeApply = jest
    .fn()
    .mockRejectedValue(new Error('The disk is full.'));
  act(() => {
    session.format({beforeApply});
  });
  await say({type: 'beforeFormat', id: 1, text: 'a{}'});
  const [{error}] = told('reply');
  await say({type: 'reply', id: told('format')[0].id, error});
  expect(beforeApply).toHaveBeenCalledWith('a{}');
  expect(useToast.getState().toast.message).toBe(
    'The code was not formatted. The disk is full.',
  );
});

test('Format can be tried again after the page dies under it', async () => {
  await readyEditor(await openFile('a{}'));
  fireEvent.press(key('Format'));
  expect(key('Format')).toBeDisabled();
  await act(async () => page().crash());
  await say({type: 'ready'});
  expect(key('Format')).toBeEnabled();
});

test('a pinch is sent as a font size from 10 to 28', async () => {
  await readyEditor(await openFile(''));
  const {gesture} = screen.UNSAFE_getByType(GestureDetector).props;
  await act(async () =>
    fireGestureHandler(
      gesture,
      [1, 1, 1.5, 1.51, 9, 0.1].map(scale => ({scale})),
    ),
  );
  await say({type: 'pinch', scale: 1, first: true});
  await say({type: 'pinch', scale: 1.6, first: false});
  expect(told('fontSize').map(({size}) => size)).toEqual([14, 21, 28, 10, 16]);
});

test('the key row follows the focus and the language, and a held arrow repeats', async () => {
  const file = await openFile('');
  await readyEditor(file);
  expect(screen.queryByLabelText('Key row')).toBeNull();
  await say({type: 'focus', focused: true});
  fireEvent.press(key('<'));
  await say(status(file, 1, 1, {language: 'css'}));
  fireEvent.press(key('{'));
  expect(told('typeText').map(({text}) => text)).toEqual(['<', '{']);

  fireEvent(key('Left'), 'longPress');
  await wait(300);
  fireEvent(key('Left'), 'pressOut');
  await wait(300);
  expect(told('pressKey')).toHaveLength(6);
});
