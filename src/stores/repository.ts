import type {Repository} from '../domain/data/repository';

let connected: Repository | null = null;

export function connectRepository(opened: Repository) {
  connected = opened;
}

export function repository(): Repository {
  if (!connected) {
    throw new Error('The database is not open yet.');
  }
  return connected;
}
