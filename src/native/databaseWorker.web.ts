import type {Driver, SqlRow, Statement} from '../domain/data/database';
import type {StorageError} from '../domain/data/storageError';
import {createQueue} from '../domain/queue';
import {explainFailure, openDatabaseFile} from './databaseFile.web';

export type DatabaseRequest =
  | {type: 'open'}
  | {type: 'read'; query: Statement}
  | {type: 'batch'; statements: Statement[]};

/** There is one for each request, in the same order. */
export type DatabaseReply =
  {rows: SqlRow[]} | Pick<StorageError, 'fault' | 'detail'>;

let opening: Promise<Driver> | undefined;

async function answer(request: DatabaseRequest): Promise<DatabaseReply> {
  try {
    const driver = await (opening ??= openDatabaseFile());
    if (request.type === 'batch') {
      await driver.batch(request.statements);
    }
    return {
      rows: request.type === 'read' ? await driver.read(request.query) : [],
    };
  } catch (error) {
    const {fault, detail} = explainFailure(error);
    return {fault, detail};
  }
}

const enqueue = createQueue();

globalThis.onmessage = ({data}: MessageEvent<DatabaseRequest>) => {
  enqueue(async () => globalThis.postMessage(await answer(data)));
};
