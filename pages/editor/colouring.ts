import {syntaxTree} from '@codemirror/language';
import {Annotation, Prec} from '@codemirror/state';
import {
  Decoration,
  ViewPlugin,
  type EditorView,
  type ViewUpdate,
} from '@codemirror/view';
import {sight, sightMoved, spansInSight} from './sight';
import {tokensAfterEdit, tokensIn} from './tokens';

const PAUSE_MS = 500;

const paused = Annotation.define<true>();

const needsAllAgain = (update: ViewUpdate) =>
  sightMoved(update) ||
  update.transactions.some(each => each.annotation(paused)) ||
  (!update.docChanged &&
    syntaxTree(update.state) !== syntaxTree(update.startState));

class Colouring {
  tokens = Decoration.none;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly view: EditorView) {
    this.colourAll();
  }

  update(update: ViewUpdate) {
    if (needsAllAgain(update)) {
      this.colourAll();
    } else if (update.docChanged) {
      this.colourEdit(update);
    }
  }

  destroy() {
    clearTimeout(this.timer);
  }

  private colourAll() {
    const {view} = this;
    clearTimeout(this.timer);
    this.tokens = Decoration.set(tokensIn(view.state, spansInSight(view)));
  }

  private colourEdit(edit: ViewUpdate) {
    const {view} = this;
    const tokens = tokensAfterEdit(this.tokens, edit, spansInSight(view));
    if (!tokens) {
      this.colourAll();
      return;
    }
    this.tokens = tokens;
    // An edit can also change one thing far off, such as the name in a long call.
    clearTimeout(this.timer);
    this.timer = setTimeout(
      () => view.dispatch({annotations: paused.of(true)}),
      PAUSE_MS,
    );
  }
}

/** Like CodeMirror's own highlighter, except that it never waits for the parser. */
export const colouring = () =>
  Prec.high([
    sight,
    ViewPlugin.fromClass(Colouring, {decorations: ({tokens}) => tokens}),
  ]);
