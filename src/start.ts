import {openDatabase} from './native/database';
import {openRepository} from './storage';
import {startUp} from './stores/startup';

/** Each entry point calls it first, so that the database opens while the screens load. */
export const start = () =>
  startUp(async onWait => openRepository(await openDatabase(onWait)));
