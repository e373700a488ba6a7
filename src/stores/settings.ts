import {create} from 'zustand';
import {createQueue} from '../domain/queue';
import {DEFAULT_SETTINGS, type Settings} from '../domain/settings';
import {repository} from './repository';
import {attempt} from './toasts';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

const enqueue = createQueue();

export async function loadSettings() {
  useSettings.setState(await repository().settings.load());
}

/** Takes effect at once. Of a quick run of changes, as in a pinch, the last is stored. */
export async function changeSettings(changes: Partial<Settings>) {
  useSettings.setState(changes);
  const changed = useSettings.getState();
  await enqueue(async () => {
    if (changed === useSettings.getState()) {
      await attempt('The setting could not be saved.', () =>
        repository().settings.save(changed),
      );
    }
  });
}
