import {
  LANGUAGE_PARTS,
  SHARED_PACKAGES,
} from '../../pages/editor/languages/partList';
import {fromRoot, writeDataModule} from '../output';
import {bundle} from './pages';

/** These parts extend the page's own CodeMirror, so they bring no copy of it. */
export async function generate() {
  for (const name of LANGUAGE_PARTS) {
    const {script} = await bundle(
      fromRoot('pages/editor/languages', `${name}.ts`),
      {
        format: 'cjs',
        external: [...SHARED_PACKAGES],
      },
    );
    writeDataModule(`pages/editor-${name}`, 'string', script);
  }
}
