/** Where things are in a backup's zip. Lists count from 0 here, and from 1 there. */
export const BACKUP_PATHS = {
  index: 'tagwren-backup.json',
  project: (project: number) => `projects/${project + 1}/project.json`,
  file: (project: number, name: string) =>
    `projects/${project + 1}/files/${name}`,
  version: (project: number, file: number, version: number) =>
    `projects/${project + 1}/versions/${file + 1}-${version + 1}.txt`,
  document: (document: number) => `documents/${document + 1}.md`,
  draft: (draft: number) => `drafts/${draft + 1}.txt`,
};
