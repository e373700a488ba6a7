import Clipboard from '@react-native-clipboard/clipboard';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Buffer} from 'node:buffer';
import {appendFile} from 'react-native-fs';
import Share from 'react-native-share';
import {launchApp, press} from './support/phoneApp';
import {findWebView} from './support/webView';

async function openTool(name) {
  jest.clearAllMocks();
  launchApp();
  await press('Tools', 'tab');
  await press(name);
}

async function shared() {
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const [{url, type}] = Share.open.mock.lastCall;
  const text = Buffer.from(appendFile.mock.lastCall[1], 'base64').toString();
  return [url.split('/').pop(), type, text];
}

test('a tree goes from the clipboard to the share sheet, and long text leaves the field', async () => {
  await openTool('Tree Viewer');
  Clipboard.getString.mockResolvedValueOnce('{"a":1.0}');
  await press('Paste');
  await press('a: 1.0');
  await press('Export JSON');
  expect(await shared()).toEqual([
    'tree.json',
    'application/json',
    '{\n  "a": 1.0\n}\n',
  ]);

  const input = screen.getByLabelText('Tree input');
  fireEvent.changeText(input, '<p>Hi</p>'.repeat(5000));
  await screen.findByRole('button', {name: '#document, 5,000 children'});
  expect(input).toHaveDisplayValue('');
});

test('a document is made into a page by its web view, which refuses to navigate', async () => {
  await openTool('Markdown');
  await press('Create');
  await press('Create document');
  await screen.findByLabelText('Markdown preview');
  const view = await findWebView('markdown');
  expect(
    view.props.onShouldStartLoadWithRequest({url: 'https://x.test/'}),
  ).toBe(false);

  await act(async () => view.say({type: 'ready'}));
  await press('More');
  await press('Export .html');
  await waitFor(() => expect(view.received.at(-1).type).toBe('export'));
  const {id} = view.received.at(-1);
  await act(async () => view.say({type: 'exported', id, html: '<main>'}));
  expect(await shared()).toEqual(['Untitled.html', 'text/html', '<main>']);
});
