// What screens call. Each reports its own errors, and loads its code on first use.
import type {NamedContent} from '../../domain/files';
import type {Project} from '../../domain/projects';
import {attemptJob, withPickedFiles} from './jobs';

/** Files that a project can hold. None if the user cancels or any is refused. */
export async function pickContents({multiple = false} = {}): Promise<
  NamedContent[]
> {
  const contents = await attemptJob('Nothing was imported.', () =>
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
  attemptJob('Nothing was exported.', async () =>
    (await import('./sharing')).shareContent({name, content: text}),
  );

/** Makes a project of each zip or HTML file that the user picks. */
export async function importProjects(): Promise<Project[]> {
  const projects = await attemptJob('Nothing was imported.', () =>
    withPickedFiles(true, async files =>
      (await import('./importing')).importPicked(files),
    ),
  );
  return projects ?? [];
}
