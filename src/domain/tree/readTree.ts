import {checkTagsInSteps} from '../checks/html/tags';
import {isJson} from '../checks/jsonFault';
import type {Slices} from '../slices';
import {htmlTree} from './htmlTree';
import {formatOf, type TreeMode} from './input';
import {findJsonProblem} from './jsonProblem';
import {isJsonBehindComment} from './jsonTokens';
import {jsonTree} from './jsonTree';
import type {Tree} from './nodes';
import {TooDeep} from './TreeBuilder';
import {treeError, type TreeError} from './treeError';
import type {OnStart} from './treeStart';

/** A tree, or the reason why text that is not blank has none. */
export async function readTree(
  text: string,
  mode: TreeMode,
  slices: Slices,
  onStart?: OnStart,
): Promise<{tree?: Tree; error?: TreeError}> {
  try {
    if (formatOf(text, mode) === 'html') {
      return {tree: await htmlTree(text, slices, onStart)};
    }
    if (isJson(text)) {
      return {tree: await jsonTree(text, slices, onStart)};
    }
    // Built first, since that refuses nesting too deep for the check to follow.
    const tree = await jsonTree(text, slices.part(0, 9, 10));
    const problem = await findJsonProblem(text, slices.part(9, 1, 10));
    return problem ? {error: treeError(text, problem)} : {tree};
  } catch (error) {
    if (!(error instanceof TooDeep)) {
      throw error;
    }
    const {message, offset} = error;
    return {error: treeError(text, {message, from: offset, to: offset})};
  }
}

/** The first mistake in the tags. Scripts and styles are only text to a tree. */
export async function findHtmlError(
  text: string,
  slices: Slices,
): Promise<TreeError | undefined> {
  if (isJsonBehindComment(text)) {
    const from = text.indexOf('/');
    const message =
      'This looks like JSON after a comment, which JSON does not allow. Remove the comment to see its tree.';
    return treeError(text, {message, from, to: from + 2});
  }
  const check = checkTagsInSteps(text);
  let step = check.next();
  for (; !step.done; step = check.next()) {
    await slices.breathe();
  }
  const problem = step.value.find(({warning}) => !warning);
  return problem && treeError(text, problem);
}
