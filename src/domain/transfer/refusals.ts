import {extensionOf} from '../fileTypes';
import {LIMITS} from '../limits';
import {Cancelled} from '../slices';
import {countOf, describeError, describeSize} from '../wording';

export function checkFileSize(size: number, maxBytes: number, subject = 'It') {
  if (size > maxBytes) {
    throw new Error(
      `${subject} is over the limit of ${describeSize(maxBytes)} for one file.`,
    );
  }
}

/** Why these files cannot be one project, or null if they can. */
export function projectSizeProblem(
  files: {size: number}[],
  maxBytes: number = LIMITS.projectBytes,
): string | null {
  if (files.length > LIMITS.projectFiles) {
    return `It holds ${countOf(files.length, 'file')}, over the limit of ${countOf(LIMITS.projectFiles, 'file')} for a project.`;
  }
  return files.reduce((sum, {size}) => sum + size, 0) > maxBytes
    ? `Unpacked, it is over the limit of ${describeSize(maxBytes)} for a project.`
    : null;
}

export function unknownTypeReason(name: string): string {
  const extension = extensionOf(name);
  return extension
    ? `A project cannot hold .${extension} files.`
    : 'Its name has no extension, such as .html or .png.';
}

/** Puts a file's name before the reason that work on it failed. */
export async function concerning<Result>(
  name: string,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw error instanceof Cancelled
      ? error
      : new Error(`${name}: ${describeError(error)}`);
  }
}
