import fc from 'fast-check';
import {startSlices} from '../../../src/domain/slices';
import {exportTree} from '../../../src/domain/tree/exportTree';
import {findNodes, searchPattern} from '../../../src/domain/tree/findNodes';
import {isBlank} from '../../../src/domain/tree/input';
import {firstOutline, withAll} from '../../../src/domain/tree/outline';
import {pathOf} from '../../../src/domain/tree/paths';
import {findHtmlError} from '../../../src/domain/tree/readTree';
import {propertyRuns} from '../../support/property';
import {read, rowLabels} from '../../support/tree';

const SCRAPS =
  `{ } [ ] , : " "a" 1 - true null \\ /* // < > </ /> = & &amp <!-- -->
  <p> </p> <b> </b> <br> </br> <li> <svg> </svg> <math> <title> <table> <td> <form>
  <template> <script> </script> <pre> <font <div <![CDATA[ <?x`.split(/\s+/);

const scrap = fc.oneof(
  {weight: 8, arbitrary: fc.constantFrom(...SCRAPS, ' ', '\n', ' color=')},
  fc.string({unit: 'binary', maxLength: 3}),
);
const jumble = fc.array(scrap, {maxLength: 30}).map(parts => parts.join(''));

test('any text gives a whole tree or a placed error', () =>
  fc.assert(
    fc.asyncProperty(
      jumble.filter(text => !isBlank(text)),
      fc.constantFrom('auto', 'html', 'json'),
      async (text, mode) => {
        const {tree, error} = await read(text, mode);
        if (!tree) {
          expect(error.offset).toBeLessThanOrEqual(text.length);
          return;
        }
        const outline = withAll(firstOutline(tree), true);
        expect(rowLabels(outline)).toHaveLength(tree.root.end - tree.root.id);
        expect(pathOf(tree, tree.nodes.at(-1))).not.toBe('');
        JSON.parse(await exportTree(tree, startSlices()));
        await findNodes(tree, searchPattern(text), startSlices());
        await findHtmlError(text, startSlices());
      },
    ),
    propertyRuns(2000),
  ));
