import {MB} from '../../../src/domain/limits';
import {allFolders} from '../../../src/domain/project/projectTree';
import {useToast} from '../../../src/stores/toasts';
import {
  addFilesToProject,
  createFile,
  createFolder,
  deleteItem,
  projectSite,
} from '../../../src/stores/workspace';
import {answering, openProject} from './support';

const undo = () => useToast.getState().toast.action.onPress();

describe('adding files', () => {
  const css = content => [{name: 'STYLE.css', content}];

  test('a clash can be cancelled, kept beside, or replaced after a snapshot', async () => {
    const {project, type, stored, history} = await openProject({
      'style.css': 'old',
    });
    await type('style.css', 'typed');
    answering(null, 'Keep both', 'Replace');
    expect(await addFilesToProject(project.id, css('no'))).toEqual([]);
    await addFilesToProject(project.id, css('beside'));
    await addFilesToProject(project.id, css('new'));
    expect(await stored()).toEqual({
      'style.css': 'new',
      'STYLE-2.css': 'beside',
    });
    expect(await history('style.css')).toEqual([
      'restore: typed',
      'autosave: old',
    ]);
  });

  test('it works on a closed project, and uses folders as they are spelled', async () => {
    const {project, close, stored} = await openProject({'img/a.png': 'AAAA'});
    await close();
    const asked = answering('Replace');
    await addFilesToProject(project.id, [
      {name: 'img/A.PNG', content: 'BBBB'},
      {name: 'IMG/b.png', content: 'CCCC'},
      {name: 'IMG/b.png', content: 'DDDD'},
    ]);
    expect(asked[0].message).toMatch('cannot be brought back');
    expect(await stored()).toEqual({
      'img/a.png': 'BBBB',
      'img/b.png': 'CCCC',
      'img/b-2.png': 'DDDD',
    });
  });

  test('past a limit it names the limit and adds nothing', async () => {
    const {project, stored} = await openProject({'a.js': ''});
    const add = (count, content) =>
      addFilesToProject(
        project.id,
        Array.from({length: count}, (_, at) => ({name: `${at}.txt`, content})),
      );
    await expect(add(2000, '')).rejects.toThrow('at most 2,000 files');
    await expect(add(6, 'x'.repeat(9 * MB))).rejects.toThrow('at most 50 MB');
    await expect(add(1, 'x'.repeat(10 * MB + 1))).rejects.toThrow('10 MB');
    expect(await stored()).toEqual({'a.js': ''});

    expect(await add(1999, '')).toHaveLength(1999);
    await expect(createFile(project, 'b.js')).rejects.toThrow('2,000 files');
  });
});

describe('deleting', () => {
  test('Undo brings back a folder with unsaved text, versions and empty folders, even after leaving', async () => {
    const site = await openProject({
      'js/a.js': 'start',
      'js/b.js': 'b',
      'json.js': '',
    });
    const {repository, project, item, file, type, stored, history} = site;
    await createFolder(project, 'js/empty');
    await type('js/a.js', 'typed');
    await project.snapshot(file('js/a.js'), 'format', 'typed');
    const versions = await history('js/a.js');
    const {id} = file('js/a.js');
    await type('js/a.js', 'unsaved');

    answering('Delete');
    await deleteItem(project, item('js'));
    expect(await stored()).toEqual({'json.js': ''});
    expect(await repository.versions.list(id)).toEqual([]);

    await site.close();
    await undo();
    expect(await stored()).toEqual({
      'js/a.js': 'unsaved',
      'js/b.js': 'b',
      'json.js': '',
    });
    expect(await repository.files.listFolders(project.id)).toEqual([
      'js/empty',
    ]);
    expect(versions).toEqual(['format: typed', 'autosave: start']);
    expect(
      (await repository.versions.list(id)).map(({reason}) => reason),
    ).toEqual(['format', 'autosave']);
  });

  test('Undo spares a new file of the same name, and is offered again if it fails', async () => {
    const {repository, project, item, stored} = await openProject({
      'css/a.css': 'old',
    });
    answering(null, 'Delete');
    await deleteItem(project, item('css/a.css'));
    expect(await stored()).toEqual({'css/a.css': 'old'});
    await deleteItem(project, item('css/a.css'));
    expect(allFolders(project.tree.getState())).toEqual(['css']);

    await createFile(project, 'css/a.css');
    jest
      .spyOn(repository.files, 'change')
      .mockRejectedValueOnce(new Error('Full.'));
    await undo();
    expect(useToast.getState().toast.message).toMatch('Full.');
    await undo();
    expect(await stored()).toEqual({'css/a.css': '', 'css/a-2.css': 'old'});
  });
});

describe('the site', () => {
  test('a stamp changes with the text of its own file, and with nothing else', async () => {
    const {project, file, type} = await openProject({'a.js': 'a', 'b.js': 'b'});
    const changes = [];
    project.site.subscribe(change => changes.push(change));
    const [a, b] = project.site.files();
    await project.draftOf(file('b.js'));
    const draft = await type('a.js', 'typed');
    const [typed] = project.site.files();
    await draft.save();
    await createFile(project, 'c.js');
    expect(typed.stamp).not.toBe(a.stamp);
    expect(project.site.files().slice(0, 2)).toEqual([typed, b]);
    expect(changes).toEqual(['typing', 'other']);
  });

  test("an export reads unsaved text, and the project's own Bootstrap wins", async () => {
    const own = 'bootstrap/bootstrap.min.css';
    const {project, type} = await openProject({[own]: 'mine'});
    await type(own, 'unsaved');
    const site = await projectSite(project.id);
    expect(await site.read(own)).toBe('unsaved');
    expect(site.files().filter(({path}) => path === own)).toHaveLength(1);
    expect(await site.read('bootstrap/LICENSE.txt')).toMatch('MIT');
    await expect(site.read('gone.css')).rejects.toThrow('gone.css');
  });
});
