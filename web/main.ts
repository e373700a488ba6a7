import {start} from '../src/start';
import {install} from './install';

// The screens are a chunk of their own, so SQLite's worker starts before they run.
// Installing fetches the whole app, so it waits for the first screen.
Promise.all([start(), import('./render').then(({render}) => render())]).then(
  install,
);
