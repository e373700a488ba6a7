import {StateEffect, StateField} from '@codemirror/state';
import {
  EditorView,
  keymap,
  showPanel,
  type Panel,
  type ViewUpdate,
} from '@codemirror/view';
import './card.css';
import {element, icon} from './dom';

/** A note under the code. It goes when the text changes or the cursor leaves its range. */
export interface Card {
  from: number;
  to: number;
  /** What a screen reader calls it. */
  label: string;
  /** Empty when there is nothing left to say. */
  render(view: EditorView): Node[];
  isOutdated?(update: ViewUpdate): boolean;
}

const setCard = StateEffect.define<Card | null>();

const openCard = StateField.define<Card | null>({
  create: () => null,
  update(card, {effects, docChanged, selection}) {
    const effect = effects.find(candidate => candidate.is(setCard));
    if (effect || !card) {
      return effect?.value ?? null;
    }
    const head = selection?.main.head ?? card.from;
    return docChanged || head < card.from || head > card.to ? null : card;
  },
  provide: field => showPanel.from(field, card => card && createPanel),
});

export function showCard(view: EditorView, card: Card) {
  view.dispatch({
    effects: [setCard.of(card), EditorView.scrollIntoView(card.from)],
  });
}

function closeCard(view: EditorView): boolean {
  const isOpen = view.state.field(openCard) !== null;
  if (isOpen) {
    view.dispatch({effects: setCard.of(null)});
  }
  return isOpen;
}

export function cardButton(label: string, onPress: () => void, main = false) {
  const look = main ? 'card-button card-button-main' : 'card-button';
  const button = element('button', {class: look}, element('span', {}, label));
  button.onclick = onPress;
  return button;
}

function createPanel(view: EditorView): Panel {
  const dom = element('section', {class: 'card', 'aria-live': 'polite'});
  const close = element(
    'button',
    {class: 'card-close', 'aria-label': 'Close'},
    icon('close'),
  );
  close.onclick = () => closeCard(view);
  // The keyboard stays as it is.
  dom.onmousedown = event => event.preventDefault();

  function draw(card: Card) {
    const content = card.render(view);
    dom.setAttribute('aria-label', card.label);
    dom.hidden = content.length === 0;
    dom.replaceChildren(...content, close);
  }

  draw(view.state.field(openCard)!);
  return {
    dom,
    update(update) {
      const card = update.state.field(openCard);
      const isNew = card !== update.startState.field(openCard, false);
      if (card && (isNew || card.isOutdated?.(update))) {
        draw(card);
      }
    },
  };
}

export const cards = (onShown: () => void) => [
  openCard,
  keymap.of([{key: 'Escape', run: closeCard}]),
  EditorView.updateListener.of(({state, startState}) => {
    const card = state.field(openCard);
    if (card && card !== startState.field(openCard, false)) {
      onShown();
    }
  }),
];
