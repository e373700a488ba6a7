import {
  addSite,
  aFile,
  aProject,
  aSave,
  at,
  aVersion,
  historyOf,
  infoOf,
  readEverything,
} from '../samples';

export function files(open) {
  test('a save stores the text and moves the project’s time', async () => {
    const repository = await open();
    const {project, file} = await addSite(repository);
    await repository.files.save(aSave(file, 'né', 7));
    expect(await repository.files.read(file.id)).toBe('né');
    expect(await repository.files.list(project.id)).toEqual([
      {...infoOf(file), size: 3, cursorLine: 3, updatedAt: at(7)},
    ]);
    expect(await repository.projects.list()).toEqual([
      {...project, updatedAt: at(7)},
    ]);
  });

  test('several files can be saved at once', async () => {
    const repository = await open();
    const {project, file} = await addSite(repository);
    const other = aFile(project, 'a.js');
    await repository.files.change(project.id, {add: [other]}, at(1));
    await repository.files.save(aSave(file, 'one', 2), aSave(other, 'two', 2));
    expect(await repository.files.read(file.id)).toBe('one');
    expect(await repository.files.read(other.id)).toBe('two');
  });

  test('a cursor save changes nothing else', async () => {
    const repository = await open();
    const {project, file} = await addSite(repository);
    await repository.files.saveCursor(file.id, 80);
    expect(await repository.files.list(project.id)).toEqual([
      {...infoOf(file), cursorLine: 80},
    ]);
    expect(await repository.projects.list()).toEqual([project]);
  });

  test('a late save does not bring a deleted file back', async () => {
    const repository = await open();
    const {project, file} = await addSite(repository);
    await repository.files.change(project.id, {remove: [file.id]}, at(1));
    const before = await readEverything(repository);
    await repository.files.save(aSave(file, 'late', 2, 'autosave'));
    await repository.versions.add(aVersion(file, 'late', 3));
    expect(await readEverything(repository)).toEqual(before);
    expect(await repository.versions.list(file.id)).toEqual([]);
  });

  test('one change can add, rename and remove files and folders', async () => {
    const repository = await open();
    const {project, file} = await addSite(repository);
    const doomed = aFile(project, 'a.js');
    await repository.files.change(
      project.id,
      {add: [doomed], addFolders: ['old', 'kept']},
      at(1),
    );
    const added = aFile(project, 'a.js', 'new');
    const renamed = {id: file.id, name: 'kept/page.php', type: 'php'};
    await repository.files.change(
      project.id,
      {
        add: [added],
        rename: [renamed],
        remove: [doomed.id],
        addFolders: ['kept', 'css'],
        removeFolders: ['old'],
      },
      at(2),
    );
    expect(await repository.files.list(project.id)).toEqual([
      {...infoOf(file), ...renamed},
      infoOf(added),
    ]);
    expect(await repository.files.listFolders(project.id)).toEqual([
      'css',
      'kept',
    ]);
    expect(await repository.projects.list()).toEqual([
      {...project, updatedAt: at(2)},
    ]);
  });

  test('a deleted file can be put back with its history', async () => {
    const repository = await open();
    const {project, file} = await addSite(repository);
    const history = [
      aVersion(file, 'c', 2),
      aVersion(file, 'b', 1),
      aVersion(file, 'a', 1),
    ];
    await repository.files.change(project.id, {addVersions: history}, at(3));
    await repository.files.change(project.id, {remove: [file.id]}, at(4));
    await repository.files.change(
      project.id,
      {add: [file], addVersions: history},
      at(5),
    );
    expect(await repository.files.read(file.id)).toBe(file.content);
    expect(await historyOf(repository, file)).toEqual(['c', 'b', 'a']);
  });

  test('a change that fails part of the way changes nothing', async () => {
    const repository = await open();
    const {project, file} = await addSite(repository);
    const before = await readEverything(repository);
    const changes = {remove: [file.id], add: [aFile(aProject('Gone'))]};
    await expect(
      repository.files.change(project.id, changes, at(1)),
    ).rejects.toMatchObject({fault: 'missing'});
    expect(await readEverything(repository)).toEqual(before);
  });

  test('calls take effect in the order they were made', async () => {
    const repository = await open();
    const {file} = await addSite(repository);
    const results = await Promise.all([
      repository.files.save(aSave(file, 'one', 1)),
      repository.files.read(file.id),
      repository.files.save(aSave(file, 'two', 2)),
      repository.files.read(file.id),
    ]);
    expect(results).toEqual([undefined, 'one', undefined, 'two']);
  });
}
