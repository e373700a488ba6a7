import {ancestorsOf, childrenOf, type Tree, type TreeNode} from './nodes';

const PLAIN_KEY = /^[A-Za-z_$][\w$]*$/;
const PLAIN_ID = /^[A-Za-z_][\w-]*$/;

function jsonStep({name}: TreeNode): string {
  if (name === undefined) {
    return '$';
  }
  return PLAIN_KEY.test(String(name))
    ? `.${name}`
    : `[${JSON.stringify(name)}]`;
}

function htmlStep(tree: Tree, node: TreeNode): string {
  const tag = String(node.name);
  const id = node.attributes?.id ?? '';
  if (PLAIN_ID.test(id)) {
    return `${tag}#${id}`;
  }
  const siblings = node.parent ? childrenOf(tree, node.parent) : [];
  const elements = siblings.filter(({kind}) => kind === 'element');
  return elements.some(other => other !== node && other.name === tag)
    ? `${tag}:nth-child(${elements.indexOf(node) + 1})`
    : tag;
}

/** `$.users[0].name` for JSON, `ul#menu > li:nth-child(2)` for HTML. */
export function pathOf(tree: Tree, node: TreeNode): string {
  const above = ancestorsOf(node).filter(({kind}) => kind !== 'document');
  const steps = [...above, node];
  return tree.format === 'json'
    ? steps.map(jsonStep).join('')
    : steps.map(step => htmlStep(tree, step)).join(' > ');
}
