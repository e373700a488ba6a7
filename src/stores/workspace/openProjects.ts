import {repository} from '../repository';
import {OpenProject} from './OpenProject';

interface Entry {
  holders: number;
  loading: Promise<OpenProject>;
  project?: OpenProject;
}

export interface ProjectHold {
  project: OpenProject;
  release(): Promise<void>;
}

const entries = new Map<string, Entry>();

async function loadProject(id: string) {
  const [files, folders] = await Promise.all([
    repository().files.list(id),
    repository().files.listFolders(id),
  ]);
  return new OpenProject(id, {files, folders});
}

/** All holders share one project, so each sees what the others change. */
export async function holdProject(id: string): Promise<ProjectHold> {
  const entry = entries.get(id) ?? {holders: 0, loading: loadProject(id)};
  entries.set(id, entry);
  entry.holders++;
  const release = async () => {
    if (--entry.holders === 0) {
      entries.delete(id);
      await entry.project?.close();
    }
  };
  try {
    entry.project = await entry.loading;
  } catch (error) {
    await release();
    throw error;
  }
  return {project: entry.project, release};
}

/** Works on a project whether or not a screen has it open. */
export async function withProject<Result>(
  id: string,
  work: (project: OpenProject) => Promise<Result>,
): Promise<Result> {
  const {project, release} = await holdProject(id);
  try {
    return await work(project);
  } finally {
    await release();
  }
}

export function findOpenFile(fileId: string) {
  for (const {project} of entries.values()) {
    const file = project?.file(fileId);
    if (project && file) {
      return {project, file};
    }
  }
  return undefined;
}
