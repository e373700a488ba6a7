import {useState} from 'react';
import {useShortWindow} from './useShortWindow';

export interface Folding {
  folded: boolean;
  toggle(): void;
}

/**
 * On a short phone an exercise's explanation folds away, on request or once
 * typing has begun, so that the edit and its result have room.
 */
export function useFolding(id: string, typing: boolean): Folding | undefined {
  const short = useShortWindow();
  const [fold, setFold] = useState({id, folded: false, typing});
  if (fold.id !== id) {
    setFold({id, folded: false, typing});
  } else if (fold.typing !== typing) {
    setFold({id, folded: fold.folded || typing, typing});
  }
  const toggle = () => setFold({...fold, folded: !fold.folded});
  return short ? {folded: fold.folded, toggle} : undefined;
}
