import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {useRoom} from '../../src/components/workspace/useRoom';
import {createProject} from '../../src/stores/projects';
import {repository} from '../../src/stores/repository';
import {launchApp, press} from '../support/phoneApp';
import {findWebView} from '../support/webView';

jest.mock('../../src/components/workspace/useRoom', () => {
  const real = jest.requireActual('../../src/components/workspace/useRoom');
  return {...real, useRoom: jest.fn(real.useRoom)};
});

test('a screen that throws saves the last keys, and shows a way back', async () => {
  launchApp();
  await screen.findByText('No projects yet');
  await act(() =>
    createProject('Demo', 'blank', [{name: 'index.html', content: 'Tea'}]),
  );
  await userEvent.press(screen.getByText('Demo'));
  await screen.findByRole('tab', {name: 'index.html', selected: true});
  await waitFor(() => expect(findWebView('editor')).toBeDefined());
  const page = findWebView('editor');
  act(() => page.say({type: 'ready'}));
  const {fileId, epoch} = page.received.find(({type}) => type === 'setContent');

  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  useRoom.mockImplementation(() => {
    throw new Error('Out of room.');
  });
  act(() => page.say({type: 'edit', fileId, epoch, splices: [[3, 3, 's']]}));
  await userEvent.press(screen.getByLabelText('Split view'));

  expect(
    await screen.findByText('Your work is kept. Out of room.'),
  ).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await repository().files.read(fileId)).toBe('Teas'),
  );
  await press('Back');
  expect(
    await screen.findByRole('button', {name: 'New project'}),
  ).toBeOnTheScreen();
});
