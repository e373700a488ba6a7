import {logException, ViewPlugin, type EditorView} from '@codemirror/view';
import {HTML_TAGS} from '../../../src/domain/languages/htmlElements';
import {proseSpans} from '../../../src/domain/learning/prose';
import type {TagSummary} from '../../../src/protocol/assist';
import {treeAround} from '../nearbyTree';
import type {AppLink} from './AppLink';
import {cardButton, showCard} from './card';
import {element} from './dom';
import type {Services} from './services';

// Just ahead of the system's own long-press, which would select the word.
const LONG_PRESS_MS = 450;
const SLIP_PX = 10;
// A one-letter name is a small target, so its brackets count as part of it.
const NEAR_PX = 12;
const REACH = 24;
const TAG_START = /<\/?([a-z][\w-]*)/gi;

interface TagName {
  tag: string;
  from: number;
  to: number;
}

function tagNameAt(view: EditorView, event: MouseEvent): TagName | undefined {
  const {state} = view;
  const at = view.posAtCoords(event);
  if (at === null) {
    return undefined;
  }
  const start = Math.max(0, at - REACH);
  const match = [...state.sliceDoc(start, at + REACH).matchAll(TAG_START)].find(
    ({0: text, index}) =>
      start + index < at && at <= start + index + text.length,
  );
  const tag = match?.[1]!.toLowerCase() ?? '';
  if (!match || !HTML_TAGS.has(tag)) {
    return undefined;
  }
  const from = start + match.index;
  const to = from + match[0].length;
  const {tree, offset} = treeAround(state, from, to);
  const isTag = tree.resolveInner(to - offset, -1).name === 'TagName';
  const isNear = ([-1, 1] as const).some(side => {
    const box = view.coordsAtPos(at, side);
    return (
      box &&
      Math.abs(event.x - box.left) <= NEAR_PX &&
      event.y <= box.bottom + NEAR_PX
    );
  });
  return isTag && isNear ? {tag, from, to} : undefined;
}

const describe = (app: AppLink, tag: string, summary: TagSummary) => [
  element(
    'div',
    {class: 'card-body'},
    element(
      'p',
      {},
      element('code', {}, `<${tag}>`),
      ' ',
      ...proseSpans(summary.definition).map(({style, text}) =>
        style === 'code' ? element('code', {}, text) : text,
      ),
    ),
  ),
  element(
    'div',
    {class: 'card-actions'},
    element('pre', {tabindex: '0'}, summary.example),
    app.opensTags && cardButton('Read more', () => app.openTag(tag), true),
  ),
];

/** Tells a tap on a tag's name from a long-press. */
class TagPresses {
  private press?: TagName & {x: number; y: number};
  private timer?: ReturnType<typeof setTimeout>;
  private opened = false;

  constructor(
    private readonly view: EditorView,
    private readonly app: AppLink,
  ) {}

  start(event: PointerEvent) {
    this.cancel();
    this.opened = false;
    const name =
      event.isPrimary && event.button === 0 && tagNameAt(this.view, event);
    if (name) {
      this.press = {...name, x: event.x, y: event.y};
      this.timer = setTimeout(() => this.hold(), LONG_PRESS_MS);
    }
  }

  move({x, y}: PointerEvent) {
    if (
      this.press &&
      Math.hypot(x - this.press.x, y - this.press.y) > SLIP_PX
    ) {
      this.cancel();
    }
  }

  lift() {
    clearTimeout(this.timer);
  }

  cancel() {
    this.lift();
    this.press = undefined;
  }

  /** True if this press has opened the reference. */
  hold(): boolean {
    if (this.press && this.app.opensTags) {
      this.opened = true;
      this.view.contentDOM.blur();
      this.app.openTag(this.press.tag);
      this.cancel();
    }
    return this.opened;
  }

  get isSpent() {
    return this.opened;
  }

  async tap() {
    const {view, app, press} = this;
    const {doc} = view.state;
    const summary = press && (await app.ask('tag', press.tag));
    if (summary && this.press === press && view.state.doc === doc) {
      const {tag, from, to} = press;
      const render = () => describe(app, tag, summary);
      showCard(view, {from, to: to + 1, label: `About <${tag}>`, render});
    }
  }

  destroy() {
    this.cancel();
  }
}

/** A tap on a known tag's name shows its card; a long-press opens its entry. */
export const tagCards = ({app}: Services) =>
  ViewPlugin.define(view => new TagPresses(view, app), {
    eventObservers: {
      pointerdown(event) {
        this.start(event);
      },
      pointermove(event) {
        this.move(event);
      },
      pointerup() {
        this.lift();
      },
      pointercancel() {
        this.cancel();
      },
      click(_, view) {
        this.tap().catch(error => logException(view.state, error));
      },
    },
    eventHandlers: {
      // Android's own long-press may come first.
      contextmenu() {
        return this.hold();
      },
      touchend(event) {
        return this.isSpent && event.cancelable;
      },
    },
  });
