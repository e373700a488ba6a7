import {MB} from '../../../src/domain/limits';
import {openRepository} from '../../../src/storage';
import {sql} from '../../../src/storage/statements';
import {addSite, aDocument, aProject, aSave, at, aVersion} from '../samples';
import {fillStage} from './stages';

/** Leaves out empty tables. */
async function countRows(driver) {
  const counts = {};
  const names = await driver.read(
    sql("SELECT name FROM sqlite_master WHERE type = 'table'"),
  );
  for (const {name} of names) {
    const [{total}] = await driver.read(
      sql(`SELECT count(*) AS total FROM ${name}`),
    );
    if (total > 0) {
      counts[name] = total;
    }
  }
  return counts;
}

function watched(driver) {
  const seen = {statements: [], rows: []};
  return {
    seen,
    async read(query) {
      const rows = await driver.read(query);
      seen.statements.push(query);
      seen.rows.push(...rows);
      return rows;
    },
    batch(statements) {
      seen.statements.push(...statements);
      return driver.batch(statements);
    },
  };
}

export function tables(openDriver) {
  test('no row outlives its owner, even after late saves', async () => {
    const driver = await openDriver();
    const repository = await openRepository(driver);
    const {project, file} = await addSite(repository);
    const document = aDocument();
    await repository.documents.add(document);
    await repository.learning.save({drafts: [{key: 'a', content: 'try'}]});
    for (let minute = 1; minute <= 33; minute++) {
      await repository.files.save(aSave(file, `${minute}`, minute, 'autosave'));
    }
    expect(await countRows(driver)).toMatchObject({
      fileParts: 1,
      versions: 30,
      versionParts: 30,
    });

    await repository.projects.remove(project.id);
    await repository.documents.remove(document.id);
    await repository.learning.reset();
    await repository.files.save(aSave(file, 'late', 40, 'format'));
    await repository.versions.add(aVersion(file, 'late', 41));
    await repository.documents.save(document.id, 'late', at(42));
    expect(await countRows(driver)).toEqual({});
  });

  test('an interrupted stage is cleared at the next start', async () => {
    const driver = await openDriver();
    const repository = await openRepository(driver);
    await addSite(repository);
    await fillStage(repository);
    await openRepository(driver);
    expect(await countRows(driver)).toEqual({
      projects: 1,
      files: 1,
      fileParts: 1,
    });
  });

  test('listing, copying, snapshots and cursor saves carry no content', async () => {
    const driver = await openDriver();
    const {project, file} = await addSite(
      await openRepository(driver),
      'x'.repeat(MB),
    );
    const watcher = watched(driver);
    const repository = await openRepository(watcher);
    await repository.projects.list();
    await repository.files.list(project.id);
    await repository.files.saveCursor(file.id, 2);
    await repository.projects.duplicate(project.id, aProject('Copy'));
    await repository.files.save(aSave(file, 'short', 1, 'autosave'));
    await repository.versions.list(file.id);
    expect(JSON.stringify(watcher.seen).length).toBeLessThan(10_000);
  });

  test('work on one project scans no table', async () => {
    const driver = await openDriver();
    const watcher = watched(driver);
    const repository = await openRepository(watcher);
    const {project, file} = await addSite(repository);
    watcher.seen.statements.length = 0;
    await repository.files.list(project.id);
    await repository.files.listFolders(project.id);
    await repository.files.read(file.id);
    await repository.files.save(aSave(file, 'new', 1, 'autosave'));
    await repository.versions.list(file.id);
    await repository.projects.duplicate(project.id, aProject('Copy'));
    await repository.projects.remove(project.id);

    const steps = [];
    for (const {sql: text, values} of watcher.seen.statements) {
      const plan = await driver.read(
        sql(`EXPLAIN QUERY PLAN ${text}`, ...values),
      );
      steps.push(...plan.map(({detail}) => detail));
    }
    expect(steps).toContainEqual(expect.stringMatching(/^SEARCH/));
    expect(
      steps.filter(step => /^SCAN (?!SUBQUERY|previous)/.test(step)),
    ).toEqual([]);
  });
}
