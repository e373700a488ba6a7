import {itemOf} from '../../domain/project/projectTree';
import {useWorkspaceState} from '../../stores/workspace/useWorkspace';
import {Sheet} from '../common';
import {EditingSheet} from '../editor/EditingSheet';
import {
  AddFileSheet,
  AssetSheet,
  FileTree,
  ProjectSearch,
  RenameDialog,
  TreeActions,
  type ProjectProps,
} from '../files';
import {ExportSheet} from '../transfer';
import {MoreMenu} from './MoreMenu';

/** Whatever is open over the Editor. */
export function WorkspaceSheets({
  onVersions,
  ...props
}: ProjectProps & {onVersions(fileId: string): void}) {
  const {workspace, project} = props;
  const sheet = useWorkspaceState(workspace, state => state.sheet);
  const asset = useWorkspaceState(workspace, state => state.asset);
  const file = useWorkspaceState(workspace, state => state.current?.file);
  const onClose = workspace.closeSheet;

  return (
    <>
      {sheet === 'more' && <MoreMenu {...props} onVersions={onVersions} />}
      {sheet === 'files' && (
        <Sheet
          title="Files"
          holdsList
          actions={<TreeActions {...props} />}
          onClose={onClose}
        >
          <FileTree {...props} />
        </Sheet>
      )}
      {sheet === 'search' && (
        <Sheet title="Search" holdsList onClose={onClose}>
          <ProjectSearch {...props} />
        </Sheet>
      )}
      {sheet === 'addFile' && (
        <AddFileSheet {...props} folder="" onClose={onClose} />
      )}
      {sheet === 'rename' && file && (
        <RenameDialog {...props} item={itemOf(file)} onClose={onClose} />
      )}
      {sheet === 'editing' && (
        <EditingSheet session={workspace.editor} onClose={onClose} />
      )}
      {sheet === 'export' && (
        <ExportSheet
          projectId={project.id}
          currentFileId={file?.id}
          onClose={onClose}
        />
      )}
      {asset && <AssetSheet key={asset.id} {...props} asset={asset} />}
    </>
  );
}
