import {syntaxTree} from '@codemirror/language';
import type {Range} from '@codemirror/state';
import {
  Decoration,
  ViewPlugin,
  WidgetType,
  type EditorView,
  type ViewUpdate,
} from '@codemirror/view';
import type {SyntaxNode, SyntaxNodeRef} from '@lezer/common';
import {treeAround} from '../nearbyTree';
import {sightMoved, spansInSight} from '../sight';
import {pickerValue, rewriteColour} from './colours';
import {element} from './dom';
import './swatches.css';

const REDRAW_DELAY_MS = 250;
const LONGEST_COLOUR = 60;

// Keeps a swatch on the same row as the start of its colour.
const TOGETHER = Decoration.mark({class: 'unbroken', inclusiveStart: true});

const mayBeColour = (node: SyntaxNode) =>
  node.to - node.from <= LONGEST_COLOUR &&
  (node.name === 'ColorLiteral' ||
    node.name === 'ValueName' ||
    // JavaScript has call expressions too, but no callee by that name.
    (node.name === 'CallExpression' && node.firstChild?.name === 'Callee'));

class Swatch extends WidgetType {
  constructor(
    private readonly colour: string,
    private readonly value: string,
  ) {
    super();
  }

  override eq(other: Swatch) {
    return other.colour === this.colour;
  }

  override toDOM(view: EditorView) {
    const picker = element('input', {type: 'color', tabindex: '-1'});
    const swatch = element('span', {class: 'swatch'}, picker);
    picker.disabled = view.state.readOnly;
    picker.onchange = () => {
      const colour = swatch.dataset.colour!;
      const from = view.posAtDOM(swatch);
      const to = from + colour.length;
      if (!view.state.readOnly && view.state.sliceDoc(from, to) === colour) {
        const insert = rewriteColour(colour, picker.value);
        swatch.dataset.colour = insert;
        view.dispatch({changes: {from, to, insert}, userEvent: 'input.colour'});
      }
    };
    this.updateDOM(swatch);
    return swatch;
  }

  /** The same element is kept, or a picker that is open would close. */
  override updateDOM(swatch: HTMLElement) {
    const picker = swatch.querySelector('input')!;
    picker.value = this.value;
    picker.setAttribute('aria-label', `Change the colour ${this.colour}`);
    swatch.dataset.colour = this.colour;
    swatch.style.backgroundColor = this.colour;
    return true;
  }
}

function findSwatches(view: EditorView) {
  const {state} = view;
  const found: Range<Decoration>[] = [];
  for (const range of spansInSight(view)) {
    const {tree, offset} = treeAround(state, range.from, range.to);
    const enter = ({name, from, to, node}: SyntaxNodeRef) => {
      if (name === 'Attribute') {
        // A style attribute's tree lies over the page's, so walking skips it.
        node
          .enter(to - 1, -1)
          ?.cursor()
          .iterate(enter);
      } else if (offset + from >= range.from && mayBeColour(node)) {
        const colour = state.sliceDoc(offset + from, offset + to);
        const value = pickerValue(colour);
        if (value) {
          const widget = new Swatch(colour, value);
          found.push(
            Decoration.widget({widget, side: 1}).range(offset + from),
            TOGETHER.range(
              offset + from,
              offset + (node.firstChild ?? node).to,
            ),
          );
        }
      }
    };
    tree.iterate({from: range.from - offset, to: range.to - offset, enter});
  }
  return Decoration.set(found, true);
}

/** A swatch before each CSS colour in view, which opens the system's picker. */
export const swatches = ViewPlugin.fromClass(
  class {
    decorations = Decoration.none;
    private timer?: ReturnType<typeof setTimeout>;

    constructor(private readonly view: EditorView) {
      this.redrawSoon();
    }

    update(update: ViewUpdate) {
      const {docChanged, changes, state, startState} = update;
      this.decorations = this.decorations.map(changes);
      const parsedMore = syntaxTree(state) !== syntaxTree(startState);
      // Only typing puts it off: a key press should cost nothing here.
      if (docChanged || (!this.timer && (sightMoved(update) || parsedMore))) {
        this.redrawSoon();
      }
    }

    destroy() {
      clearTimeout(this.timer);
    }

    private redrawSoon() {
      clearTimeout(this.timer);
      this.timer = setTimeout(() => {
        const hadSome = this.decorations.size > 0;
        this.timer = undefined;
        this.decorations = findSwatches(this.view);
        if (hadSome || this.decorations.size > 0) {
          this.view.dispatch({});
        }
      }, REDRAW_DELAY_MS);
    }
  },
  {decorations: plugin => plugin.decorations},
);
