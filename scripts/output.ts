import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';

export const fromRoot = (...parts: string[]) => join(__dirname, '..', ...parts);

export function writeGenerated(name: string, content: string | Uint8Array) {
  const path = fromRoot('src/assets/generated', name);
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, content);
}

/** The type goes in a declaration file, so that tsc never reads the data. */
export function writeDataModule(name: string, type: string, data: unknown) {
  writeGenerated(`${name}.js`, `export default ${JSON.stringify(data)};\n`);
  writeGenerated(
    `${name}.d.ts`,
    `declare const data: ${type};\nexport default data;\n`,
  );
}
