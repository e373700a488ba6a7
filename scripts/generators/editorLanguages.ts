import {
  FURTHER_LANGUAGES,
  PAGE_PACKAGES,
  WEB_PACKAGES,
} from '../../pages/editor/languages/partList';
import {fromRoot, writeDataModule} from '../output';
import {bundle} from './pages';

/** These parts extend the page's own CodeMirror, so they bring no copy of it. */
export async function generate() {
  for (const name of ['web', ...FURTHER_LANGUAGES]) {
    const {script} = await bundle(
      fromRoot('pages/editor/languages', `${name}.ts`),
      {
        format: 'cjs',
        external: [...PAGE_PACKAGES, ...(name === 'web' ? [] : WEB_PACKAGES)],
      },
    );
    writeDataModule(`pages/editor-${name}`, 'string', script);
  }
}
