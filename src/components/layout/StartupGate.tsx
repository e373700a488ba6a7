import AppWindow from 'lucide-react-native/icons/app-window';
import type {PropsWithChildren} from 'react';
import type {StorageFault} from '../../domain/data/storageError';
import {useStartup} from '../../stores/startup';
import {EmptyState, Failure, Loading} from '../common';
import {Screen} from './Screen';

const TITLES: Partial<Record<StorageFault, string>> = {
  full: 'Storage is full',
  damaged: 'Your work could not be read',
  newer: 'Tagwren needs an update',
  unsupported: 'Tagwren cannot save here',
};

/** Paints nothing until the stored theme is known, so no other one flashes by. */
export function StartupGate({children}: PropsWithChildren) {
  const startup = useStartup();
  switch (startup.phase) {
    case 'ready':
      return children;
    case 'opening':
      return <Loading />;
    case 'waitingForTab':
      return (
        <Screen>
          <EmptyState
            glyph={AppWindow}
            title="Open in another tab"
            message="Tagwren works in one tab at a time. Close the other, and your work opens here by itself."
          />
        </Screen>
      );
    case 'failed':
      return (
        <Screen>
          <Failure
            title={
              TITLES[startup.error.fault] ?? 'Your work could not be opened'
            }
            message={`${startup.error.message} Nothing was deleted.`}
            onRetry={startup.retry}
          />
        </Screen>
      );
  }
}
