import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import FolderInput from 'lucide-react-native/icons/folder-input';
import {useState} from 'react';
import type {DocumentInfo} from '../../../domain/markdown/documents';
import type {MarkdownSession} from '../../../stores/documents/MarkdownSession';
import {exportHtml, exportMarkdown} from '../../../stores/documents/sending';
import type {Draft} from '../../../stores/drafts';
import {DocumentMenu} from './DocumentMenu';
import {SaveToProject} from './SaveToProject';

interface DocumentActionsProps {
  document: DocumentInfo;
  draft: Draft;
  preview: MarkdownSession;
  open: boolean;
  onDeleted(): void;
  onClose(): void;
}

/** The open document's menu, and the dialogs that it leads to. */
export function DocumentActions({
  document,
  draft,
  preview,
  open,
  ...menu
}: DocumentActionsProps) {
  const [choosing, setChoosing] = useState(false);
  const {title} = document;
  return (
    <>
      <DocumentMenu
        {...menu}
        document={open ? document : null}
        actions={[
          {
            label: 'Save to project',
            detail: 'A copy, as a .md file',
            glyph: FolderInput,
            onPress: () => setChoosing(true),
          },
          {
            label: 'Export .md',
            detail: 'The text as you wrote it',
            glyph: FileText,
            onPress: () => exportMarkdown(draft, title),
          },
          {
            label: 'Export .html',
            detail: 'A styled page for any browser',
            glyph: FileCode,
            onPress: () => exportHtml(draft, title, preview),
          },
        ]}
      />
      <SaveToProject
        title={title}
        draft={draft}
        choosing={choosing}
        onChosen={() => setChoosing(false)}
      />
    </>
  );
}
