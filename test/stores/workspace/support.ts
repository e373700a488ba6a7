import {itemOf} from '../../../src/domain/project/projectTree';
import {createProject} from '../../../src/stores/projects';
import {useQuestion} from '../../../src/stores/questions';
import {hideToast} from '../../../src/stores/toasts';
import {holdProject} from '../../../src/stores/workspace/openProjects';
import {connectTestRepository} from '../../support/repository';

const endings = [];

afterEach(async () => {
  jest.restoreAllMocks();
  for (const end of endings.splice(0).reverse()) {
    await end();
  }
  hideToast();
  jest.useRealTimers();
});

export const atEnd = end => endings.push(end);

/** A stored project of `{path: content}`, held open. */
export async function openProject(contents) {
  const repository = await connectTestRepository();
  const {id} = await createProject(
    'Site',
    'blank',
    Object.entries(contents).map(([name, content]) => ({name, content})),
  );
  const {project, release} = await holdProject(id);
  let released;
  const close = () => (released ??= release());
  atEnd(close);

  const file = name =>
    project.tree.getState().files.find(other => other.name === name);
  return {
    repository,
    project,
    close,
    file,
    item: path => (file(path) ? itemOf(file(path)) : {path}),
    async type(name, text) {
      const draft = await project.draftOf(file(name));
      draft.type(text, draft.epoch);
      return draft;
    },
    async stored() {
      const files = await repository.files.list(id);
      const read = async one => [one.name, await repository.files.read(one.id)];
      return Object.fromEntries(await Promise.all(files.map(read)));
    },
    /** Newest first, as `reason: text`. */
    async history(name) {
      const versions = await repository.versions.list(file(name).id);
      const read = async one =>
        `${one.reason}: ${await repository.versions.read(one.id)}`;
      return Promise.all(versions.map(read));
    },
  };
}

/** Answers the coming dialogs in turn, null for Cancel. Gives the list of those asked. */
export function answering(...answers) {
  const asked = [];
  atEnd(
    useQuestion.subscribe(({question}) => {
      if (question) {
        asked.push(question);
        question.settle(answers.shift() ?? null);
      }
    }),
  );
  return asked;
}
