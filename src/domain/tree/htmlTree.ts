import {Parser} from 'htmlparser2';
import {wordsOf} from '../languages/htmlElements';
import {inPieces, type Slices} from '../slices';
import type {Tree, TreeNode} from './nodes';
import {TreeBuilder} from './TreeBuilder';
import {endsStart, PIECE_LENGTH, type OnStart} from './treeStart';

const VISIBLE = /[^ \t\n\f]/;
const PREFORMATTED = new Set(['pre', 'textarea']);
const INLINE = new Set(
  wordsOf(`
    a abbr b bdi bdo button cite code data del dfn em i img input ins kbd label
    mark output q s samp select small span strong sub sup time u var
  `),
);

/** Shows HTML as it is written: no html, head or body is made up. */
export async function htmlTree(
  source: string,
  slices: Slices,
  onStart?: OnStart,
): Promise<Tree> {
  const builder = new TreeBuilder();
  const document = builder.open('document', '#document', 0);
  let text = '';
  let tagBefore = '';
  let preformatted = 0;
  // For each open element, whether it has had words of its own yet.
  const hasWords = [false];

  /** White space alone is indentation, unless it parts two things on a line. */
  function textMatters(tagAfter: string) {
    if (VISIBLE.test(text)) {
      hasWords[hasWords.length - 1] = true;
      return true;
    }
    return (
      preformatted > 0 ||
      (INLINE.has(tagBefore) &&
        INLINE.has(tagAfter) &&
        (hasWords[hasWords.length - 1] || !text.includes('\n')))
    );
  }

  function endText(tagAfter = '') {
    if (text !== '' && textMatters(tagAfter)) {
      builder.add('text', '#text', text);
    }
    text = '';
    tagBefore = '';
  }

  const parser: Parser = new Parser(
    {
      ontext(piece) {
        text += piece;
      },
      onopentag(tag, attributes) {
        endText(tag);
        builder.open('element', tag, parser.startIndex).attributes = attributes;
        hasWords.push(false);
        preformatted += Number(PREFORMATTED.has(tag));
      },
      onclosetag(tag) {
        const element = builder.current;
        // A tag cut off by the end of the text is closed without having opened.
        if (element?.name !== tag) {
          return;
        }
        if (element.childCount === 0 && (INLINE.has(tag) || textMatters(''))) {
          element.value = text;
          text = '';
        }
        endText();
        builder.close();
        hasWords.pop();
        preformatted -= Number(PREFORMATTED.has(tag));
        tagBefore = tag;
      },
      oncomment(comment) {
        endText();
        builder.add('comment', '#comment', comment);
      },
    },
    // The tree keeps the source, so strings may as well point into it.
    {detachStrings: false},
  );

  function treeOf(nodes: TreeNode[], partial: boolean): Tree {
    const first = nodes[1];
    const root = (document.childCount === 1 && first) || document;
    if (first) {
      first.parent = first === root ? undefined : document;
    }
    return {format: 'html', source, nodes, root, partial};
  }

  await inPieces(source.length, PIECE_LENGTH, slices, (start, end) => {
    parser.write(source.slice(start, end));
    return (
      endsStart(source, end) && onStart?.(treeOf([...builder.nodes], true))
    );
  });
  parser.end();
  endText();
  builder.close();
  return treeOf(builder.nodes, false);
}
