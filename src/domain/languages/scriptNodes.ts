import type {AnyNode} from 'acorn';
import {base} from 'acorn-walk';

export interface Nested {
  node: AnyNode;
  outer?: Nested;
  /** How acorn-walk is to read it, if not by its type: as a pattern, say. */
  role?: string;
}

type Take = (node: AnyNode, state: null, role?: string) => void;
type Walker = (node: AnyNode, state: null, take: Take) => void;

const walkers = base as unknown as Record<string, Walker>;

/**
 * A script's nodes, each after those inside it. acorn-walk's own walks recurse,
 * and run out of stack on a sum or a chain of calls that browsers run.
 */
export function nodesInsideOut(root: AnyNode): Nested[] {
  const found: Nested[] = [];
  const waiting: Nested[] = [];
  let outer: Nested | undefined = {node: root};
  const take: Take = (node, state, role) => {
    if (node === outer?.node) {
      walkers[role ?? node.type]?.(node, state, take);
    } else {
      waiting.push({node, outer, role});
    }
  };
  for (; outer; outer = waiting.pop()) {
    found.push(outer);
    take(outer.node, null, outer.role);
  }
  return found.reverse();
}
