import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {ConsolePanel, PreviewPane} from '../../../src/components/preview';
import {usePreviewSession} from '../../../src/stores/preview';
import {connectRepository} from '../../../src/stores/repository';
import {mapRepository} from '../../support/mapRepository';
import {findWebView} from '../../support/webView';

const view = () => findWebView('preview');
const sent = type => view().received.filter(message => message.type === type);
const pass = time => act(() => jest.advanceTimersByTimeAsync(time));
async function say(...message) {
  await act(async () => view().say(...message));
  await pass(0);
}
const stopped = () => screen.queryByText('Preview stopped') !== null;
const log = text => ({
  type: 'console',
  cleared: false,
  entries: [{level: 'log', text, count: 1}],
});

let files;
let onChange;

const site = {
  id: 'lesson',
  files: () => Object.entries(files).map(([path, stamp]) => ({path, stamp})),
  read: async path => files[path],
  subscribe(listener) {
    onChange = listener;
    return () => {};
  },
};

function Preview() {
  const session = usePreviewSession(site);
  return (
    <>
      <PreviewPane session={session} visible />
      <ConsolePanel session={session} />
    </>
  );
}

async function open() {
  render(<Preview />);
  await pass(0);
  await say({type: 'ready'});
}

async function isPermitted(fingerprint, forced = false) {
  await say({type: 'permit', id: 1, fingerprint, forced});
  return sent('reply').at(-1).value;
}

/** Lets time pass with a page that answers. */
async function passAlive(time) {
  for (let left = time; left > 0; left -= 500) {
    await pass(Math.min(500, left));
    await say({type: 'beat', settled: true});
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  files = {'index.html': '<h1>Hi</h1>', 'me.png': 'AAAA'};
  connectRepository(mapRepository());
  await open();
});

afterEach(() => jest.useRealTimers());

test('the web view runs scripts, with no files, storage or shared renderer', () => {
  expect(view().props).toMatchObject({
    javaScriptEnabled: true,
    allowFileAccess: false,
    allowFileAccessFromFileURLs: false,
    allowUniversalAccessFromFileURLs: false,
    domStorageEnabled: false,
    mixedContentMode: 'never',
    originWhitelist: ['*'],
    profile: expect.stringMatching(/^preview/),
  });
});

test('the web view loads its own page and blank frames, and goes nowhere else', () => {
  const own = [
    view().props.source.baseUrl,
    'about:blank',
    'about:srcdoc',
    'about:srcdoc#top',
  ];
  const others = [
    'https://x.test/',
    'http://x.test/',
    'file:///a',
    'tel:1',
    'data:,a',
    `${own[0]}a.html`,
  ];
  const allowed = [...own, ...others].filter(url =>
    view().props.onShouldStartLoadWithRequest({url}),
  );
  expect(allowed).toEqual(own);
});

test('refuses forged and malformed messages, and cuts long ones', async () => {
  const stop = {type: 'stopped', stop: {reason: 'loop'}};
  await say(stop, '');
  await say(stop, sent('site')[0].dialogKey);
  await say({type: 'read', id: 1, path: 'index.html'}, 'guess');
  await say({type: 'stopped', stop: {reason: 'unheard of'}});
  await say(log({not: 'text'}));
  expect(stopped()).toBe(false);
  expect(sent('reply')).toEqual([]);

  await say(log('x'.repeat(50_000)));
  expect(screen.getByText(/^x/).props.children).toHaveLength(10_000);
});

test('refreshes 300 ms after typing stops, and sends only what changed', async () => {
  await say({type: 'read', id: 1, path: 'index.html'});
  await say({type: 'read', id: 2, path: 'me.png'});
  view().received.length = 0;
  for (const [text, pause] of [
    ['a', 149],
    ['ab', 299],
    ['abc', 299],
  ]) {
    files['index.html'] = text;
    onChange('typing');
    await pass(pause);
  }
  expect(sent('render')).toEqual([]);
  await pass(1);
  expect(sent('render')).toMatchObject([{cause: 'typing'}]);
  expect(sent('files').map(({changed}) => changed)).toEqual([
    [{path: 'index.html', stamp: 'ab', content: 'ab'}],
    [{path: 'index.html', stamp: 'abc', content: 'abc'}],
  ]);
});

test('a refresh is prepared only as far ahead as the last one needed', async () => {
  onChange('typing');
  await pass(170);
  await say({type: 'reply', id: sent('prepare')[0].id, value: false});
  await pass(130);
  onChange('typing');
  await pass(249);
  expect(sent('prepare')).toHaveLength(1);
  await pass(1);
  expect(sent('prepare')).toHaveLength(2);
});

test('between a slow typist’s keys, nothing is sent after the first', async () => {
  view().received.length = 0;
  for (const [key, gap] of [240, 200, 250, 230, 260].entries()) {
    files['index.html'] = `${key}`;
    onChange('typing');
    await pass(gap);
  }
  expect(sent('files')).toHaveLength(1);
  expect(sent('prepare')).toHaveLength(1);
});

test('a page that overran gets its full time once typing has paused', async () => {
  onChange('typing');
  await pass(600);
  await say({type: 'overran'});
  await pass(899);
  expect(sent('render').at(-1).cause).toBe('typing');
  await pass(1);
  expect(sent('render').at(-1).cause).toBe('change');
  expect(stopped()).toBe(false);
});

test('3 s of silence stops the preview, and Reload starts a new renderer', async () => {
  const {profile} = view().props;
  await passAlive(5000);
  await pass(3499);
  expect(stopped()).toBe(false);
  await pass(1);
  expect(stopped()).toBe(true);

  fireEvent.press(screen.getByText('Reload'));
  await pass(0);
  await say({type: 'ready'});
  expect(view().props.profile).not.toBe(profile);
  expect(sent('render')).toMatchObject([{cause: 'run'}]);
  expect(stopped()).toBe(false);
});

test('a page that hangs a second web view is not tried on a third', async () => {
  for (const renders of [1, 0]) {
    await pass(5000);
    await pass(0);
    await say({type: 'ready'});
    expect(sent('render')).toHaveLength(renders);
  }
  expect(stopped()).toBe(true);
});

test('silence in a dialog or in the background does not count', async () => {
  const {dialogKey} = sent('site')[0];
  const fromFrame = data => view().props.onMessage({nativeEvent: {data}});
  const [, setAppState] = AppState.addEventListener.mock.calls.at(-1);
  fromFrame(`${dialogKey} true`);
  await pass(10_000);
  fromFrame(`${dialogKey} false`);
  setAppState('background');
  await pass(10_000);
  setAppState('active');
  expect(stopped()).toBe(false);

  fromFrame('guess true');
  await pass(3500);
  expect(stopped()).toBe(true);
});

test('scripts that never answered run after a restart only if changed or asked for', async () => {
  expect(await isPermitted('hangs')).toBe(true);
  await open();
  expect(await isPermitted('hangs')).toBe(false);
  expect(stopped()).toBe(true);
  expect(await isPermitted('hangs', true)).toBe(true);
  await open();
  expect(await isPermitted('mended')).toBe(true);

  await say({type: 'beat', settled: true});
  await open();
  expect(await isPermitted('mended')).toBe(true);
});

test('a lost web view comes back with the page’s storage, unless it keeps dying', async () => {
  const storage = {local: [['todo', 'milk']], session: [], cookies: []};
  await say({type: 'storage', storage});
  act(() => view().crash());
  await pass(0);
  await say({type: 'ready'});
  expect(sent('site')).toMatchObject([{storage}]);
  expect(sent('files')[0].changed).toHaveLength(2);
  expect(stopped()).toBe(false);

  act(() => view().crash());
  expect(stopped()).toBe(true);
});
