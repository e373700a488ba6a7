import {act, render} from '@testing-library/react-native';
import {Profiler} from 'react';
import {
  CodeEditor,
  EditActions,
  KeyRow,
  StatusStrip,
} from '../../../src/components/editor';
import {AppFrame} from '../../../src/components/layout';
import {newId} from '../../../src/domain/ids';
import {DEFAULT_SETTINGS} from '../../../src/domain/settings';
import {holdDraft} from '../../../src/stores/drafts';
import {EditorSession} from '../../../src/stores/editor/EditorSession';
import {useSettings} from '../../../src/stores/settings';
import {hideToast} from '../../../src/stores/toasts';
import {connectTestRepository} from '../../support/repository';
import {findWebView} from '../../support/webView';

beforeAll(async () => {
  await connectTestRepository();
  jest.useFakeTimers();
});

beforeEach(() => {
  useSettings.setState(DEFAULT_SETTINGS);
  hideToast();
});

export const page = () => findWebView('editor');

export const told = type =>
  page().received.filter(message => message.type === type);

export const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

export const say = message => act(async () => page().say(message));

export const status = (file, line, column, more = {}) => ({
  type: 'status',
  fileId: file.id,
  status: {
    cursor: {line, column},
    language: 'html',
    canUndo: true,
    canRedo: false,
    ...more,
  },
});

export const change = ({id, draft}, text, epoch = draft.epoch) => ({
  type: 'change',
  fileId: id,
  epoch,
  text,
});

/** A document on a real draft. `saved` lists the texts that were stored. */
export async function openFile(text, cursorLine = 1) {
  const id = newId();
  const saved = [];
  const {draft} = await holdDraft(id, {
    load: async () => ({text, cursorLine}),
    save: async content => saved.push(content.text),
  });
  return {id, name: 'index.html', type: 'html', draft, saved};
}

const PARTS = {EditActions, CodeEditor, StatusStrip, KeyRow};

/** The editor and its bars. `renders` names each of them as it renders. */
export async function mountEditor(first) {
  const session = new EditorSession();
  const renders = [];
  const tree = document => (
    <AppFrame>
      {Object.entries(PARTS).map(([name, Part]) => (
        <Profiler key={name} id={name} onRender={id => renders.push(id)}>
          <Part session={session} document={document} />
        </Profiler>
      ))}
    </AppFrame>
  );
  const {rerender, unmount} = render(tree(first));
  await wait(0);
  return {
    session,
    renders,
    unmount,
    show: document => rerender(tree(document)),
  };
}

export async function readyEditor(document) {
  const editor = await mountEditor(document);
  await say({type: 'ready'});
  return editor;
}
