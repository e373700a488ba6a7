import {MarkdownSession} from '../../../src/stores/documents/MarkdownSession';
import {THEMES} from '../../../src/theme/themes';

jest.mock('../../../src/native/clipboard', () => ({}));

let session;
let sent;
beforeEach(() => {
  sent = [];
  session = new MarkdownSession();
  session.page.current = {send: message => sent.push(message)};
});

const shownTexts = () =>
  sent.filter(({type}) => type === 'show').map(({text}) => text);

test('a busy page is sent only the latest text', () => {
  session.onMessage({type: 'ready'});
  ['a', 'ab', 'abc'].forEach(text => session.show(text));
  session.onMessage({type: 'shown'});
  session.onMessage({type: 'shown'});
  expect(shownTexts()).toEqual(['a', 'abc']);
});

test('a page that died while idle comes back with its theme and text', () => {
  session.setTheme(THEMES.neon);
  session.show('# Hi');
  session.onMessage({type: 'ready'});
  session.onMessage({type: 'shown'});
  session.onLost();
  expect(session.store.getState().pageKey).toBe(1);
  sent.length = 0;
  session.onMessage({type: 'ready'});
  expect(sent).toEqual([
    {type: 'theme', theme: THEMES.neon},
    {type: 'show', text: '# Hi'},
  ]);
});

test('a page that died at work fails the export, and the next export restarts it', async () => {
  session.onMessage({type: 'ready'});
  const first = session.exportPage('Notes', 'a');
  session.onLost();
  await expect(first).rejects.toThrow('stopped');
  expect(session.store.getState().phase).toBe('lost');

  const second = session.exportPage('Notes', 'b');
  session.onMessage({type: 'ready'});
  const {id, text} = sent.at(-1);
  session.onMessage({type: 'exported', id, html: 7});
  session.onMessage({type: 'exported', id, html: `<p>${text}</p>`});
  expect(await second).toBe('<p>b</p>');
});
