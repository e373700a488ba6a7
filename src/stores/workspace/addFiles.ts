import {LIMITS} from '../../domain/limits';
import {nameKey} from '../../domain/names';
import {filePathProblem, firstFreeName} from '../../domain/project/fileNames';
import {
  newFile,
  type FileInfo,
  type NamedContent,
  type ProjectFile,
} from '../../domain/project/files';
import {isTextFile} from '../../domain/project/fileTabs';
import {
  fileNamed,
  inKnownFolders,
  itemAt,
  type ProjectTree,
} from '../../domain/project/projectTree';
import {limitProblem, parentProblem} from '../../domain/project/treeProblems';
import {countOf} from '../../domain/text/wording';
import {checkFileSize, refuseFor} from '../../domain/transfer/refusals';
import {ask} from '../questions';
import {repository} from '../repository';
import type {OpenProject} from './OpenProject';
import {withProject} from './openProjects';

/** Rejects if the project has no room. Sizes come from storage, which typing updates. */
export async function checkRoom(
  project: OpenProject,
  coming: FileInfo[],
  going: FileInfo[] = [],
) {
  const stored = await repository().files.list(project.id);
  const staying = stored.filter(file => !going.some(({id}) => id === file.id));
  refuseFor(limitProblem([...staying, ...coming]));
}

/** Gives each file a name that is free in the tree, and among the others. */
export function placeFiles(tree: ProjectTree, files: ProjectFile[]) {
  const given = new Set<string>();
  const isTaken = (path: string) =>
    given.has(nameKey(path)) || itemAt(tree, path) !== undefined;
  return files.map(file => {
    refuseFor(parentProblem(tree, file.name));
    const name = firstFreeName(inKnownFolders(tree, file.name), isTaken);
    given.add(nameKey(name));
    return {...file, name};
  });
}

function checkedFile(projectId: string, content: NamedContent): ProjectFile {
  refuseFor(filePathProblem(content.name));
  const file = newFile(projectId, {...content, name: content.name.normalize()});
  checkFileSize(file.size, LIMITS.importedFileBytes, file.name);
  return file;
}

function askAboutClash(clashing: FileInfo[]) {
  const subject =
    clashing.length === 1
      ? `“${clashing[0]?.name}” is`
      : `${countOf(clashing.length, 'file')} are`;
  return ask({
    title: `${subject} already in this project`,
    message: clashing.every(isTextFile)
      ? 'Replace keeps the old text in Versions.'
      : 'A picture, font, sound or video that is replaced cannot be brought back.',
    answers: ['Replace', 'Keep both'],
  });
}

async function addFiles(project: OpenProject, contents: NamedContent[]) {
  const files = contents.map(content => checkedFile(project.id, content));
  const replacing = new Map<FileInfo, ProjectFile>();
  for (const file of files) {
    const old = fileNamed(project.tree.getState(), file.name);
    if (old && !replacing.has(old)) {
      replacing.set(old, file);
    }
  }
  await checkRoom(project, files, [...replacing.keys()]);
  if (replacing.size > 0) {
    const answer = await askAboutClash([...replacing.keys()]);
    if (answer === null) {
      return [];
    }
    if (answer === 'Keep both') {
      replacing.clear();
      await checkRoom(project, files);
    }
  }

  const replacements = new Set(replacing.values());
  const texts = [...replacing].filter(([old]) => isTextFile(old));
  const assets = [...replacing].filter(([old]) => !isTextFile(old));
  const add = [
    ...placeFiles(
      project.tree.getState(),
      files.filter(file => !replacements.has(file)),
    ),
    ...assets.map(([old, file]) => ({...file, name: old.name})),
  ];
  if (add.length > 0) {
    await project.change({add, remove: assets.map(([old]) => old.id)});
  }
  for (const [old, {content}] of texts) {
    await project.replaceText(old, content);
  }
  return [...add, ...texts.map(([old]) => old)].flatMap(
    ({id}) => project.file(id) ?? [],
  );
}

/**
 * Asks Keep both or Replace where names clash. Gives the files as the project
 * now has them, or none if the user cancelled. Rejects past a limit.
 */
export const addFilesToProject = (
  projectId: string,
  files: NamedContent[],
): Promise<FileInfo[]> =>
  withProject(projectId, project => addFiles(project, files));
