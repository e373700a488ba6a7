import {
  addSite,
  aFile,
  aProject,
  aSave,
  at,
  aVersion,
  infoOf,
} from '../samples';

export function projects(open) {
  test('lists the most recently changed first', async () => {
    const repository = await open();
    const old = aProject('Old', 1);
    const recent = {...aProject('Recent', 5), imported: true};
    await repository.projects.add(recent, []);
    await repository.projects.add(old, []);
    expect(await repository.projects.list()).toEqual([recent, old]);

    const name = "'); DROP TABLE projects; --";
    await repository.projects.rename(old.id, name, at(9));
    expect(await repository.projects.list()).toEqual([
      {...old, name, updatedAt: at(9)},
      recent,
    ]);
  });

  test('adds nothing of a project if one of its files is refused', async () => {
    const repository = await open();
    const project = aProject();
    const file = aFile(project);
    await expect(
      repository.projects.add(project, [file, file]),
    ).rejects.toThrow();
    expect(await repository.projects.list()).toEqual([]);
    expect(await repository.files.list(project.id)).toEqual([]);
  });

  test('takes 2,000 files at once, and keeps their order', async () => {
    const repository = await open();
    const project = aProject();
    const files = Array.from({length: 2000}, (_, n) =>
      aFile(project, `${2000 - n}.css`, `/* ${n} */`),
    );
    await repository.projects.add(project, files);
    expect(await repository.files.list(project.id)).toEqual(files.map(infoOf));
    expect(await repository.files.read(files[1999].id)).toBe('/* 1999 */');
  });

  test('a duplicate has files and folders of its own, and no versions', async () => {
    const repository = await open();
    const {project, file} = await addSite(repository);
    const empty = aFile(project, 'a.css', '');
    await repository.files.change(
      project.id,
      {add: [empty], addFolders: ['img']},
      at(1),
    );
    await repository.versions.add(aVersion(file, 'old', 1));
    const copy = aProject('Site copy', 2);
    await repository.projects.duplicate(project.id, copy);
    await repository.files.save(aSave(file, 'changed', 3));
    await repository.projects.remove(project.id);

    const copies = await repository.files.list(copy.id);
    expect(copies).toEqual(
      [file, empty].map(source => ({
        ...infoOf(source),
        id: expect.any(String),
        projectId: copy.id,
      })),
    );
    expect(await repository.files.read(copies[0].id)).toBe(file.content);
    expect(await repository.files.read(copies[1].id)).toBe('');
    expect(await repository.versions.list(copies[0].id)).toEqual([]);
    expect(await repository.files.listFolders(copy.id)).toEqual(['img']);
  });

  test('refuses to duplicate a project that is gone', async () => {
    const repository = await open();
    await expect(
      repository.projects.duplicate('gone', aProject()),
    ).rejects.toMatchObject({fault: 'missing'});
    expect(await repository.projects.list()).toEqual([]);
  });

  test('deleting takes all that belongs to the project, and nothing else', async () => {
    const repository = await open();
    const other = await addSite(repository);
    const {project, file} = await addSite(repository);
    const version = aVersion(file, 'old', 1);
    await repository.versions.add(version);
    await repository.files.change(project.id, {addFolders: ['img']}, at(1));
    await repository.previewMarks.write(project.id, 'hung');
    await repository.projects.remove(project.id);

    expect(await repository.projects.list()).toEqual([other.project]);
    expect(await repository.files.listFolders(project.id)).toEqual([]);
    expect(await repository.previewMarks.read(project.id)).toBeNull();
    await expect(repository.files.read(file.id)).rejects.toThrow('no longer');
    await expect(repository.versions.read(version.id)).rejects.toThrow(
      'no longer',
    );
    expect(await repository.files.read(other.file.id)).toBe(other.file.content);
  });
}
