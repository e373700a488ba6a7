import {LIMITS} from '../limits';
import {countOf} from '../text/wording';
import type {NodeKind, TreeNode} from './nodes';

const UNKNOWN_END = 2 ** 29;

export class TooDeep extends Error {
  constructor(readonly offset: number) {
    super(
      `This is nested too deeply. A tree can have up to ${countOf(LIMITS.treeDepth, 'level')}.`,
    );
  }
}

/** Collects nodes as a parser meets them. */
export class TreeBuilder {
  readonly nodes: TreeNode[] = [];
  /** The node that is taking children. */
  current: TreeNode | undefined;
  private readonly above: (TreeNode | undefined)[] = [];
  private depth = 0;

  add(kind: NodeKind, name: TreeNode['name'], value: string): TreeNode {
    const id = this.nodes.length;
    const parent = this.current;
    const node: TreeNode = {
      id,
      end: id + 1,
      parent,
      childCount: 0,
      kind,
      name,
      value,
      attributes: undefined,
    };
    this.nodes.push(node);
    if (parent) {
      parent.childCount++;
    }
    return node;
  }

  open(kind: NodeKind, name: TreeNode['name'], offset: number): TreeNode {
    if (kind !== 'document' && ++this.depth > LIMITS.treeDepth) {
      throw new TooDeep(offset);
    }
    this.above.push(this.current);
    this.current = this.add(kind, name, '');
    this.current.end = UNKNOWN_END;
    return this.current;
  }

  close() {
    if (this.current) {
      this.current.end = this.nodes.length;
      this.current = this.above.pop();
      this.depth--;
    }
  }
}
