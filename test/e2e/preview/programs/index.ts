import {BEHAVIOUR} from './behaviour';
import {LOADING} from './loading';
import {LOOKS} from './looks';

/** Small programs such as learners write, by topic and name. */
export const PROGRAMS = {loading: LOADING, looks: LOOKS, behaviour: BEHAVIOUR};
