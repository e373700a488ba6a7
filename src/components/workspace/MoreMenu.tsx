import FolderTree from 'lucide-react-native/icons/folder-tree';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Share from 'lucide-react-native/icons/share';
import TextCursor from 'lucide-react-native/icons/text-cursor';
import TextSearch from 'lucide-react-native/icons/text-search';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {tabsOf} from '../../domain/project/fileTabs';
import {itemOf} from '../../domain/project/projectTree';
import {useWorkspaceState} from '../../stores/workspace/useWorkspace';
import {ActionSheet, type SheetAction} from '../common';
import {deleteWithUndo, type ProjectProps} from '../files';
import {useLayout} from '../layout';

export function MoreMenu({
  workspace,
  project,
  onVersions,
}: ProjectProps & {onVersions(fileId: string): void}) {
  const {tablet} = useLayout();
  const file = useWorkspaceState(workspace, state => state.current?.file);
  const closable = useWorkspaceState(workspace, ({tree, openedIds}) =>
    tabsOf(tree.files, openedIds).some(
      tab => tab.file === file && tab.closable,
    ),
  );
  const showPanel = (panel: 'files' | 'search') => () =>
    workspace.set(tablet ? {sidePanel: panel} : {sheet: panel});

  const actions: (SheetAction | false | undefined)[] = [
    {label: 'Files', glyph: FolderTree, onPress: showPanel('files')},
    {label: 'Search project', glyph: TextSearch, onPress: showPanel('search')},
    file && {
      label: 'Editing',
      detail: 'Go to line, comment, move lines, word wrap',
      glyph: TextCursor,
      onPress() {
        workspace.showEditor();
        workspace.openSheet('editing');
      },
    },
    file && {
      label: 'Versions',
      glyph: RotateCcwClock,
      onPress: () => onVersions(file.id),
    },
    file &&
      closable && {
        label: 'Close tab',
        glyph: X,
        onPress: () => workspace.closeTab(file.id),
      },
    file && {
      label: 'Rename file',
      glyph: Pencil,
      onPress: () => workspace.openSheet('rename'),
    },
    file && {
      label: 'Delete file',
      glyph: Trash,
      destructive: true,
      onPress: () => deleteWithUndo({workspace, project}, itemOf(file)),
    },
    {
      label: 'Export project',
      glyph: Share,
      onPress: () => workspace.openSheet('export'),
    },
  ];

  return (
    <ActionSheet
      title={file?.name ?? 'Project'}
      actions={actions.flatMap(action => action || [])}
      onClose={workspace.closeSheet}
    />
  );
}
