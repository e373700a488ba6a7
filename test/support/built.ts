import {readFileSync} from 'node:fs';
import {fromRoot} from '../../scripts/output';

/** A generated module's data, without the wait for it to be transpiled. */
export const readBuilt = name =>
  JSON.parse(
    readFileSync(fromRoot(`src/assets/generated/${name}.js`), 'utf8').slice(
      'export default '.length,
      -';\n'.length,
    ),
  );
