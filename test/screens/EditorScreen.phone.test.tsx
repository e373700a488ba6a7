import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {createProject} from '../../src/stores/projects';
import {repository} from '../../src/stores/repository';
import {useWorkspaceState} from '../../src/stores/workspace/useWorkspace';
import {useTheme} from '../../src/theme/context';
import {launchApp} from '../support/phoneApp';
import {setKeyboardHeight} from '../support/phoneKeyboard';
import {findWebView} from '../support/webView';

// Every part of the screen calls the first, and everything that is drawn the second.
jest.mock('../../src/stores/workspace/useWorkspace', () => {
  const real = jest.requireActual('../../src/stores/workspace/useWorkspace');
  return {...real, useWorkspaceState: jest.fn(real.useWorkspaceState)};
});
jest.mock('../../src/theme/context', () => {
  const real = jest.requireActual('../../src/theme/context');
  return {...real, useTheme: jest.fn(real.useTheme)};
});

async function openProject() {
  launchApp();
  await screen.findByText('No projects yet');
  await act(() => createProject('Demo', 'blank'));
  await waitFor(() => expect(findWebView('editor')).toBeDefined());
  const page = findWebView('editor');
  act(() => page.say({type: 'ready'}));
  await userEvent.press(screen.getByText('Demo'));
  await screen.findByRole('tab', {name: 'index.html', selected: true});
  expect(findWebView('editor')).toBe(page);

  const {fileId, epoch} = page.received.find(
    sent => sent.type === 'setContent',
  );
  function type(text) {
    const cursor = {line: 1, column: text.length + 1};
    const status = {cursor, language: 'html', canUndo: true, canRedo: false};
    act(() => {
      page.say({type: 'focus', focused: true});
      page.say({type: 'change', fileId, epoch, text});
      page.say({type: 'status', fileId, status, typing: true});
    });
  }
  const edit = splices =>
    act(() => page.say({type: 'edit', fileId, epoch, splices}));
  return {type, edit, stored: () => repository().files.read(fileId)};
}

test('typing renders nothing, and the cursor position catches up at a pause', async () => {
  const {type, stored} = await openProject();
  useWorkspaceState.mockClear();
  type('a');
  useTheme.mockClear();
  ['ab', 'abc', 'abcd'].forEach(type);
  expect(useTheme).not.toHaveBeenCalled();
  expect(await screen.findByText('Ln 1, Col 5')).toBeOnTheScreen();

  await screen.findByText('Saved');
  expect(await stored()).toBe('abcd');
  expect(useWorkspaceState).not.toHaveBeenCalled();
});

test("a large file's preview refreshes 300 ms after the last key, and once", async () => {
  const {edit} = await openProject();
  await userEvent.press(screen.getByRole('button', {name: 'Split view'}));
  await waitFor(() => expect(findWebView('preview')).toBeDefined());
  const preview = findWebView('preview');
  await act(async () => preview.say({type: 'ready'}));
  const sent = kind => preview.received.filter(({type}) => type === kind);
  await waitFor(() => expect(sent('render')).toHaveLength(1));
  const pass = time => act(() => jest.advanceTimersByTimeAsync(time));

  jest.useFakeTimers();
  try {
    edit([[0, 0, 'Te']]);
    await pass(200);
    edit([[2, 2, 'a']]);
    await pass(299);
    expect(sent('render')).toHaveLength(1);
    await pass(1);
    expect(sent('render')).toHaveLength(2);
    expect(sent('files').at(-1).changed[0].content).toMatch(/^Tea<!doctype/i);
    await pass(600);
    expect(sent('render')).toHaveLength(2);
  } finally {
    jest.useRealTimers();
  }
});

test('"Not saved" stays in sight with the keyboard up, until a save works', async () => {
  const {type, stored} = await openProject();
  const save = jest
    .spyOn(repository().files, 'save')
    .mockRejectedValue(new Error('Full.'));
  type('kept');
  await screen.findByText('Not saved');
  await setKeyboardHeight(344);
  expect(screen.queryByRole('button', {name: 'More'})).toBeNull();
  expect(screen.getByRole('button', {name: 'Run'})).toBeOnTheScreen();
  expect(screen.getByText('Not saved')).toBeOnTheScreen();

  save.mockRestore();
  type('kept too');
  await setKeyboardHeight(0);
  await screen.findByText('Saved');
  expect(await stored()).toBe('kept too');
});

test("the system's Back closes Find and returns to the code before it leaves", async () => {
  const handlers = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, handler) => {
      handlers.add(handler);
      return {remove: () => handlers.delete(handler)};
    });
  const back = () => act(() => [...handlers].reverse().some(take => take()));
  await openProject();

  act(() => findWebView('editor').say({type: 'openFind', selected: ''}));
  await userEvent.press(screen.getByRole('button', {name: 'Run'}));
  expect(screen.queryByLabelText('Find text')).toBeNull();
  back();
  expect(screen.getByLabelText('Find text')).toBeOnTheScreen();
  back();
  expect(screen.queryByLabelText('Find text')).toBeNull();
  expect(screen.getByRole('button', {name: 'Run'})).toBeOnTheScreen();
  back();
  await screen.findByRole('button', {name: 'New project'});
});
