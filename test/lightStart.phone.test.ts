import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {fixtureBytes} from './storage/contract/formats';
import {launchApp} from './support/phoneApp';
import {resetPhoneDatabase} from './support/phoneDatabase';
import {findWebView} from './support/webView';

const HEAVY = {
  course: /generated\/(course\/|tags\.js|media\.js)/,
  bootstrap: /generated\/bootstrap/,
  parser:
    /node_modules\/(acorn|htmlparser2|jsonc-parser|marked|prettier|@lezer)\//,
};

function heavyThingsEvaluated() {
  const paths = Object.keys(require.cache).join('\n').replaceAll('\\', '/');
  return Object.keys(HEAVY).filter(name => HEAVY[name].test(paths));
}

test('start-up, with the editor loaded ahead, evaluates no course, Bootstrap or parser', async () => {
  await resetPhoneDatabase(fixtureBytes(1));
  launchApp();
  await screen.findByText('Bakery');
  await waitFor(() => expect(findWebView('editor')).toBeDefined());
  await act(async () => findWebView('editor').say({type: 'ready'}));
  expect(heavyThingsEvaluated()).toEqual([]);

  await userEvent.press(screen.getByRole('tab', {name: 'Learn'}));
  await screen.findByText('HTML Basics');
  require('../src/assets/generated/bootstrap');
  require('../src/domain/checks');
  expect(heavyThingsEvaluated()).toEqual(Object.keys(HEAVY));
});
