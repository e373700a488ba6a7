import {nextTask} from '../../domain/slices';
import {
  isBlank,
  LONGEST_EDITABLE_INPUT,
  sizeProblem,
  tidyInput,
  type TreeMode,
} from '../../domain/tree/input';
import type {Tree} from '../../domain/tree/nodes';
import {firstOutline, withRest} from '../../domain/tree/outline';
import {findHtmlError, readTree} from '../../domain/tree/readTree';
import {cancelSearch, searchTree} from './browsing';
import {latestJob} from './latestJob';
import {useTreeInput, useTreeView} from './state';

// Half-typed text is always broken; an error after every key would be noise.
const TYPING_PAUSE_MS = 300;
const LONGEST_DRAWING_MS = 300;
const NO_TREE = {
  percent: undefined,
  outline: undefined,
  error: undefined,
  failure: undefined,
  selected: undefined,
  found: undefined,
  scrollTo: undefined,
};

let typingTimer: ReturnType<typeof setTimeout> | undefined;
let onDrawn: (() => void) | undefined;

/** For the list to call when it has drawn a new tree. */
export const noteRowsDrawn = () => onDrawn?.();

/** A parser's slices would crowd out those in which React draws the rows. */
const rowsDrawn = () =>
  new Promise<void>(resolve => {
    const timer = setTimeout(resolve, LONGEST_DRAWING_MS);
    onDrawn = () => {
      clearTimeout(timer);
      resolve();
    };
  });

/** What was pressed among the first rows stays as it is. */
function outlineFor(tree: Tree) {
  const {outline, selected} = useTreeView.getState();
  return outline && selected && tree.nodes[selected.id] === selected
    ? {outline: withRest(outline, tree), selected}
    : {outline: firstOutline(tree)};
}

const reading = latestJob(done => {
  if (useTreeView.getState().percent !== undefined) {
    useTreeView.setState({percent: done * 100});
  }
});

function stopWork() {
  clearTimeout(typingTimer);
  reading.cancel();
  cancelSearch();
}

export function dropTree() {
  stopWork();
  useTreeView.setState(NO_TREE);
}

export async function showTree() {
  const {text, mode} = useTreeInput.getState();
  if (isBlank(text)) {
    return dropTree();
  }
  stopWork();
  await reading.run(async (slices, publish) => {
    const isLong = text.length > LONGEST_EDITABLE_INPUT;
    if (isLong) {
      publish({...NO_TREE, percent: 0});
      // Taking the text in has already used up this slice.
      await nextTask();
    }
    const {tree, error} = await readTree(text, mode, slices, start => {
      publish({outline: firstOutline(start)});
      return rowsDrawn();
    });
    publish({...NO_TREE, error, ...(tree && outlineFor(tree))});
    await searchTree(useTreeInput.getState().query);
    // Broken HTML has a tree all the same, so the rows need not wait for this.
    if (tree?.format === 'html') {
      if (isLong) {
        await rowsDrawn();
      }
      publish({error: await findHtmlError(text, slices)});
    }
  });
}

/** Takes the field's text, or a paste or a file in place of it. */
export async function setTreeText(offered: string, fileName?: string) {
  const text = tidyInput(offered);
  const refusal = sizeProblem(text);
  if (refusal !== null) {
    return useTreeInput.setState({refusal});
  }
  const oneKey =
    Math.abs(text.length - useTreeInput.getState().text.length) === 1;
  useTreeInput.setState({text, fileName, refusal});
  if (oneKey) {
    stopWork();
    typingTimer = setTimeout(showTree, TYPING_PAUSE_MS);
  } else {
    await showTree();
  }
}

/** While long text is held outside the field, a stray key must not replace it. */
export async function typeTreeText(typed: string) {
  const held = useTreeInput.getState().text.length > LONGEST_EDITABLE_INPUT;
  if (!held || typed.length > 1) {
    await setTreeText(typed);
  }
}

export function setTreeMode(mode: TreeMode) {
  useTreeInput.setState({mode});
  return showTree();
}
