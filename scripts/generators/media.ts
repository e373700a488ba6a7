import {readdirSync, readFileSync} from 'node:fs';
import {fileTypeOf, isTextType} from '../../src/domain/project/fileTypes';
import {fromRoot, writeDataModule} from '../output';

const FOLDER = 'src/content/media';

export function generate() {
  const media: Record<string, string> = {};
  for (const name of readdirSync(fromRoot(FOLDER))) {
    const type = fileTypeOf(name);
    if (type) {
      const encoding = isTextType(type) ? 'utf8' : 'base64';
      media[name] = readFileSync(fromRoot(FOLDER, name), encoding);
    }
  }
  writeDataModule('media', 'Record<string, string>', media);
  writeDataModule('mediaNames', 'string[]', Object.keys(media));
}
