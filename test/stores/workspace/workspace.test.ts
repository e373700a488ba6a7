import {MB} from '../../../src/domain/limits';
import {tabsOf} from '../../../src/domain/project/fileTabs';
import {findDraft} from '../../../src/stores/drafts';
import {EditorSession} from '../../../src/stores/editor/EditorSession';
import {useToast} from '../../../src/stores/toasts';
import {createFile, deleteItem, moveItem} from '../../../src/stores/workspace';
import {readProjectAhead} from '../../../src/stores/workspace/readAhead';
import {Workspace} from '../../../src/stores/workspace/Workspace';
import {answering, atEnd, openProject} from './support';

const settled = () => new Promise(resolve => setTimeout(resolve));

async function enter({project}) {
  const workspace = new Workspace(new EditorSession(), 'first');
  const leave = workspace.enter(project.id);
  atEnd(leave);
  await settled();
  const tabs = () => {
    const {tree, openedIds} = workspace.state;
    return tabsOf(tree.files, openedIds).map(({file}) => file.name);
  };
  return {workspace, tabs, shown: () => workspace.state.current?.file.name};
}

const SMALL = {
  'style.css': 'css',
  'index.html': 'html',
  'a.js': 'js',
  'a.png': 'AAAA',
};

test('a project opens on index.html and reads no other file', async () => {
  const site = await openProject(SMALL);
  const read = jest.spyOn(site.repository.files, 'read');
  const {tabs, shown} = await enter(site);
  expect([shown(), tabs()]).toEqual([
    'index.html',
    ['index.html', 'style.css', 'a.js'],
  ]);
  expect(read.mock.calls).toEqual([[site.file('index.html').id]]);
});

test('the editor has a file before the screen hears of it, or of its project', async () => {
  const {project} = await openProject(SMALL);
  const workspace = new Workspace(new EditorSession(), 'first');
  const heard = new Set();
  workspace.store.subscribe(() =>
    heard.add(workspace.editor.store.getState().document?.name),
  );
  atEnd(workspace.enter(project.id));
  await settled();
  expect([...heard]).toEqual(['index.html']);
});

test('the other tabs are then read ahead, up to 3 MB, and a failure is kept quiet', async () => {
  const site = await openProject({'big.js': 'x'.repeat(3 * MB), ...SMALL});
  const held = () =>
    site.project.tree
      .getState()
      .files.flatMap(({id, name}) => (findDraft(id) ? name : []));
  jest.useFakeTimers();
  const workspace = new Workspace(new EditorSession(), 'first');
  atEnd(workspace.enter(site.project.id));
  await jest.advanceTimersByTimeAsync(0);
  jest
    .spyOn(site.repository.files, 'read')
    .mockRejectedValueOnce(new Error('Busy.'));
  await jest.advanceTimersByTimeAsync(1000);
  expect(held()).toEqual(['index.html', 'a.js']);
  expect(useToast.getState().toast).toBeNull();

  await workspace.openFile(site.file('style.css'));
  expect(workspace.state.current.draft.text).toBe('css');
});

test('a touched project is read ahead, and let go if it is not opened', async () => {
  const site = await openProject(SMALL);
  const {id} = site.file('index.html');
  await site.close();
  jest.useFakeTimers();
  readProjectAhead(site.project);
  await jest.advanceTimersByTimeAsync(100);
  expect(findDraft(id).text).toBe('html');
  await jest.advanceTimersByTimeAsync(1000);
  expect(findDraft(id)).toBeUndefined();
});

test('a slow read does not replace a later choice', async () => {
  const site = await openProject(SMALL);
  const {workspace, shown} = await enter(site);
  jest
    .spyOn(site.repository.files, 'read')
    .mockImplementationOnce(() => settled().then(() => 'css'));
  await Promise.all(
    ['style.css', 'a.js'].map(name => workspace.openFile(site.file(name))),
  );
  expect([shown(), workspace.state.current.draft.text]).toEqual(['a.js', 'js']);
});

test('a file that cannot be read is never shown empty, and can be retried', async () => {
  const site = await openProject(SMALL);
  const read = jest.spyOn(site.repository.files, 'read');
  read.mockRejectedValueOnce(new Error('Busy.'));
  const {workspace, shown} = await enter(site);
  expect([shown(), workspace.state.failure.message]).toEqual([
    undefined,
    'Busy.',
  ]);
  await workspace.state.failure.onRetry();

  read.mockRejectedValueOnce(new Error('Busy.'));
  await workspace.openFile(site.file('a.js'));
  expect([shown(), workspace.state.failure]).toEqual(['index.html', null]);
  expect(useToast.getState().toast.message).toBe(
    'a.js could not be opened. Busy.',
  );
});

test('the editor follows its file through a rename, and moves on after a delete', async () => {
  const site = await openProject(SMALL);
  const {project, item} = site;
  const {workspace, shown} = await enter(site);
  await workspace.openFile(site.file('a.js'));
  const {draft} = workspace.state.current;
  await moveItem(project, item('a.js'), 'data/a.json');
  expect(workspace.state.current.file).toMatchObject({
    name: 'data/a.json',
    type: 'json',
  });
  expect(workspace.state.current.draft).toBe(draft);

  answering('Delete', 'Delete', 'Delete');
  for (const next of ['style.css', 'index.html', undefined]) {
    await deleteItem(project, item(shown()));
    await settled();
    expect(shown()).toBe(next);
  }
  await createFile(project, 'new.html');
  await settled();
  expect(shown()).toBe('new.html');
});

test('a project that grows large keeps its tabs, which can then be closed', async () => {
  const names = [...'abcdefgh'].map(letter => `${letter}.js`);
  const site = await openProject(
    Object.fromEntries(names.map(name => [name, ''])),
  );
  const {workspace, tabs, shown} = await enter(site);
  await workspace.openFile(await createFile(site.project, 'i.js'));
  expect(tabs()).toEqual([...names, 'i.js']);
  await workspace.closeTab(site.file('i.js').id);
  expect([shown(), tabs()]).toEqual(['h.js', names]);
  expect((await enter(site)).tabs()).toEqual(['a.js']);
});
