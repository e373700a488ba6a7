import type {Repository} from '../../src/domain/data/repository';
import {StorageError} from '../../src/domain/data/storageError';
import {LIMITS} from '../../src/domain/limits';
import {DEFAULT_SETTINGS} from '../../src/domain/settings';

const noLearning = () => ({
  progress: new Map(),
  activeDates: new Map(),
  drafts: new Map(),
  streak: {current: 0, best: 0, lastActiveDate: null},
});

function found(rows, id) {
  if (!rows.has(id)) {
    throw new StorageError('missing');
  }
  return rows.get(id);
}

function add(rows, row) {
  if (rows.has(row.id)) {
    throw new StorageError('unavailable', 'The id is taken.');
  }
  rows.set(row.id, {...row});
}

const update = (rows, id, changes) =>
  rows.has(id) && rows.set(id, {...rows.get(id), ...changes});

const where = (rows, field, value) =>
  [...rows.values()].filter(row => row[field] === value);

function listed(row) {
  const info = {...row};
  delete info.content;
  delete info.stage;
  return info;
}

const newestFirst = (rows, field) =>
  rows.reverse().sort((a, b) => b[field].localeCompare(a[field]));

/** The repository over maps, for tests that need no SQL. */
export function mapRepository(): Repository {
  let data = {
    projects: new Map(),
    folders: new Map(),
    files: new Map(),
    versions: new Map(),
    documents: new Map(),
    marks: new Map(),
    settings: DEFAULT_SETTINGS,
    ...noLearning(),
  };

  const atomic =
    write =>
    async (...args) => {
      const before = Object.entries(data).map(([name, rows]) => [
        name,
        rows instanceof Map ? new Map(rows) : rows,
      ]);
      try {
        write(...args);
      } catch (error) {
        data = Object.fromEntries(before);
        throw error;
      }
    };

  const shown = rows =>
    newestFirst(where(rows, 'stage', undefined), 'updatedAt').map(listed);
  const filesOf = id => where(data.files, 'projectId', id);
  const foldersOf = id => data.folders.get(id) ?? [];
  const versionsOf = id =>
    newestFirst(where(data.versions, 'fileId', id), 'createdAt');
  const setFolders = (id, paths) =>
    data.folders.set(id, [...new Set(paths)].sort());

  function addFile(file) {
    found(data.projects, file.projectId);
    add(data.files, file);
  }

  function addHistory(versions) {
    for (const version of [...versions].reverse()) {
      found(data.files, version.fileId);
      add(data.versions, version);
    }
  }

  function snapshot(version) {
    const earlier = versionsOf(version.fileId);
    const repeats =
      version.reason === 'autosave' && earlier[0]?.content === version.content;
    if (data.files.has(version.fileId) && !repeats) {
      add(data.versions, version);
      earlier
        .slice(LIMITS.versionsPerFile - 1)
        .forEach(({id}) => data.versions.delete(id));
    }
  }

  function removeFile(id) {
    versionsOf(id).forEach(version => data.versions.delete(version.id));
    data.files.delete(id);
  }

  function removeProject(id) {
    filesOf(id).forEach(file => removeFile(file.id));
    [data.projects, data.folders, data.marks].forEach(rows => rows.delete(id));
  }

  function saveLearning({
    progress = [],
    activeDates = [],
    drafts = [],
    streak = data.streak,
  } = {}) {
    progress.forEach(item => data.progress.set(item.itemId, item));
    activeDates.forEach(date => data.activeDates.set(date, true));
    drafts.forEach(({key, content}) => data.drafts.set(key, content));
    data.streak = streak;
  }

  return {
    projects: {
      list: async () => shown(data.projects),
      add: atomic((project, files) => {
        add(data.projects, project);
        files.forEach(addFile);
      }),
      rename: atomic((id, name, updatedAt) =>
        update(data.projects, id, {name, updatedAt}),
      ),
      duplicate: atomic((sourceId, copy) => {
        found(data.projects, sourceId);
        add(data.projects, copy);
        setFolders(copy.id, foldersOf(sourceId));
        filesOf(sourceId).forEach((file, index) =>
          addFile({...file, id: `${copy.id}-${index}`, projectId: copy.id}),
        );
      }),
      remove: atomic(removeProject),
    },
    files: {
      list: async id => filesOf(id).map(listed),
      listFolders: async id => foldersOf(id),
      read: async id => found(data.files, id).content,
      save: atomic((...saves) =>
        saves.forEach(
          ({id, content, size, cursorLine, updatedAt, snapshot: version}) => {
            const stored = data.files.get(id);
            if (version) {
              snapshot({...version, content: stored?.content});
            }
            update(data.files, id, {content, size, cursorLine, updatedAt});
            update(data.projects, stored?.projectId, {updatedAt});
          },
        ),
      ),
      saveCursor: atomic((id, cursorLine) =>
        update(data.files, id, {cursorLine}),
      ),
      change: atomic((projectId, changes, updatedAt) => {
        const kept = foldersOf(projectId).filter(
          path => !changes.removeFolders?.includes(path),
        );
        setFolders(projectId, kept.concat(changes.addFolders ?? []));
        changes.remove?.forEach(removeFile);
        changes.rename?.forEach(({id, name, type}) =>
          update(data.files, id, {name, type}),
        );
        changes.add?.forEach(addFile);
        addHistory(changes.addVersions ?? []);
        update(data.projects, projectId, {updatedAt});
      }),
    },
    versions: {
      list: async id => versionsOf(id).map(listed),
      read: async id => found(data.versions, id).content,
      add: atomic(snapshot),
    },
    documents: {
      list: async () => shown(data.documents),
      read: async id => found(data.documents, id).content,
      add: atomic(document => add(data.documents, document)),
      rename: atomic((id, title, updatedAt) =>
        update(data.documents, id, {title, updatedAt}),
      ),
      save: atomic((id, content, updatedAt) =>
        update(data.documents, id, {content, updatedAt}),
      ),
      remove: atomic(id => data.documents.delete(id)),
    },
    learning: {
      load: async () => ({
        progress: [...data.progress.keys()]
          .sort()
          .map(id => data.progress.get(id)),
        streak: data.streak,
        activeDates: [...data.activeDates.keys()].sort(),
      }),
      listDraftKeys: async () => [...data.drafts.keys()].sort(),
      readDraft: async key => data.drafts.get(key) ?? null,
      save: atomic(saveLearning),
      reset: atomic(() => Object.assign(data, noLearning())),
    },
    settings: {
      load: async () => data.settings,
      save: atomic(settings => (data.settings = settings)),
    },
    previewMarks: {
      read: async id => data.marks.get(id) ?? null,
      write: atomic((id, mark) => data.marks.set(id, mark)),
    },
    stage() {
      const stage = Symbol('stage');
      const staged = rows => where(rows, 'stage', stage).map(({id}) => id);
      return {
        addProject: atomic((project, folders) => {
          add(data.projects, {...project, stage});
          setFolders(project.id, folders);
        }),
        addFiles: atomic(files => files.forEach(addFile)),
        addVersions: atomic(addHistory),
        addDocument: atomic(document =>
          add(data.documents, {...document, stage}),
        ),
        reveal: atomic(also => {
          for (const rows of [data.projects, data.documents]) {
            staged(rows).forEach(id => update(rows, id, {stage: undefined}));
          }
          saveLearning(also?.learning);
        }),
        discard: atomic(() => {
          staged(data.projects).forEach(removeProject);
          staged(data.documents).forEach(id => data.documents.delete(id));
        }),
      };
    },
  };
}
