import type {PropsWithChildren} from 'react';
import {loadLearning} from '../../stores/learning';
import {Loaded} from '../common';

const load = () => loadLearning().then(() => true);

/** Holds its children back until the learner's record has been read. */
export function WithProgress({children}: PropsWithChildren) {
  return (
    <Loaded load={load} failure="Your progress could not be read">
      {() => children}
    </Loaded>
  );
}
