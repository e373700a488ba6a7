import Plus from 'lucide-react-native/icons/plus';
import {useEffect, useState} from 'react';
import {IconButton, NameDialog} from '../components/common';
import {TopBar} from '../components/layout';
import {DocumentList} from '../components/tools/markdown/DocumentList';
import {DocumentMenu} from '../components/tools/markdown/DocumentMenu';
import type {DocumentInfo} from '../domain/markdown/documents';
import {freeName, nameProblem} from '../domain/names';
import {
  createDocument,
  documentTitles,
  loadDocuments,
  useDocuments,
} from '../stores/documents/documents';
import type {StackProps} from './routes';

export default function DocumentsScreen({navigation}: StackProps<'Documents'>) {
  const loaded = useDocuments(state => state.documents !== null);
  const [creating, setCreating] = useState(false);
  const [menuFor, setMenuFor] = useState<DocumentInfo | null>(null);
  const create = () => setCreating(true);
  const open = ({id}: DocumentInfo) =>
    navigation.navigate('Document', {documentId: id});

  useEffect(() => {
    loadDocuments();
  }, []);

  return (
    <>
      <TopBar title="Markdown" detail="Documents" onBack={navigation.goBack}>
        <IconButton
          label="New document"
          glyph={Plus}
          variant="primary"
          disabled={!loaded}
          onPress={create}
        />
      </TopBar>
      <DocumentList onCreate={create} onOpen={open} onMenu={setMenuFor} />
      {creating && (
        <NameDialog
          title="New document"
          label="Document name"
          verb="Create document"
          initial={freeName('Untitled', documentTitles())}
          problemWith={typed => nameProblem(typed, documentTitles())}
          onSubmit={title => createDocument(title).then(open)}
          onClose={() => setCreating(false)}
        />
      )}
      <DocumentMenu document={menuFor} onClose={() => setMenuFor(null)} />
    </>
  );
}
