import {closeBrackets, closeBracketsKeymap} from '@codemirror/autocomplete';
import {
  EditorState,
  Prec,
  StateEffect,
  StateField,
  type ChangeSpec,
  type Extension,
  type Text,
  type Transaction,
  type TransactionSpec,
} from '@codemirror/state';
import {keymap} from '@codemirror/view';
import type {SyntaxNode} from '@lezer/common';
import {treeAround} from './nearbyTree';

/** A closing tag or bracket that the editor wrote, and the user may yet type. */
interface Closer {
  /** Where the opening tag or bracket starts. */
  opened: number;
  from: number;
  text: string;
}

const BRACKET_PAIRS = ['()', '[]', '{}'];
const CLOSER_AT_END = /(<\/[\w:.-]+>|[)\]}])$/;
const RAW_TEXT = /^(script|style|textarea)$/i;
const LONGEST_CLOSER = 80;

const addCloser = StateEffect.define<Closer>({
  map: ({opened, from, text}, changes) => ({
    opened: changes.mapPos(opened, 1),
    from: changes.mapPos(from, 1),
    text,
  }),
});

const endOf = ({from, text}: Closer) => from + text.length;

/** Innermost first. Each lasts while it is intact and the cursor is in its pair. */
const closers = StateField.define<Closer[]>({
  create: () => [],
  update(before, {changes, effects, newDoc, newSelection}) {
    const {head} = newSelection.main;
    const moved = before.map(closer => addCloser.of(closer));
    return [...effects, ...StateEffect.mapEffects(moved, changes)]
      .flatMap(effect => (effect.is(addCloser) ? effect.value : []))
      .filter(
        closer =>
          closer.opened < head &&
          head <= closer.from &&
          newDoc.sliceString(closer.from, endOf(closer)) === closer.text,
      );
  },
});

export const closesAutomatically = (state: EditorState) =>
  state.field(closers, false) !== undefined;

/** What was put in just before the cursor, and what of it lies after. */
function insertionAtCursor({changes, newSelection}: Transaction) {
  const {head} = newSelection.main;
  let parts = {before: '', after: ''};
  changes.iterChanges((_oldFrom, _oldTo, from, to, inserted) => {
    if (from < head && head <= to) {
      parts = {
        before: inserted.sliceString(0, head - from),
        after: inserted.sliceString(head - from),
      };
    }
  });
  return parts;
}

/** True if the text up to `head` has closed all that it opened of this kind. */
function isBalanced(doc: Text, {opened, text}: Closer, head: number) {
  const inside = doc.sliceString(opened, head);
  const opener =
    BRACKET_PAIRS.find(pair => pair.endsWith(text))?.[0] ??
    new RegExp(`<${text.slice(2, -1)}[\\s>]`);
  return inside.split(text).length >= inside.split(opener).length;
}

/** A closer typed on a line of its own lines up where the written one stood. */
function takeIndentation(doc: Text, closer: Closer, head: number): ChangeSpec {
  const {from} = doc.lineAt(head);
  const to = head - closer.text.length;
  const insert = doc.sliceString(doc.lineAt(closer.from).from, closer.from);
  return (doc.sliceString(from, to) + insert).trim() === ''
    ? {from, to, insert}
    : [];
}

/**
 * A typed closer takes the place of the one that the editor wrote. Inner ones
 * that the user skipped go with it, so code typed in full comes out as typed.
 */
function consumeCloser(typing: Transaction): TransactionSpec | undefined {
  const {newDoc: doc, newSelection} = typing;
  const {head} = newSelection.main;
  const typed = CLOSER_AT_END.exec(
    doc.sliceString(Math.max(0, head - LONGEST_CLOSER), head),
  )?.[0];
  let reached = head;
  let nothingBetween = true;
  for (const closer of typed ? typing.state.field(closers) : []) {
    nothingBetween &&= doc.sliceString(reached, closer.from).trim() === '';
    reached = endOf(closer);
    if (closer.text !== typed) {
      continue;
    }
    if (!isBalanced(doc, closer, head)) {
      break;
    }
    if (nothingBetween) {
      return {
        changes: [
          takeIndentation(doc, closer, head),
          {from: head, to: reached},
        ],
      };
    }
    const isTag = typed.length > 1;
    return isTag ? {changes: {from: closer.from, to: reached}} : undefined;
  }
  return undefined;
}

type NameOf = (element: SyntaxNode | null) => string | undefined;

/** An inner `<div>` borrows its parent's `</div>`, so the parent is asked too. */
function hasClosingTag(element: SyntaxNode, nameOf: NameOf): boolean {
  const {parent, lastChild} = element;
  return (
    lastChild?.name === 'CloseTag' &&
    (!parent ||
      nameOf(parent) !== nameOf(element) ||
      hasClosingTag(parent, nameOf))
  );
}

// CodeMirror's own tag closing rests while a phone's keyboard composes a word,
// and finishes `</` by itself, which doubles the name for those who type on.
function closeTag(typing: Transaction): TransactionSpec | undefined {
  const {newDoc: doc, newSelection} = typing;
  const {head} = newSelection.main;
  if (!/[^/]>/.test(doc.sliceString(Math.max(0, head - 2), head))) {
    return undefined;
  }
  const {tree, offset} = treeAround(typing.state, head, head);
  const nameOf: NameOf = element => {
    const name = element?.firstChild?.getChild('TagName');
    return name
      ? doc.sliceString(name.from + offset, name.to + offset)
      : undefined;
  };
  const {name, parent: tag} = tree.resolveInner(head - offset, -1);
  const element = name === 'EndTag' && tag?.name === 'OpenTag' && tag.parent;
  const tagName = element && nameOf(element);
  if (!tagName) {
    return undefined;
  }
  // A new script runs on to the end of the next one, whose closing tag that is.
  const swallowsAnother =
    RAW_TEXT.test(tagName) &&
    doc.sliceString(head, element.to + offset).includes(`<${tagName}`);
  if (hasClosingTag(element, nameOf) && !swallowsAnother) {
    return undefined;
  }
  const text = `</${tagName}>`;
  return {
    changes: {from: head, insert: text},
    selection: {anchor: head},
    effects: addCloser.of({opened: tag.from + offset, from: head, text}),
  };
}

function followUp(typing: Transaction): TransactionSpec | undefined {
  const {head} = typing.newSelection.main;
  const {before, after} = insertionAtCursor(typing);
  if (after && BRACKET_PAIRS.includes(before + after)) {
    return {effects: addCloser.of({opened: head - 1, from: head, text: after})};
  }
  return before && !after
    ? (consumeCloser(typing) ?? closeTag(typing))
    : undefined;
}

const closeAndConsume = EditorState.transactionFilter.of(change => {
  const typed =
    change.isUserEvent('input.type') || change.isUserEvent('input.complete');
  const more = typed && followUp(change);
  return more ? [change, {...more, sequential: true}] : change;
});

export const autoClosing = (): Extension => [
  closeBrackets(),
  keymap.of(closeBracketsKeymap),
  closers,
  // The lowest filter runs first, so lines are reindented after this one's work.
  Prec.lowest(closeAndConsume),
];
