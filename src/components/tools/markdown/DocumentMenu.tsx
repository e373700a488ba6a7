import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import type {DocumentInfo} from '../../../domain/markdown/documents';
import {nameProblem} from '../../../domain/names';
import {
  deleteDocument,
  documentTitles,
  renameDocument,
} from '../../../stores/documents/documents';
import {confirmAction} from '../../../stores/questions';
import {attempt} from '../../../stores/toasts';
import {ActionSheet, NameDialog, type SheetAction} from '../../common';

interface DocumentMenuProps {
  /** The menu is open while there is one. */
  document: DocumentInfo | null;
  /** Listed before Rename and Delete. */
  actions?: SheetAction[];
  onDeleted?(): void;
  onClose(): void;
}

export function DocumentMenu({
  document,
  actions = [],
  onDeleted,
  onClose,
}: DocumentMenuProps) {
  const [renaming, setRenaming] = useState<DocumentInfo | null>(null);

  async function confirmAndDelete({id, title}: DocumentInfo) {
    const confirmed = await confirmAction({
      title: `Delete “${title}”?`,
      message: 'Copies saved to projects stay. This cannot be undone.',
      verb: 'Delete',
      destructive: true,
    });
    if (confirmed) {
      await attempt('The document could not be deleted.', () =>
        deleteDocument(id).then(onDeleted),
      );
    }
  }

  if (renaming) {
    return (
      <NameDialog
        title="Rename document"
        label="Document name"
        verb="Rename"
        initial={renaming.title}
        problemWith={typed => nameProblem(typed, documentTitles(renaming.id))}
        onSubmit={title => renameDocument(renaming.id, title)}
        onClose={() => setRenaming(null)}
      />
    );
  }
  return (
    document && (
      <ActionSheet
        title={document.title}
        onClose={onClose}
        actions={[
          ...actions,
          {
            label: 'Rename',
            glyph: Pencil,
            onPress: () => setRenaming(document),
          },
          {
            label: 'Delete',
            glyph: Trash,
            destructive: true,
            onPress: () => confirmAndDelete(document),
          },
        ]}
      />
    )
  );
}
