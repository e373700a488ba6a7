import {useUnsaved} from '../../stores/drafts';

/** Unlike the full save state, it does not change when typing starts. */
export const useSaveFailed = () =>
  useUnsaved(states => Object.values(states).includes('failed'));
