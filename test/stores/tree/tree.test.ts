import {MB} from '../../../src/domain/limits';
import {isUnfinished} from '../../../src/domain/tree/nodes';
import {readClipboard} from '../../../src/native/clipboard';
import {useToast} from '../../../src/stores/toasts';
import {exportText} from '../../../src/stores/transfer';
import {
  clearTreeText,
  dropTree,
  noteRowsDrawn,
  pasteTreeText,
  pressNode,
  searchTree,
  setAllExpanded,
  setTreeMode,
  setTreeText,
  shareTree,
  stepMatch,
  typeTreeText,
  useTreeInput,
  useTreeView,
  wholeTree,
} from '../../../src/stores/tree';
import {label, rowLabels, treeOf} from '../../support/tree';

jest.mock('../../../src/native/clipboard', () => ({readClipboard: jest.fn()}));
jest.mock('../../../src/stores/transfer', () => ({exportText: jest.fn()}));

const view = () => useTreeView.getState();
const rows = () => rowLabels(view().outline);
const toast = () => useToast.getState().toast;

beforeEach(() => useTreeInput.setState(useTreeInput.getInitialState(), true));
afterEach(dropTree);

test('Auto goes by the first character, and a chosen mode overrules it', async () => {
  await setTreeText('\ufeff\r\n [1,\r\n2]');
  expect(rows()).toEqual(['root', '0: 1', '1: 2']);
  await setTreeText('42');
  expect(rows()).toEqual(['"42"']);
  await setTreeMode('json');
  expect(rows()).toEqual(['root: 42']);
});

test('JSON in a code fence is read, and JSON under a comment is explained', async () => {
  await setTreeText('```json\r\n{"a": 1}\r\n```\r\n');
  expect(rows()).toEqual(['root', 'a: 1']);
  await setTreeText('// settings\n{"a": 1}');
  expect(view().error.message).toContain('Remove the comment');
});

test('a node remembers what was open inside it', async () => {
  await setTreeText('{"a":[1],"b":[2]}');
  const [root, a] = view().outline.tree.nodes;
  [a, root, root].forEach(pressNode);
  expect(rows()).toEqual(['root', 'a', 'b', '0: 2']);
  setAllExpanded(false);
  expect(rows()).toEqual(['root']);
  setAllExpanded(true);
  expect(rows()).toHaveLength(5);
});

test('search opens the way to each match in turn, and follows new text', async () => {
  await setTreeText(
    `<div><p>${'so '.repeat(99)}a (FIG)\n tree</p><ul><li title="(fig) tree"></ul></div>`,
  );
  setAllExpanded(false);
  await searchTree('(fig) tree');
  expect(rows()).toHaveLength(3);
  expect(label(view().selected, view().found.pattern)).toBe(
    '<p> …o so so a (FIG) tree',
  );
  stepMatch(-1);
  expect(rows().at(-1)).toBe('<li title="(fig) tree">');
  await setTreeText('{"(fig) tree": 1}');
  expect(view().found.nodes).toHaveLength(1);
});

test('2 MB is taken, and one byte more is refused and changes nothing', async () => {
  const full = `["${'é'.repeat(MB - 2)}"]`;
  await setTreeText(full);
  await setTreeText(`${full} `);
  expect(useTreeInput.getState().refusal).toContain('2 MB');
  expect(useTreeInput.getState().text).toHaveLength(full.length);
  expect(rows()).toHaveLength(2);
});

test('long text shows progress, and never lands on top of newer text', async () => {
  const slow = setTreeText('<p>old</b>'.repeat(100_000));
  expect(view().percent).toBeDefined();
  await Promise.all([slow, setTreeText('["new"]')]);
  expect(rows()).toEqual(['root', '0: "new"']);
  expect(view()).toMatchObject({percent: undefined, error: undefined});
});

/** Calls `act` when the first rows of a long text show, and lets the reading go on. */
async function readLong(text, act) {
  const reading = setTreeText(text);
  await new Promise<void>(resolve => {
    const stop = useTreeView.subscribe(({outline}) => {
      if (outline) {
        stop();
        resolve();
      }
    });
  });
  await act();
  noteRowsDrawn();
  await reading;
}

test('the first rows of long text show early, and what is pressed there stays open', async () => {
  const item = `{"a":"${'x'.repeat(5000)}"}`;
  await readLong(`[${Array(50).fill(item)}]`, async () => {
    const {tree} = view().outline;
    expect(rows().slice(0, 3)).toEqual(['root', '0', '1']);
    expect(
      tree.nodes.slice(0, 2).map(node => isUnfinished(tree, node)),
    ).toEqual([true, false]);
    pressNode(tree.nodes[1]);
    await searchTree('nowhere');
    expect([view().found, wholeTree(view())]).toEqual([undefined, undefined]);
  });
  expect(rows()).toHaveLength(52);
  expect(view().selected.name).toBe(0);
  expect(view().found.nodes).toEqual([]);
});

test('showing the first rows changes nothing in the whole tree', async () => {
  const text = `<main>${`<p>${'so '.repeat(2000)}</p>`.repeat(40)}</main><hr>`;
  await readLong(text, () => expect(rows()[0]).toBe('<main>'));
  expect(rows().slice(0, 2)).toEqual(['#document', '<main>']);
  expect(view().outline.tree).toEqual(await treeOf(text));
});

test('long JSON that is broken shows no rows at any time', async () => {
  const outlines = new Set();
  const stop = useTreeView.subscribe(({outline}) => outlines.add(outline));
  await setTreeText(`[${`"${'x'.repeat(5000)}",`.repeat(50)}]`);
  stop();
  expect([...outlines]).toEqual([undefined]);
  expect(view().error).toBeDefined();
});

test('a stray key does not replace text that is too long to edit', async () => {
  await setTreeText(`["${'x'.repeat(30_000)}"]`);
  await typeTreeText('k');
  expect(rows()).toHaveLength(2);
  await typeTreeText('<p>pasted</p>');
  expect(rows()).toEqual(['<p> pasted']);
});

test('an export holds the key typed just before it', async () => {
  await setTreeText('[1]');
  setTreeText('[12]');
  await shareTree();
  expect(exportText).toHaveBeenLastCalledWith('tree.json', '[\n  12\n]\n');
});

test('Clear can be undone, and an empty clipboard replaces nothing', async () => {
  await setTreeText('[true]');
  clearTreeText();
  expect(view().outline).toBeUndefined();
  await toast().action.onPress();
  readClipboard.mockResolvedValue('');
  await pasteTreeText();
  expect(toast().message).toContain('no text');
  expect(rows()).toEqual(['root', '0: true']);
});
