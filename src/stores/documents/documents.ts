import {create} from 'zustand';
import {newId, timestamp} from '../../domain/ids';
import type {DocumentInfo} from '../../domain/markdown/documents';
import {describeError} from '../../domain/text/wording';
import {discardDraft, type DraftHome} from '../drafts';
import {repository} from '../repository';

interface DocumentsState {
  /** Newest first; null until they are loaded. */
  documents: DocumentInfo[] | null;
  error: string | null;
}

export const useDocuments = create<DocumentsState>(() => ({
  documents: null,
  error: null,
}));

const listed = () => useDocuments.getState().documents ?? [];
const allBut = (exceptId?: string) =>
  listed().filter(({id}) => id !== exceptId);

export const documentTitles = (exceptId?: string) =>
  allBut(exceptId).map(({title}) => title);

function putFirst(document: DocumentInfo) {
  useDocuments.setState({documents: [document, ...allBut(document.id)]});
}

export async function loadDocuments() {
  try {
    const documents = await repository().documents.list();
    useDocuments.setState({documents, error: null});
  } catch (error) {
    useDocuments.setState({error: describeError(error)});
  }
}

export async function createDocument(title: string): Promise<DocumentInfo> {
  const document = {id: newId(), title, updatedAt: timestamp()};
  await repository().documents.add({...document, content: ''});
  putFirst(document);
  return document;
}

export async function renameDocument(id: string, title: string) {
  const updatedAt = timestamp();
  await repository().documents.rename(id, title, updatedAt);
  putFirst({id, title, updatedAt});
}

export async function deleteDocument(id: string) {
  await repository().documents.remove(id);
  discardDraft(id);
  useDocuments.setState({documents: allBut(id)});
}

export const documentHome = (id: string): DraftHome => ({
  load: async () => ({
    text: await repository().documents.read(id),
    cursorLine: 1,
  }),
  async save({text}) {
    const updatedAt = timestamp();
    await repository().documents.save(id, text, updatedAt);
    const document = listed().find(other => other.id === id);
    if (document) {
      putFirst({...document, updatedAt});
    }
  },
});
