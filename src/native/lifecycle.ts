import {AppState} from 'react-native';

/** Reports the app coming to the front, and leaving it perhaps for good. */
export function onForegroundChange(listener: (inFront: boolean) => void) {
  const subscription = AppState.addEventListener('change', state =>
    listener(state === 'active'),
  );
  return () => subscription.remove();
}
