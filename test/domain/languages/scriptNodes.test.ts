import {readFileSync} from 'node:fs';
import {parse} from 'acorn';
import {fullAncestor} from 'acorn-walk';
import {nodesInsideOut} from '../../../src/domain/languages/scriptNodes';

const place = (node, parent) => `${node.type} ${node.start} in ${parent?.type}`;

test('a real script has the nodes that acorn-walk finds, in its order', () => {
  const program = parse(
    readFileSync('node_modules/bootstrap/dist/js/bootstrap.min.js', 'utf8'),
    {ecmaVersion: 'latest'},
  );
  const expected = [];
  fullAncestor(program, (node, _, ancestors) =>
    expected.push(place(node, ancestors.at(-2))),
  );
  expect(
    nodesInsideOut(program).map(({node, outer}) => place(node, outer?.node)),
  ).toEqual(expected);
});
