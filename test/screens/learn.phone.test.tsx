import {act, screen, waitFor} from '@testing-library/react-native';
import {repository} from '../../src/stores/repository';
import {launchApp, press} from '../support/phoneApp';
import {findWebView} from '../support/webView';

async function checkWith(verdict) {
  const view = findWebView('preview');
  view.received = [];
  await press('Check');
  const {id} = await waitFor(() => {
    const asked = view.received.find(({type}) => type === 'check');
    expect(asked.checks).toHaveLength(3);
    return asked;
  });
  await act(async () => view.say({type: 'reply', id, value: verdict}));
}

test('a lesson leads to a challenge, which only a pass of every check completes', async () => {
  launchApp();
  await press('Learn', 'tab');
  await press('Start: Your first tag');
  for (const name of ['Next', 'Next', 'Next', 'Next', 'Finish']) {
    await press(name);
  }
  await press('Up next: Say hello');
  await screen.findByRole('button', {name: 'Check', disabled: false});
  await waitFor(() => expect(findWebView('preview')).toBeDefined());
  await act(async () => findWebView('preview').say({type: 'ready'}));

  const pass = {passed: true, found: ''};
  await checkWith({results: [pass]});
  await screen.findByText('1 of 3 checks passed');
  expect((await repository().learning.load()).progress).toHaveLength(1);

  await checkWith({results: [pass, pass, pass]});
  await screen.findByText('Challenge solved');
  expect(await repository().learning.load()).toMatchObject({
    progress: [{status: 'done'}, {status: 'done'}],
    streak: {current: 1},
  });
});
