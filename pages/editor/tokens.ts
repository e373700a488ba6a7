import type {ChangeSet, EditorState, Range} from '@codemirror/state';
import {Decoration, type DecorationSet} from '@codemirror/view';
import {Tree} from '@lezer/common';
import {highlightTree, tagHighlighter, tags} from '@lezer/highlight';
import {treeAround} from './nearbyTree';
import {partsWithin, type Span} from './spans';

/** How many characters each side of an edit are coloured again. */
const NEAR = 80;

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

/** The highlighter would step over every rule or statement above the span. */
function prunedTo(tree: Tree, from: number, to: number): Tree {
  const kept = tree.children
    .map((child, index) => ({child, at: tree.positions[index]!}))
    .filter(({child, at}) => at <= to && at + child.length >= from);
  return new Tree(
    tree.type,
    kept.map(({child, at}) =>
      child instanceof Tree && at < from
        ? prunedTo(child, from - at, to - at)
        : child,
    ),
    kept.map(({at}) => at),
    tree.length,
    tree.propValues,
  );
}

/** The coloured pieces of these spans, in order. */
export function tokensIn(state: EditorState, spans: Span[]) {
  const tokens: Range<Decoration>[] = [];
  for (const {from, to} of spans) {
    const {tree, offset} = treeAround(state, from, to);
    const add = (left: number, right: number, classes: string) => {
      const mark = (marks[classes] ??= Decoration.mark({class: classes}));
      tokens.push(mark.range(left + offset, right + offset));
    };
    const [start, end] = [from - offset, to - offset];
    highlightTree(prunedTo(tree, start, end), highlighter, add, start, end);
  }
  return tokens;
}

function editedSpan(changes: ChangeSet): Span {
  const span = {from: changes.newLength, to: 0};
  changes.iterChangedRanges((_oldFrom, _oldTo, from, to) => {
    span.from = Math.min(span.from, from);
    span.to = to;
  });
  return span;
}

function summary(tokens: DecorationSet, from: number, to: number) {
  const found: string[] = [];
  tokens.between(from, to, (_start, end, {spec}) => {
    found.push(`${end} ${spec.class}`);
  });
  return found.sort().join();
}

/** Colours only near the edit. Undefined if it reaches on, as opening a comment does. */
export function tokensAfterEdit(
  tokens: DecorationSet,
  {changes, state}: {changes: ChangeSet; state: EditorState},
  spans: Span[],
) {
  const before = tokens.map(changes);
  const edit = editedSpan(changes);
  const near = {from: edit.from - NEAR, to: edit.to + NEAR};
  before.between(near.from, near.to, (from, to) => {
    near.from = Math.min(near.from, from);
    near.to = Math.max(near.to, to);
  });
  const after = before.update({
    filterFrom: near.from,
    filterTo: near.to,
    filter: (from, to) => to <= near.from || from >= near.to,
    add: tokensIn(state, partsWithin(spans, near)),
  });
  const beyond = (set: DecorationSet) =>
    summary(set, edit.to + NEAR / 2, near.to);
  return beyond(before) === beyond(after) ? after : undefined;
}
