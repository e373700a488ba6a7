import {readdirSync} from 'node:fs';
import {join} from 'node:path';

const folder = join(__dirname, 'generators');

for (const file of readdirSync(folder)) {
  const generator: {generate: () => unknown} = require(join(folder, file));
  generator.generate();
}
