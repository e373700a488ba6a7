import {create} from 'zustand';

/** The sheets and dialogs that are open, the topmost last. */
export const useOverlays = create<{open: string[]}>(() => ({open: []}));

/** Returns a function that takes it off again. */
export function stackOverlay(id: string) {
  useOverlays.setState(({open}) => ({open: [...open, id]}));
  return () =>
    useOverlays.setState(({open}) => ({
      open: open.filter(each => each !== id),
    }));
}
