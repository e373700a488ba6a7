import {addSite, aSave, aVersion, historyOf, infoOf} from '../samples';

async function addThirty(repository, file) {
  for (let minute = 10; minute < 40; minute++) {
    await repository.versions.add(aVersion(file, `at ${minute}`, minute));
  }
}

export function versions(open) {
  test('a save’s snapshot holds the text that it replaced', async () => {
    const repository = await open();
    const {file} = await addSite(repository, 'before');
    const save = aSave(file, 'after', 1, 'autosave');
    await repository.files.save(save);
    expect(await repository.versions.list(file.id)).toEqual([save.snapshot]);
    expect(await historyOf(repository, file)).toEqual(['before']);
  });

  test('of two in the same instant, the later is listed first', async () => {
    const repository = await open();
    const {file} = await addSite(repository);
    const first = aVersion(file, 'a', 1, 'format');
    const second = aVersion(file, 'b', 1, 'restore');
    await repository.versions.add(first);
    await repository.versions.add(second);
    expect(await repository.versions.list(file.id)).toEqual(
      [second, first].map(infoOf),
    );
  });

  test('skips only an autosave that repeats the newest', async () => {
    const repository = await open();
    const {file} = await addSite(repository, 'a');
    await repository.versions.add(aVersion(file, 'a', 1));
    await repository.versions.add(aVersion(file, 'a', 2));
    await repository.files.save(aSave(file, 'b', 3, 'autosave'));
    expect(await historyOf(repository, file)).toEqual(['a']);

    await repository.versions.add(aVersion(file, 'a', 4, 'format'));
    await repository.versions.add(aVersion(file, '', 5));
    await repository.versions.add(aVersion(file, '', 6));
    await repository.versions.add(aVersion(file, 'a', 7));
    expect(await historyOf(repository, file)).toEqual(['a', '', 'a', 'a']);
  });

  test('tells long texts apart by their ends', async () => {
    const repository = await open();
    const {file} = await addSite(repository);
    const start = 'x'.repeat(256 * 1024);
    for (const [minute, end] of ['', 'a', 'a', 'b', ''].entries()) {
      await repository.versions.add(aVersion(file, start + end, minute));
    }
    const history = await historyOf(repository, file);
    expect(history.map(text => text.slice(start.length))).toEqual([
      '',
      'b',
      'a',
      '',
    ]);
  });

  test('each file keeps its newest 30', async () => {
    const repository = await open();
    const other = await addSite(repository);
    await repository.versions.add(aVersion(other.file, 'other', 0));
    const {file} = await addSite(repository, 'stored');
    await addThirty(repository, file);
    await repository.versions.add(aVersion(file, 'at 40', 40));
    await repository.files.save(aSave(file, 'new', 41, 'restore'));

    const history = await historyOf(repository, file);
    expect(history).toHaveLength(30);
    expect([history[0], history[29]]).toEqual(['stored', 'at 12']);
    expect(await historyOf(repository, other.file)).toEqual(['other']);
  });

  test('a snapshot survives a clock that was set back', async () => {
    const repository = await open();
    const {file} = await addSite(repository);
    await addThirty(repository, file);
    await repository.versions.add(aVersion(file, 'precious', 1, 'restore'));
    const history = await historyOf(repository, file);
    expect(history).toHaveLength(30);
    expect(history).toContain('precious');
  });
}
