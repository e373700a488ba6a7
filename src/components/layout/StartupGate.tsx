import type {PropsWithChildren} from 'react';
import {describeError} from '../../domain/wording';
import {useStartup} from '../../stores/startup';
import {Failure, Loading} from '../common';
import {Screen} from './Screen';

/** Paints nothing until the stored theme is known, so no other one flashes by. */
export function StartupGate({children}: PropsWithChildren) {
  const startup = useStartup();
  switch (startup.phase) {
    case 'ready':
      return children;
    case 'opening':
      return <Loading />;
    case 'failed':
      return (
        <Screen>
          <Failure
            title="Your work could not be opened"
            message={`Nothing was deleted. ${describeError(startup.error)}`}
            onRetry={startup.retry}
          />
        </Screen>
      );
  }
}
