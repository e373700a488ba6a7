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

/** Ends on Projects, with the editor loaded ahead. */
async function launch() {
  await resetPhoneDatabase(fixtureBytes(1));
  launchApp();
  await screen.findByText('Bakery');
  await waitFor(() => expect(findWebView('editor')).toBeDefined());
  await say({type: 'ready'});
}

const say = message => act(async () => findWebView('editor').say(message));

test('start-up evaluates no course, Bootstrap or parser', async () => {
  await launch();
  expect(heavyThingsEvaluated()).toEqual([]);

  await userEvent.press(screen.getByRole('tab', {name: 'Learn'}));
  await screen.findByText('HTML Basics');
  require('../src/assets/generated/bootstrap');
  require('../src/domain/checks');
  expect(heavyThingsEvaluated()).toEqual(Object.keys(HEAVY));
});

test('a key press renders nothing in the whole app but the line and column', async () => {
  await launch();
  await userEvent.press(screen.getByText('Bakery'));
  await screen.findByText(/^Ln \d/);
  const {fileId, epoch} = findWebView('editor').received.find(
    ({type}) => type === 'setContent',
  );
  // Synchronous, so that no timer's work is blamed on the key.
  const type = text =>
    act(() => {
      const cursor = {line: 1, column: text.length + 1};
      const status = {cursor, language: 'html', canUndo: true, canRedo: false};
      findWebView('editor').say({type: 'change', fileId, epoch, text});
      findWebView('editor').say({type: 'status', fileId, status});
    });
  // An element gets new props whenever the component that made it renders.
  const drawn = () =>
    screen.UNSAFE_root.findAll(node => typeof node.type === 'string').map(
      ({props}) => props,
    );

  await say({type: 'focus', focused: true});
  // The first key also enables Undo, and marks the file as unsaved.
  type('a');
  const before = new Set(drawn());
  type('ab');
  const redrawn = drawn().filter(props => !before.has(props));
  expect(redrawn.map(({children}) => children)).toEqual(['Ln 1, Col 3']);
});
