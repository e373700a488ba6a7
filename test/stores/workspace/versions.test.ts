import {createProject, useProjects} from '../../../src/stores/projects';
import {useToast} from '../../../src/stores/toasts';
import {listVersions, restoreVersion} from '../../../src/stores/workspace';
import {holdProject} from '../../../src/stores/workspace/openProjects';
import {answering, openProject} from './support';

const MINUTE = 60_000;

test('the first snapshot is of the text before editing, then one every five minutes', async () => {
  const {type, history, stored} = await openProject({'a.js': 'start'});
  jest.useFakeTimers();
  for (let minute = 0; minute <= 11; minute++) {
    await type('a.js', `minute ${minute}`);
    await jest.advanceTimersByTimeAsync(MINUTE);
  }
  expect(await history('a.js')).toEqual([
    'autosave: minute 9',
    'autosave: minute 4',
    'autosave: start',
  ]);
  expect(await stored()).toEqual({'a.js': 'minute 11'});
});

test('the five minutes outlast closing the project, and a clock set back does not stop snapshots', async () => {
  const {project, file, type, close, history} = await openProject({
    'a.js': '0',
  });
  jest.useFakeTimers();
  await type('a.js', '1');
  await close();

  const again = await holdProject(project.id);
  const draft = await again.project.draftOf(file('a.js'));
  draft.type('2', draft.epoch);
  await draft.save();
  expect(await history('a.js')).toEqual(['autosave: 0']);

  jest.setSystemTime(Date.now() - 600 * MINUTE);
  draft.type('3', draft.epoch);
  await again.release();
  expect(await history('a.js')).toContain('autosave: 2');
});

test('a save that fails does not use up its snapshot', async () => {
  const {repository, type, history} = await openProject({'a.js': 'start'});
  jest
    .spyOn(repository.files, 'save')
    .mockRejectedValueOnce(new Error('Full.'));
  const draft = await type('a.js', 'typed');
  expect([await draft.save(), await draft.save()]).toEqual([false, true]);
  expect(await history('a.js')).toEqual(['autosave: start']);
});

test('a snapshot before Format comes after the one of the text before editing', async () => {
  const {project, file, type, history} = await openProject({'a.js': 'start'});
  await type('a.js', 'a( )');
  await project.snapshot(file('a.js'), 'format', 'a( )');
  await (await type('a.js', 'a();')).save();
  expect(await history('a.js')).toEqual(['format: a( )', 'autosave: start']);
});

test('the oldest of 30 versions can be restored, though its own Restore prunes it', async () => {
  const {project, file, history, stored} = await openProject({'a.js': 'now'});
  for (let number = 1; number <= 30; number++) {
    await project.snapshot(file('a.js'), 'format', `text ${number}`);
  }
  answering('Restore');
  const oldest = (await listVersions(file('a.js').id)).at(-1);
  expect(await restoreVersion(oldest)).toBe(true);
  expect(await stored()).toEqual({'a.js': 'text 1'});
  const versions = await history('a.js');
  expect([versions.length, versions[0]]).toEqual([30, 'restore: now']);
});

test('Restore changes nothing if cancelled, or if the present text cannot be kept', async () => {
  const {repository, file, type} = await openProject({'a.js': 'start'});
  const draft = await type('a.js', 'precious');
  const [version] = await listVersions(file('a.js').id);
  answering(null, 'Restore');
  expect(await restoreVersion(version)).toBe(false);
  jest.spyOn(repository.versions, 'add').mockRejectedValue(new Error('Full.'));
  expect(await restoreVersion(version)).toBe(false);
  expect(draft.text).toBe('precious');
  expect(useToast.getState().toast.message).toBe('Nothing was restored. Full.');
});

test('typing moves a project to the top of the list; moving the cursor does not', async () => {
  const {project, file, type} = await openProject({'a.js': '1\n2'});
  await createProject('Newer', 'blank', []);
  const order = () =>
    useProjects
      .getState()
      .projects.slice(0, 2)
      .map(({name}) => name);
  const draft = await project.draftOf(file('a.js'));
  draft.moveCursor(2, 1);
  await draft.save();
  expect(order()).toEqual(['Newer', 'Site']);
  await (await type('a.js', '3')).save();
  expect(order()).toEqual(['Site', 'Newer']);
});
