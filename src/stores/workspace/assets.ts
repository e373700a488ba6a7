import type {Palette} from '../../domain/appearance';
import {codeFor, isAsset, viewerPage} from '../../domain/project/assets';
import {joinPath} from '../../domain/project/fileNames';
import {ENTRY_PAGE, type FileInfo} from '../../domain/project/files';
import {extensionOf} from '../../domain/project/fileTypes';
import {relativeAddress} from '../../domain/references/addresses';
import type {Site} from '../../domain/site';
import {countOf} from '../../domain/text/wording';
import {flushEditors} from '../drafts';
import {attempt, showToast} from '../toasts';
import {pickContents} from '../transfer';
import {addFilesToProject} from './addFiles';
import {readLatest} from './projectSite';
import type {Workspace} from './Workspace';

/** Opens the picker. One file is shown at once; several are shown in the tree. */
export async function addFromDevice(workspace: Workspace, folder: string) {
  const {project} = workspace.state;
  const picked = await pickContents({multiple: true});
  if (!project || picked.length === 0) {
    return;
  }
  const placed = picked.map(file => ({
    ...file,
    name: joinPath(folder, file.name),
  }));
  const [first, ...others] =
    (await attempt('Could not add to the project.', () =>
      addFilesToProject(project.id, placed),
    )) ?? [];
  if (!first) {
    return;
  }
  workspace.unfoldTo(first.name);
  if (others.length > 0) {
    showToast(`Added ${countOf(others.length + 1, 'file')}.`);
  } else if (isAsset(first)) {
    workspace.set({asset: first});
  } else {
    await workspace.edit(first);
  }
}

/** A site of one page that shows the asset. */
export function viewerSite(asset: FileInfo, colors: Palette): Site {
  const address = `asset.${extensionOf(asset.name)}`;
  const files = [ENTRY_PAGE, address].map(path => ({path, stamp: colors.page}));
  return {
    id: `viewer:${asset.id}`,
    files: () => files,
    read: async path =>
      path === address ? readLatest(asset) : viewerPage(asset, address, colors),
    subscribe: () => () => {},
  };
}

/** At the cursor; or at the end of the body, if a tag at the cursor would not show. */
export async function insertAsset(workspace: Workspace, asset: FileInfo) {
  const [{isInBody, withTagIn}] = await Promise.all([
    import('../../domain/languages/pageTags'),
    flushEditors(),
  ]);
  const {project, current} = workspace.state;
  if (!project || !current) {
    return;
  }
  const {file, draft} = current;
  const code =
    codeFor(asset, relativeAddress(file.name, asset.name), file.type) ?? '';
  workspace.showEditor();
  if (file.type === 'html' && !isInBody(draft.text, draft.cursor)) {
    await project.rewrite(file, html => withTagIn(html, 'body', code));
    const above = draft.text.slice(0, draft.text.lastIndexOf(code));
    workspace.editor.reveal({line: above.split('\n').length}, file.id);
  } else {
    workspace.editor.insert(code, file.id);
  }
}
