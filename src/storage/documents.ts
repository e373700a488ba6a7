import type {Repository} from '../domain/data/repository';
import type {DocumentInfo, MarkdownDoc} from '../domain/markdown/documents';
import type {Database} from './database';
import {insert, sql} from './statements';
import {addTexts, readText, replaceText} from './texts';

const COLUMNS = ['id', 'title', 'updatedAt'] as const;

export const addDocument = (
  document: MarkdownDoc,
  stageId: string | null = null,
) => [
  ...insert('documents', [...COLUMNS, 'stageId'], [{...document, stageId}]),
  ...addTexts('document', [document]),
];

export const documentsIn = (db: Database): Repository['documents'] => ({
  list: () =>
    db.read<DocumentInfo>(
      sql(
        `SELECT ${COLUMNS.join()} FROM documents WHERE stageId IS NULL
         ORDER BY updatedAt DESC, serial DESC`,
      ),
    ),

  read: id => readText(db, 'document', id),

  add: document => db.write(addDocument(document)),

  rename: (id, title, at) =>
    db.write([
      sql(
        'UPDATE documents SET title = ?, updatedAt = ? WHERE id = ?',
        title,
        at,
        id,
      ),
    ]),

  save: (id, content, at) =>
    db.write([
      ...replaceText('document', id, content),
      sql('UPDATE documents SET updatedAt = ? WHERE id = ?', at, id),
    ]),

  remove: id => db.write([sql('DELETE FROM documents WHERE id = ?', id)]),
});
