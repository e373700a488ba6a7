import FileArchive from 'lucide-react-native/icons/file-archive';
import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import {useCallback} from 'react';
import {ENTRY_PAGE, type FileInfo} from '../../domain/project/files';
import type {Project} from '../../domain/project/projects';
import {countOf} from '../../domain/text/wording';
import {useProjects} from '../../stores/projects';
import {repository} from '../../stores/repository';
import {exportFile, exportPage, exportZip} from '../../stores/transfer';
import {
  ActionSheet,
  Failure,
  Sheet,
  useLoaded,
  type SheetAction,
} from '../common';

function exportsOf(project: Project, files: FileInfo[], current?: FileInfo) {
  const pages = files.filter(({type}) => type === 'html');
  const page =
    pages.find(file => file === current) ??
    pages.find(({name}) => name === ENTRY_PAGE) ??
    pages[0];
  const actions: SheetAction[] = [
    {
      label: 'Zip',
      glyph: FileArchive,
      detail: `The whole project (${countOf(files.length, 'file')}), to hand out, host or import again.`,
      onPress: () => exportZip(project),
    },
  ];
  if (page) {
    const others = pages.length > 1 ? ' Other pages are left out.' : '';
    actions.push({
      label: 'Single HTML file',
      glyph: FileCode,
      detail: `${page.name} with its styles, scripts and pictures inside.${others}`,
      onPress: () => exportPage(project, page.name),
    });
  }
  if (current) {
    actions.push({
      label: 'Current file',
      glyph: FileText,
      detail: `Only ${current.name}, as it is.`,
      onPress: () => exportFile(current),
    });
  }
  return actions;
}

interface ExportSheetProps {
  projectId: string;
  currentFileId?: string;
  onClose(): void;
}

const TITLE = 'Export project';

export function ExportSheet({
  projectId,
  currentFileId,
  onClose,
}: ExportSheetProps) {
  const project = useProjects(state =>
    state.projects.find(({id}) => id === projectId),
  );
  const load = useCallback(
    () => repository().files.list(projectId),
    [projectId],
  );
  const {value: files, error, retry} = useLoaded(load);

  if (error !== undefined) {
    return (
      <Sheet title={TITLE} holdsList onClose={onClose}>
        <Failure
          title="The files could not be read"
          message={error}
          onRetry={retry}
        />
      </Sheet>
    );
  }
  if (!project || !files) {
    return null;
  }
  const current = files.find(({id}) => id === currentFileId);
  return (
    <ActionSheet
      title={TITLE}
      actions={exportsOf(project, files, current)}
      onClose={onClose}
    />
  );
}
