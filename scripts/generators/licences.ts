import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {fromRoot, writeDataModule} from '../output';

interface Manifest {
  name: string;
  version: string;
  license?: string;
  dependencies?: Record<string, string>;
}

const manifestOf = (folder: string): Manifest =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));

function findPackage(name: string, from: string): string {
  const folder = join(from, 'node_modules', name);
  if (existsSync(folder)) {
    return folder;
  }
  if (dirname(from) === from) {
    throw new Error(`${name} is not installed.`);
  }
  return findPackage(name, dirname(from));
}

function licenceParagraphs(folder: string): string[] {
  return readdirSync(folder, {withFileTypes: true})
    .filter(file => file.isFile() && /^(licen[cs]e|notice)/i.test(file.name))
    .flatMap(file =>
      readFileSync(join(folder, file.name), 'utf8').split(/\n\s*\n/),
    )
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Lists every package that the app depends on, directly or not. */
export function generate() {
  const folders = new Set([fromRoot()]);
  for (const folder of folders) {
    for (const name of Object.keys(manifestOf(folder).dependencies ?? {})) {
      folders.add(findPackage(name, folder));
    }
  }
  folders.delete(fromRoot());

  // Most licences differ only in their copyright line, so paragraphs are shared.
  const paragraphs = new Map<string, number>();
  const packages = new Map(
    [...folders].map(folder => {
      const {name, version, license = 'See text'} = manifestOf(folder);
      const text = licenceParagraphs(folder).map(paragraph => {
        paragraphs.set(paragraph, paragraphs.get(paragraph) ?? paragraphs.size);
        return paragraphs.get(paragraph);
      });
      return [`${name} ${version}`, {name, version, licence: license, text}];
    }),
  );

  writeDataModule(
    'licences',
    '{paragraphs: string[]; packages: {name: string; version: string; licence: string; text: number[]}[]}',
    {
      paragraphs: [...paragraphs.keys()],
      packages: [...packages.keys()].sort().map(key => packages.get(key)),
    },
  );
  writeDataModule('version', 'string', manifestOf(fromRoot()).version);
}
