import {findNodes, searchPattern} from '../../domain/tree/findNodes';
import type {TreeNode} from '../../domain/tree/nodes';
import {withAll, withRevealed, withToggled} from '../../domain/tree/outline';
import {latestJob} from './latestJob';
import {useTreeInput, useTreeView, wholeTree} from './state';

const searching = latestJob();

export const cancelSearch = searching.cancel;

export function pressNode(node: TreeNode) {
  useTreeView.setState(({outline}) =>
    // The list may be a moment behind a new tree.
    outline?.tree.nodes[node.id] === node
      ? {
          selected: node,
          outline: node.childCount > 0 ? withToggled(outline, node) : outline,
        }
      : {},
  );
}

export function setAllExpanded(expand: boolean) {
  useTreeView.setState(({outline}) => ({
    outline: outline && withAll(outline, expand),
  }));
}

/** Opens the way to the match that is `step` along from the current one. */
export function stepMatch(step: number) {
  const {outline, found} = useTreeView.getState();
  if (!outline || !found) {
    return;
  }
  const index = (found.index + step + found.nodes.length) % found.nodes.length;
  const node = found.nodes[index];
  if (node) {
    useTreeView.setState({
      outline: withRevealed(outline, node),
      found: {...found, index},
      selected: node,
      scrollTo: {node},
    });
  }
}

export function searchTree(query: string) {
  useTreeInput.setState({query});
  return searching.run(async (slices, publish) => {
    const tree = wholeTree(useTreeView.getState());
    const pattern = searchPattern(query);
    publish({
      found: tree &&
        pattern && {
          pattern,
          nodes: await findNodes(tree, pattern, slices),
          index: 0,
        },
    });
    stepMatch(0);
  });
}
