import {AppLink} from '../../pages/editor/assist/AppLink';
import {HTML_TAGS} from '../../src/domain/languages/htmlElements';
import {connectAssist} from '../../src/stores/assist';
import {showToast, useToast} from '../../src/stores/toasts';

function connect() {
  const page = new AppLink(message => app.receive(message));
  const app = connectAssist(message => page.receive(message));
  return {page, app};
}

test('the page hears when files come and go, but not of typing', async () => {
  const {page, app} = connect();
  const listeners = new Set();
  const tell = change => listeners.forEach(listener => listener(change));
  const files = [];
  app.configure({
    site: {
      files: () => [...files],
      read: () => Promise.reject(new Error('It is gone.')),
      subscribe: listener =>
        listeners.add(listener) && (() => listeners.delete(listener)),
    },
  });
  const heard = jest.fn();
  page.onFilesChanged(heard);
  expect(await page.files()).toEqual([]);

  files.push({path: 'a.css'});
  tell('typing');
  tell('other');
  expect(heard).toHaveBeenCalledTimes(1);
  expect(await page.files()).toEqual([{path: 'a.css'}]);
  await expect(page.ask('text', 'b.css')).rejects.toThrow('It is gone.');

  app.configure({});
  expect(await page.files()).toBeNull();
  expect(listeners.size).toBe(0);
});

test("every tag's card has a definition, and an example that starts with the tag", async () => {
  const {page} = connect();
  for (const tag of HTML_TAGS) {
    const {definition, example} = await page.ask('tag', tag);
    expect(definition).toMatch(/\w/);
    expect(example.split('\n')[0]).toContain(`<${tag}`);
  }
  expect(await page.ask('tag', 'blink')).toBeNull();
});

test('a toast makes way for a card', () => {
  showToast('Not formatted.');
  connect().app.receive({type: 'cardShown'});
  expect(useToast.getState().toast).toBeNull();
});
