import {toStorageError} from '../../../src/domain/data/storageError';
import {MB} from '../../../src/domain/limits';
import {openRepository} from '../../../src/storage';
import {sql} from '../../../src/storage/statements';
import {addSite, aSave, readEverything} from '../samples';
import {fixtureBytes} from './formats';
import {fillStage} from './stages';

const PAGE_BYTES = 4096;

// SQLite takes the pages that it already has as the least limit.
const limitPages = (driver, count) =>
  driver.read(sql(`PRAGMA max_page_count = ${count}`));

export function faults(openDriver) {
  test('a full disk is named, loses nothing, and the save works once there is room', async () => {
    const driver = await openDriver();
    const repository = await openRepository(driver);
    const {file} = await addSite(repository);
    const before = await readEverything(repository);
    const save = aSave(file, 'x'.repeat(MB / 4) + 'end', 1, 'autosave');

    await limitPages(driver, 1);
    await expect(repository.files.save(save)).rejects.toThrow(
      /^There is no storage space left/,
    );
    expect(await readEverything(await openRepository(driver))).toEqual(before);

    await limitPages(driver, 100_000);
    await repository.files.save(save);
    expect(await repository.files.read(file.id)).toBe(save.content);
  });

  test('a first start on a full disk can be tried again', async () => {
    const driver = await openDriver();
    await limitPages(driver, 5);
    await expect(openRepository(driver)).rejects.toMatchObject({fault: 'full'});
    await limitPages(driver, 100_000);
    const repository = await openRepository(driver);
    expect(await repository.projects.list()).toEqual([]);
  });

  test('work opens though there is no room to clear an interrupted import', async () => {
    const driver = await openDriver();
    const first = await openRepository(driver);
    const {project} = await addSite(first);
    await fillStage(first);
    const batch = () => Promise.reject(new Error('database or disk is full'));
    const repository = await openRepository({...driver, batch});
    expect(await repository.projects.list()).toEqual([project]);
  });

  test.each([
    ['header', bytes => bytes.fill(7, 0, 100)],
    ['tables', bytes => bytes.fill(7, PAGE_BYTES, 3 * PAGE_BYTES)],
    ['length', bytes => bytes.subarray(0, 5 * PAGE_BYTES)],
  ])(
    'a file with damage to its %s is called damaged',
    async (_part, damage) => {
      const outcome = await openDriver(damage(fixtureBytes(1)))
        .then(openRepository)
        .catch(toStorageError);
      expect(outcome.fault).toBe('damaged');
    },
  );
}
