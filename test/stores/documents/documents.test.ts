import {
  createDocument,
  deleteDocument,
  documentHome,
  documentTitles,
  loadDocuments,
  useDocuments,
} from '../../../src/stores/documents/documents';
import {exportMarkdown} from '../../../src/stores/documents/sending';
import {holdDraft, useUnsaved} from '../../../src/stores/drafts';
import {exportText} from '../../../src/stores/transfer';
import {connectTestRepository} from '../../support/repository';

jest.mock('../../../src/stores/transfer', () => ({exportText: jest.fn()}));

let repository;
beforeEach(async () => {
  repository = await connectTestRepository();
  await loadDocuments();
});

async function typeInto({id}, text) {
  const hold = await holdDraft(id, documentHome(id));
  hold.draft.type(text, hold.draft.epoch);
  return hold;
}

test('leaving a document saves it and lists it first', async () => {
  const notes = await createDocument('Notes');
  await createDocument('Later');
  await (await typeInto(notes, '# Hi')).release();
  expect(await repository.documents.read(notes.id)).toBe('# Hi');
  expect(documentTitles()).toEqual(['Notes', 'Later']);
});

test('text that cannot be saved can still be exported, or deleted', async () => {
  const notes = await createDocument('Notes.MD');
  jest.spyOn(repository.documents, 'save').mockRejectedValue(new Error('Full'));
  const {draft} = await typeInto(notes, 'rescued');
  await exportMarkdown(draft, notes.title);
  expect(useUnsaved.getState()).toEqual({[notes.id]: 'failed'});
  expect(exportText).toHaveBeenCalledWith('Notes.md', 'rescued');

  await deleteDocument(notes.id);
  expect(useUnsaved.getState()).toEqual({});
  expect(await repository.documents.list()).toEqual([]);
});

test('a list that fails to load says why, until it loads', async () => {
  jest
    .spyOn(repository.documents, 'list')
    .mockRejectedValueOnce(new Error('Busy'));
  await loadDocuments();
  expect(useDocuments.getState().error).toBe('Busy');
  await loadDocuments();
  expect(useDocuments.getState()).toEqual({documents: [], error: null});
});
