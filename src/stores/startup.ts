import {create} from 'zustand';
import type {Repository} from '../domain/repository';
import {loadProjects} from './projects';
import {connectRepository} from './repository';
import {loadSettings} from './settings';

type Startup =
  | {phase: 'opening' | 'ready'}
  | {phase: 'failed'; error: unknown; retry(): void};

export const useStartup = create<Startup>(() => ({phase: 'opening'}));

export async function startUp(open: () => Promise<Repository>) {
  useStartup.setState({phase: 'opening'}, true);
  try {
    connectRepository(await open());
    await Promise.all([loadSettings(), loadProjects()]);
    useStartup.setState({phase: 'ready'}, true);
  } catch (error) {
    const retry = () => startUp(open);
    useStartup.setState({phase: 'failed', error, retry}, true);
  }
}
