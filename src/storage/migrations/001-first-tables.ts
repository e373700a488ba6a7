// Foreign keys are off on phones, so triggers tie each row to its owner.
const belongsTo = (table: string, column: string, owners: string) => [
  `CREATE TRIGGER ${table}NeedOwner BEFORE INSERT ON ${table}
   WHEN NOT EXISTS (SELECT 1 FROM ${owners} WHERE id = new.${column})
   BEGIN SELECT RAISE(ABORT, 'owner is missing'); END`,
  `CREATE TRIGGER ${table}GoWithOwner AFTER DELETE ON ${owners}
   BEGIN DELETE FROM ${table} WHERE ${column} = old.id; END`,
];

const textOf = (owner: string) => [
  `CREATE TABLE ${owner}Parts (
     ownerId TEXT NOT NULL,
     position INTEGER NOT NULL,
     text TEXT NOT NULL,
     PRIMARY KEY (ownerId, position)
   )`,
  ...belongsTo(`${owner}Parts`, 'ownerId', `${owner}s`),
];

export const firstTables = [
  `CREATE TABLE projects (
     serial INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     name TEXT NOT NULL,
     template TEXT NOT NULL,
     imported INTEGER NOT NULL,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL,
     stageId TEXT
   )`,

  `CREATE TABLE folders (
     projectId TEXT NOT NULL,
     path TEXT NOT NULL,
     PRIMARY KEY (projectId, path)
   )`,
  ...belongsTo('folders', 'projectId', 'projects'),

  `CREATE TABLE files (
     serial INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     projectId TEXT NOT NULL,
     name TEXT NOT NULL,
     type TEXT NOT NULL,
     size INTEGER NOT NULL,
     cursorLine INTEGER NOT NULL,
     updatedAt TEXT NOT NULL
   )`,
  'CREATE INDEX filesByProject ON files (projectId)',
  ...belongsTo('files', 'projectId', 'projects'),
  ...textOf('file'),

  `CREATE TABLE versions (
     serial INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     fileId TEXT NOT NULL,
     createdAt TEXT NOT NULL,
     reason TEXT NOT NULL
   )`,
  'CREATE INDEX versionsByFile ON versions (fileId, createdAt)',
  ...belongsTo('versions', 'fileId', 'files'),
  ...textOf('version'),

  `CREATE TABLE documents (
     serial INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     title TEXT NOT NULL,
     updatedAt TEXT NOT NULL,
     stageId TEXT
   )`,
  ...textOf('document'),

  `CREATE TABLE progress (
     itemId TEXT NOT NULL PRIMARY KEY,
     itemType TEXT NOT NULL,
     status TEXT NOT NULL,
     hintsUsed INTEGER NOT NULL,
     step INTEGER NOT NULL,
     completedAt TEXT,
     updatedAt TEXT NOT NULL
   )`,
  `CREATE TABLE streak (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     current INTEGER NOT NULL,
     best INTEGER NOT NULL,
     lastActiveDate TEXT
   )`,
  'CREATE TABLE activeDates (date TEXT NOT NULL PRIMARY KEY)',
  'CREATE TABLE drafts (id TEXT NOT NULL PRIMARY KEY)',
  ...textOf('draft'),

  `CREATE TABLE settings (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     json TEXT NOT NULL
   )`,

  `CREATE TABLE previewMarks (
     siteId TEXT NOT NULL PRIMARY KEY,
     mark TEXT NOT NULL
   )`,
  `CREATE TRIGGER previewMarksGoWithProject AFTER DELETE ON projects
   BEGIN DELETE FROM previewMarks WHERE siteId = old.id; END`,
];
