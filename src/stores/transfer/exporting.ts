import {BOOTSTRAP_FILES, BOOTSTRAP_LICENCE} from '../../content/bootstrap';
import {timestamp} from '../../domain/ids';
import {nameKey} from '../../domain/names';
import {baseNameOf, folderOf, joinPath} from '../../domain/project/fileNames';
import type {FileInfo, NamedContent} from '../../domain/project/files';
import {isBinaryFile} from '../../domain/project/fileTypes';
import type {Project} from '../../domain/project/projects';
import {inTurn, type Slices} from '../../domain/slices';
import type {ByteSink} from '../../domain/transfer/bytes';
import {contentToBytes} from '../../domain/transfer/fileContent';
import {loneTopFolder} from '../../domain/transfer/importPlan';
import {outgoingName} from '../../domain/transfer/outgoingName';
import {ZipWriter} from '../../domain/transfer/zip/write';
import {saveDrafts} from '../drafts';
import {repository} from '../repository';
import {readerOf} from '../workspace/batches';
import {readLatest} from '../workspace/projectSite';
import {shareContent, writeAndShare} from './sharing';

/** By the text and not by parsing, so that a link that a script makes counts too. */
const bootstrapUsedBy = ({name, content}: NamedContent) =>
  [...BOOTSTRAP_FILES.keys()].filter(path => {
    const isBeside = folderOf(name) === folderOf(path);
    return (
      !isBinaryFile(name) &&
      content.includes(isBeside ? baseNameOf(path) : path)
    );
  });

async function writeZip(project: Project, sink: ByteSink, slices: Slices) {
  const files = await repository().files.list(project.id);
  const folders = await repository().files.listFolders(project.id);
  const names = files.map(({name}) => name);
  // An import strips a lone top folder, so the project's own gets another around it.
  const top = loneTopFolder(names, folders) ? outgoingName(project.name) : '';
  const zip = new ZipWriter(sink);
  const put = async (file: NamedContent, time: string, part: Slices) => {
    const bytes = await contentToBytes(file, part.part(0, 1, 2));
    await zip.addFile(
      joinPath(top, file.name),
      bytes,
      time,
      part.part(1, 1, 2),
    );
  };

  const used = new Set<string>();
  const read = readerOf(files);
  await inTurn(
    files,
    slices.part(0, 19, 20),
    async (stored, part, index) => {
      const file = {name: stored.name, content: await read(index)};
      bootstrapUsedBy(file).forEach(path => used.add(path));
      await put(file, stored.updatedAt, part);
    },
    ({size}) => size + 1024,
  );

  const own = new Set(names.map(nameKey));
  const isNeeded = (path: string) => used.has(path) && !own.has(nameKey(path));
  if ([...used].some(isNeeded)) {
    used.add(BOOTSTRAP_LICENCE);
  }
  await inTurn(
    [...BOOTSTRAP_FILES].filter(([path]) => isNeeded(path)),
    slices.part(19, 1, 20),
    async ([name, load], part) =>
      put({name, content: await load()}, timestamp(), part),
  );
  for (const folder of folders) {
    zip.addFolder(joinPath(top, folder), project.updatedAt);
  }
  await zip.finish();
}

// Each saves first. Text that cannot be saved is exported from memory all the same.

export async function shareZip(project: Project) {
  await saveDrafts();
  await writeAndShare('Exporting', `${project.name}.zip`, (sink, slices) =>
    writeZip(project, sink, slices),
  );
}

export async function shareProjectFile(file: FileInfo) {
  await saveDrafts();
  const content = await readLatest(file);
  await shareContent({name: baseNameOf(file.name), content});
}
