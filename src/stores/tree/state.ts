import {create} from 'zustand';
import type {TreeMode} from '../../domain/tree/input';
import type {TreeNode} from '../../domain/tree/nodes';
import type {Outline} from '../../domain/tree/outline';
import type {TreeError} from '../../domain/tree/treeError';

interface TreeInput {
  text: string;
  /** Of the file that the text came from. */
  fileName?: string;
  mode: TreeMode;
  query: string;
  /** Why the last text offered was not taken. */
  refusal: string | null;
}

interface Found {
  pattern: RegExp;
  nodes: TreeNode[];
  index: number;
}

interface TreeView {
  /** From 0 to 100, while the text is being read. */
  percent?: number;
  outline?: Outline;
  /** A fault in the text. Broken HTML has an outline as well. */
  error?: TreeError;
  /** A fault in the app. */
  failure?: string;
  selected?: TreeNode;
  found?: Found;
  /** A new object each time the list should move. */
  scrollTo?: {node: TreeNode};
}

/** Outlives the screen, so that pasted text is still there after a look elsewhere. */
export const useTreeInput = create<TreeInput>(() => ({
  text: '',
  mode: 'auto',
  query: '',
  refusal: null,
}));

/** What is made from the input, and let go when the screen closes. */
export const useTreeView = create<TreeView>(() => ({}));

/** Not the start of one, which is only for looking at. */
export const wholeTree = ({outline}: TreeView) =>
  outline?.tree.partial ? undefined : outline?.tree;
