import {wasmDriver} from '../../src/native/databaseWasm.web';
import {openRepository} from '../../src/storage';
import {connectRepository} from '../../src/stores/repository';

/** The browser's driver over a database in memory: a new one, or a file's bytes. */
export const memoryDriver = async (bytes?: Uint8Array) =>
  wasmDriver(await globalThis.openWasmDatabase(bytes));

/** Connects the stores to real SQLite. Pass the same driver again for a restart. */
export async function connectTestRepository(driver?) {
  const repository = await openRepository(driver ?? (await memoryDriver()));
  connectRepository(repository);
  return repository;
}
