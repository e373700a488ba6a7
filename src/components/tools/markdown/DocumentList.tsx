import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import {FlatList} from 'react-native';
import type {DocumentInfo} from '../../../domain/markdown/documents';
import {describeAge} from '../../../domain/text/times';
import {loadDocuments, useDocuments} from '../../../stores/documents/documents';
import {
  Button,
  EmptyState,
  Failure,
  Loading,
  MenuRow,
  useMinute,
} from '../../common';
import {PAGE_LIST} from '../../layout';

interface DocumentListProps {
  onCreate(): void;
  onOpen(document: DocumentInfo): void;
  onMenu(document: DocumentInfo): void;
}

export function DocumentList({onCreate, onOpen, onMenu}: DocumentListProps) {
  const documents = useDocuments(state => state.documents);
  const error = useDocuments(state => state.error);
  const now = useMinute();

  if (error !== null) {
    return (
      <Failure
        title="Documents could not be loaded"
        message={error}
        onRetry={loadDocuments}
      />
    );
  }
  if (!documents) {
    return <Loading />;
  }
  if (documents.length === 0) {
    return (
      <EmptyState
        glyph={FilePlus}
        title="No documents yet"
        message="Write notes or a README in Markdown, and see it formatted as you type."
      >
        <Button label="Create" glyph={Plus} onPress={onCreate} />
      </EmptyState>
    );
  }
  return (
    <FlatList
      {...PAGE_LIST}
      data={documents}
      windowSize={5}
      renderItem={({item}) => (
        <MenuRow
          glyph={FileText}
          title={item.title}
          detail={`Edited ${describeAge(item.updatedAt, now)}`}
          onPress={() => onOpen(item)}
          onMenu={() => onMenu(item)}
        />
      )}
    />
  );
}
