// What screens call. Each reports its own errors, and loads its code on first use.
import type {FileInfo, NamedContent} from '../../domain/project/files';
import type {Project} from '../../domain/project/projects';
import {attemptJob, withPickedFiles} from './jobs';

const NOT_IMPORTED = 'Nothing was imported.';
const NOT_EXPORTED = 'Nothing was exported.';

/** Files that a project can hold. None if the user cancels or any is refused. */
export async function pickContents({multiple = false} = {}): Promise<
  NamedContent[]
> {
  const contents = await attemptJob(NOT_IMPORTED, () =>
    withPickedFiles(multiple, async files =>
      (await import('./picking')).readContents(files),
    ),
  );
  return contents ?? [];
}

/** One text file, whatever its extension. */
export const pickText = (maxBytes: number) =>
  attemptJob('The file could not be opened.', () =>
    withPickedFiles(false, async ([file]) =>
      (await import('./picking')).readText(file, maxBytes),
    ),
  );

export const exportText = (name: string, text: string) =>
  attemptJob(NOT_EXPORTED, async () =>
    (await import('./sharing')).shareContent({name, content: text}),
  );

/** Makes a project of each zip or HTML file that the user picks. */
export async function importProjects(): Promise<Project[]> {
  const projects = await attemptJob(NOT_IMPORTED, () =>
    withPickedFiles(true, async files =>
      (await import('./importing')).importPicked(files),
    ),
  );
  return projects ?? [];
}

export const exportZip = (project: Project) =>
  attemptJob(NOT_EXPORTED, async () =>
    (await import('./exporting')).shareZip(project),
  );

export const exportPage = (project: Project, page: string) =>
  attemptJob(NOT_EXPORTED, async () =>
    (await import('./exportingPage')).sharePage(project, page),
  );

export const exportFile = (file: FileInfo) =>
  attemptJob(NOT_EXPORTED, async () =>
    (await import('./exporting')).shareProjectFile(file),
  );

export const backUp = () =>
  attemptJob('No backup was made.', async () =>
    (await import('./backingUp')).shareBackup(),
  );

export const restoreBackup = () =>
  attemptJob('Nothing was restored.', () =>
    withPickedFiles(false, async ([file]) =>
      (await import('./restoring')).restoreFrom(file),
    ),
  );
