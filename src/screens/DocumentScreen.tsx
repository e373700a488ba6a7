import {useMemo} from 'react';
import {Failure, Loading} from '../components/common';
import {TopBar} from '../components/layout';
import {DocumentEditor} from '../components/tools/markdown/DocumentEditor';
import {documentHome, useDocuments} from '../stores/documents/documents';
import {useDraft} from '../stores/drafts';
import type {StackProps} from './routes';

export default function DocumentScreen({
  navigation,
  route,
}: StackProps<'Document'>) {
  const {documentId} = route.params;
  const document = useDocuments(({documents}) =>
    documents?.find(({id}) => id === documentId),
  );
  const home = useMemo(() => documentHome(documentId), [documentId]);
  const {draft, error, retry} = useDraft(documentId, home);
  const back = () => navigation.goBack();

  if (document && draft) {
    return <DocumentEditor document={document} draft={draft} onBack={back} />;
  }
  return (
    <>
      <TopBar
        title={document?.title ?? 'Document'}
        detail="Markdown"
        onBack={back}
      />
      {error === undefined ? (
        <Loading />
      ) : (
        <Failure
          title="The document could not be opened"
          message={error}
          onRetry={retry}
        />
      )}
    </>
  );
}
