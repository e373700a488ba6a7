import {syntaxTree} from '@codemirror/language';
import {Prec, RangeSetBuilder} from '@codemirror/state';
import {
  Decoration,
  ViewPlugin,
  type EditorView,
  type ViewUpdate,
} from '@codemirror/view';
import {highlightTree, tagHighlighter, tags} from '@lezer/highlight';
import {treeAround} from './nearbyTree';

const highlighter = tagHighlighter([
  {
    tag: [
      tags.keyword,
      tags.tagName,
      tags.bool,
      tags.documentMeta,
      tags.processingInstruction,
    ],
    class: 'tok-keyword',
  },
  {
    tag: [
      tags.string,
      tags.regexp,
      tags.url,
      tags.atom,
      tags.color,
      tags.monospace,
    ],
    class: 'tok-string',
  },
  {tag: [tags.propertyName, tags.link], class: 'tok-attribute'},
  {
    tag: [tags.number, tags.unit, tags.character, tags.escape],
    class: 'tok-number',
  },
  {
    tag: [
      tags.function(tags.variableName),
      tags.function(tags.propertyName),
      tags.className,
      tags.typeName,
      tags.labelName,
    ],
    class: 'tok-callable',
  },
  {tag: [tags.comment, tags.contentSeparator], class: 'tok-comment'},
  {tag: tags.heading, class: 'tok-keyword tok-strong'},
  {tag: tags.strong, class: 'tok-strong'},
  {tag: tags.emphasis, class: 'tok-emphasis'},
  {tag: tags.strikethrough, class: 'tok-struck'},
  // A closing tag in the wrong place is still a tag; the checks explain it.
  {tag: tags.invalid, class: 'tok-keyword'},
]);

const marks: Record<string, Decoration> = {};

function colourRowsInView({state, visibleRanges}: EditorView) {
  const tokens = new RangeSetBuilder<Decoration>();
  for (const {from, to} of visibleRanges) {
    const {tree, offset} = treeAround(state, from, to);
    const add = (start: number, end: number, classes: string) =>
      tokens.add(
        start + offset,
        end + offset,
        (marks[classes] ??= Decoration.mark({class: classes})),
      );
    highlightTree(tree, highlighter, add, from - offset, to - offset);
  }
  return tokens.finish();
}

/** Like CodeMirror's own highlighter, except that it never waits for the parser. */
export const colouring = () =>
  Prec.high(
    ViewPlugin.define(
      view => ({
        tokens: colourRowsInView(view),
        update({state, startState, docChanged, viewportChanged}: ViewUpdate) {
          if (
            docChanged ||
            viewportChanged ||
            syntaxTree(state) !== syntaxTree(startState)
          ) {
            this.tokens = colourRowsInView(view);
          }
        },
      }),
      {decorations: plugin => plugin.tokens},
    ),
  );
