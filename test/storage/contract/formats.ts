import {readFileSync} from 'node:fs';
import {openRepository} from '../../../src/storage';
import {databaseOver} from '../../../src/storage/database';
import {migrate, MIGRATIONS} from '../../../src/storage/migrations';
import {sql} from '../../../src/storage/statements';
import {aSave, historyOf, readEverything} from '../samples';

export const fixtureBytes = format =>
  readFileSync(`test/fixtures/databases/format-${format}.db`);

const fixtureContents = format =>
  require(`../../fixtures/databases/format-${format}.json`);

const formatOf = async driver =>
  (await driver.read(sql('PRAGMA user_version')))[0].user_version;

const nextMigration = ['CREATE TABLE pins (id TEXT)'];

export function formats(openDriver) {
  test.each(MIGRATIONS.map((_, index) => index + 1))(
    'a database of format %i opens whole, and takes new work',
    async format => {
      const repository = await openRepository(
        await openDriver(fixtureBytes(format)),
      );
      const everything = await readEverything(repository);
      expect(everything).toMatchObject(fixtureContents(format));

      const [file] = everything.projects[0].files;
      await repository.files.save(aSave(file, 'new', 99, 'format'));
      expect((await historyOf(repository, file))[0]).toBe(file.content);
    },
  );

  test('a newer format is refused without a write', async () => {
    const driver = await openDriver(fixtureBytes(1));
    await migrate(databaseOver(driver), [...MIGRATIONS, nextMigration]);
    expect(await formatOf(driver)).toBe(MIGRATIONS.length + 1);
    const batch = jest.fn();
    await expect(openRepository({...driver, batch})).rejects.toMatchObject({
      fault: 'newer',
    });
    expect(batch).not.toHaveBeenCalled();
  });

  test('a migration that fails leaves the old format whole', async () => {
    const driver = await openDriver(fixtureBytes(1));
    const broken = [...MIGRATIONS, ['DELETE FROM projects'], ['NOT SQL']];
    await expect(migrate(databaseOver(driver), broken)).rejects.toThrow();
    expect(await formatOf(driver)).toBe(1);
    expect(await readEverything(await openRepository(driver))).toMatchObject(
      fixtureContents(1),
    );
  });
}
