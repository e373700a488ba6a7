import {create} from 'zustand';
import type {Repository} from '../domain/data/repository';
import {toStorageError, type StorageError} from '../domain/data/storageError';
import {loadProjects} from './projects';
import {connectRepository} from './repository';
import {loadSettings} from './settings';

type Startup =
  | {phase: 'opening' | 'waitingForTab' | 'ready'}
  | {phase: 'failed'; error: StorageError; retry(): void};

export const useStartup = create<Startup>(() => ({phase: 'opening'}));

const enter = (startup: Startup) => useStartup.setState(startup, true);

export async function startUp(
  open: (onWait: () => void) => Promise<Repository>,
) {
  enter({phase: 'opening'});
  try {
    connectRepository(await open(() => enter({phase: 'waitingForTab'})));
    await Promise.all([loadSettings(), loadProjects()]);
    enter({phase: 'ready'});
  } catch (error) {
    enter({
      phase: 'failed',
      error: toStorageError(error),
      retry: () => startUp(open),
    });
  }
}
