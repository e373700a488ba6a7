import {markPath} from '../markPath';
import {writeDataModule} from '../output';

export function generate() {
  writeDataModule('mark', 'string', markPath());
}
