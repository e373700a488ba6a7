import {useEffect, useEffectEvent} from 'react';
import {onBack} from '../../native/back';

/** While `active`, the system's Back calls `close` and leaves no screen. */
export function useBack(close: (() => void) | undefined, active = true) {
  const closeLatest = useEffectEvent(() => close?.());
  useEffect(() => (active ? onBack(() => closeLatest()) : undefined), [active]);
}
