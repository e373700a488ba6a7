import {wasmDriver} from '../../src/native/databaseWasm.web';
import {openRepository} from '../../src/storage';
import {connectRepository} from '../../src/stores/repository';

/** The browser's driver over a new database in memory. */
export async function memoryDriver() {
  const sqlite = await globalThis.loadSqlite();
  return wasmDriver(new sqlite.oo1.DB());
}

/** Connects the stores to real SQLite. Pass the same driver again for a restart. */
export async function connectTestRepository(driver?) {
  const repository = await openRepository(driver ?? (await memoryDriver()));
  connectRepository(repository);
  return repository;
}
