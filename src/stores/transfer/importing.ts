import {BOOTSTRAP_FILES} from '../../content/bootstrap';
import type {Stage} from '../../domain/data/repository';
import {freeName} from '../../domain/names';
import {newFile, type NamedContent} from '../../domain/project/files';
import {newProject, type Project} from '../../domain/project/projects';
import {limitProblem} from '../../domain/project/treeProblems';
import {inTurn, type Slices} from '../../domain/slices';
import {countOf, describeError} from '../../domain/text/wording';
import type {PickedFile} from '../../domain/transfer/bytes';
import type {Remark} from '../../domain/transfer/importPlan';
import {
  projectNameFor,
  sortIntoProjects,
  type Incoming,
  type Unpacked,
} from '../../domain/transfer/incoming';
import {reasonFor, refuseFor} from '../../domain/transfer/refusals';
import {listFirst, projectNames} from '../projects';
import {repository} from '../repository';
import {showToast} from '../toasts';
import {useImportReport} from './importReport';
import {withProgress} from './jobs';
import {abandon, inBatches} from './staging';

interface Staged extends Unpacked {
  project: Project;
  stage: Stage;
}

/** An export's copy of Bootstrap comes back as the one that every project can link. */
const isBundled = async ({name, content}: NamedContent) =>
  content === (await BOOTSTRAP_FILES.get(name)?.());

function nothingUsable([first]: Remark[]) {
  const example = first ? ` ${first.name}: ${first.reason}` : '';
  return `It holds no files for a project.${example}`;
}

async function stageProject(
  incoming: Incoming,
  name: string,
  slices: Slices,
): Promise<Staged> {
  const project = {...newProject(name, 'blank'), imported: true};
  const stage = repository().stage();
  const batch = inBatches(stage.addFiles);
  const sizes: {size: number}[] = [];
  try {
    await stage.addProject(project, []);
    const unpacked = await incoming.unpack(async content => {
      if (!(await isBundled(content))) {
        const file = newFile(project.id, content);
        sizes.push({size: file.size});
        await batch.add(file);
      }
    }, slices);
    // Text can grow as it becomes UTF-8.
    refuseFor(
      sizes.length > 0 ? limitProblem(sizes) : nothingUsable(unpacked.leftOut),
    );
    await batch.flush();
    await repository().files.change(
      project.id,
      {addFolders: unpacked.emptyFolders},
      project.updatedAt,
    );
    return {...unpacked, project, stage};
  } catch (error) {
    await abandon(stage);
    throw error;
  }
}

/** One bad hand-in does not hold back the rest; Cancel or a full disk does. */
async function importEach(files: PickedFile[], slices: Slices) {
  const staged: Staged[] = [];
  const refused: Remark[] = [];
  const names = projectNames();
  try {
    await inTurn(sortIntoProjects(files), slices, async (incoming, part) => {
      try {
        const name = freeName(projectNameFor(incoming), names);
        staged.push(await stageProject(incoming, name, part));
        names.push(name);
      } catch (error) {
        refused.push({name: incoming.fileName, reason: reasonFor(error)});
      }
    });
  } catch (error) {
    await abandon(...staged.map(({stage}) => stage));
    throw error;
  }

  const revealed: Staged[] = [];
  for (const each of staged) {
    try {
      await each.stage.reveal();
      revealed.push(each);
    } catch (error) {
      await abandon(each.stage);
      refused.push({name: each.project.name, reason: describeError(error)});
    }
  }
  return {staged: revealed, refused};
}

function announce(staged: Staged[], refused: Remark[]) {
  const only = staged.length === 1 ? staged[0] : undefined;
  const title = `Imported ${only ? `“${only.project.name}”` : countOf(staged.length, 'project')}`;
  const within = ({name}: Project, path: string) =>
    only ? path : `${name}: ${path}`;
  const leftOut = staged.flatMap(({project, leftOut: remarks}) =>
    remarks.map(({name, reason}) => ({name: within(project, name), reason})),
  );
  const guessedNames = staged.flatMap(({project, guessedNames: names}) =>
    names.map(name => within(project, name)),
  );
  const junkCount = staged.reduce((sum, each) => sum + each.junkCount, 0);
  if (refused.length + leftOut.length + guessedNames.length > 0) {
    useImportReport.setState({
      report: {
        title: staged.length > 0 ? title : 'Nothing was imported',
        refused,
        leftOut,
        guessedNames,
        junkCount,
      },
    });
  } else if (junkCount > 0) {
    showToast(`${title}. Skipped ${countOf(junkCount, 'system file')}.`);
  } else if (!only) {
    // A single project opens, which says enough.
    showToast(`${title}.`);
  }
}

export async function importPicked(files: PickedFile[]): Promise<Project[]> {
  const {staged, refused} = await withProgress('Importing', slices =>
    importEach(files, slices),
  );
  const [refusal] = refused;
  if (refusal && staged.length + refused.length === 1) {
    throw new Error(`${refusal.name}: ${refusal.reason}`);
  }
  staged.forEach(({project}) => listFirst(project));
  announce(staged, refused);
  return staged.map(({project}) => project);
}
