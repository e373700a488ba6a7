import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';

export const fromRoot = (...parts: string[]) => join(__dirname, '..', ...parts);

/** Leaves an unchanged file alone, since Metro may be reading it. */
export function writeOutput(path: string, content: string | Uint8Array) {
  if (existsSync(path) && readFileSync(path).equals(Buffer.from(content))) {
    return;
  }
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, content);
}

export const writeGenerated = (name: string, content: string | Uint8Array) =>
  writeOutput(fromRoot('src/assets/generated', name), content);

/** The type goes in a declaration file, so that tsc never reads the data. */
export function writeDataModule(name: string, type: string, data: unknown) {
  writeGenerated(`${name}.js`, `export default ${JSON.stringify(data)};\n`);
  writeGenerated(
    `${name}.d.ts`,
    `declare const data: ${type};\nexport default data;\n`,
  );
}
