import {baseNameOf} from '../../domain/project/fileNames';
import type {FileInfo} from '../../domain/project/files';
import {
  inKnownFolders,
  planMove,
  treeWithout,
  type TreeItem,
} from '../../domain/project/projectTree';
import {moveProblem} from '../../domain/project/treeProblems';
import {inTurn} from '../../domain/slices';
import {countOf} from '../../domain/text/wording';
import {refuseFor} from '../../domain/transfer/refusals';
import {flushEditors} from '../drafts';
import {confirmAction} from '../questions';
import {attemptJob, withProgress} from '../transfer/jobs';
import {batchesOf, readerOf} from './batches';
import {canRefer} from './linking';
import type {OpenProject} from './OpenProject';

const MOST_NAMED = 3;

interface Move {
  to: string;
  /** Every file's new path, moved or not, by its old one. */
  pathsAfter: Map<string, string>;
}

/** Renames or moves a file, or a folder with all that it holds. */
export async function moveItem(
  project: OpenProject,
  item: TreeItem,
  wanted: string,
): Promise<Move> {
  const tree = project.tree.getState();
  refuseFor(moveProblem(tree, item, wanted));
  const to = inKnownFolders(treeWithout(tree, item.path), wanted);
  const plan = planMove(tree, item.path, to);
  const pathsAfter = new Map(
    project.site.files().map(({path}) => [path, path]),
  );
  for (const {name} of plan.rename) {
    pathsAfter.set(item.path + name.slice(to.length), name);
  }
  if (to !== item.path) {
    await project.change(plan);
  }
  return {to, pathsAfter};
}

function listOf(files: FileInfo[]) {
  const names = files.slice(0, MOST_NAMED).map(({name}) => name);
  const more = files.length - names.length;
  return (
    names.join(', ') + (more > 0 ? ` and ${countOf(more, 'more file')}` : '')
  );
}

async function updateReferences(project: OpenProject, {to, pathsAfter}: Move) {
  const {withMovedAddresses} =
    await import('../../domain/references/fileMentions');
  const pathsBefore = new Map(
    Array.from(pathsAfter)
      .filter(([before, after]) => before !== after)
      .map(([before, after]) => [after, before]),
  );
  const mended = ({name, type}: FileInfo, text: string) =>
    withMovedAddresses(
      {name: pathsBefore.get(name) ?? name, type},
      text,
      pathsAfter,
    );

  await flushEditors();
  const sources =
    pathsBefore.size > 0 ? project.tree.getState().files.filter(canRefer) : [];
  const read = readerOf(sources);
  const broken = await withProgress('Looking for links', slices =>
    inTurn(sources, slices, async (file, _part, index) => {
      const text = await read(index);
      return mended(file, text) === text ? [] : [file];
    }),
  ).then(found => found.flat());

  const confirmed =
    broken.length > 0 &&
    (await confirmAction({
      title: `Update links for “${baseNameOf(to)}”?`,
      message: `Some addresses in ${listOf(broken)} no longer lead to the right file.`,
      verb: 'Update',
    }));
  if (confirmed) {
    await withProgress('Updating links', slices =>
      inTurn(batchesOf(broken), slices, (batch, part) =>
        project.rewriteAll(batch, async (text, file) => {
          await part.breathe();
          return mended(file, text);
        }),
      ),
    );
  }
}

/** If the move broke any address, in the moved files or in others, offers to mend it. */
export const offerReferenceUpdate = (project: OpenProject, move: Move) =>
  attemptJob('The links could not all be updated.', () =>
    updateReferences(project, move),
  );
