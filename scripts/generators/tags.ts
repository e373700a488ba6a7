import {writeDataModule} from '../output';
import {readTags} from '../readContent';

export function generate() {
  const tags = readTags();
  writeDataModule(
    'tags',
    "import('../../domain/learning/tags').TagEntry[]",
    tags,
  );
}
