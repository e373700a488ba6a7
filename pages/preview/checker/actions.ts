import {asField, findAll, isShown} from './elements';
import {moveFocus} from './focus';
import type {PageAction} from './messages';

const LIKE_A_VISITOR = {bubbles: true, cancelable: true};

const startTimer = window.setTimeout.bind(window);

function reach(selector: string): Element {
  const [element] = findAll(selector);
  if (!isShown(element)) {
    throw new Error(
      `The <${element.localName}> is hidden, so it can't be used`,
    );
  }
  moveFocus(element);
  return element;
}

function click(element: Element) {
  for (const type of ['pointerdown', 'mousedown', 'pointerup', 'mouseup']) {
    element.dispatchEvent(new PointerEvent(type, LIKE_A_VISITOR));
  }
  if (!element.matches(':disabled')) {
    element.dispatchEvent(new MouseEvent('click', LIKE_A_VISITOR));
  }
}

function press(element: Element, key: string, effect?: () => void) {
  const keyEvent = (type: string) =>
    new KeyboardEvent(type, {...LIKE_A_VISITOR, key, code: key});
  if (element.dispatchEvent(keyEvent('keydown'))) {
    effect?.();
  }
  element.dispatchEvent(keyEvent('keyup'));
}

function typeInto(element: Element, text: string) {
  const field = asField(element);
  if (field.matches(':disabled, [readonly]')) {
    throw new Error("The field can't be typed in");
  }
  const room = 'maxLength' in field ? field.maxLength : -1;
  press(field, text.at(-1) ?? 'Backspace', () => {
    field.value = room < 0 ? text : text.slice(0, room);
    field.dispatchEvent(new InputEvent('input', {bubbles: true}));
  });
  field.dispatchEvent(new Event('change', {bubbles: true}));
}

/** Unlike timers, messages are not slowed down in a hidden frame. */
const nextTask = () =>
  new Promise(resolve => {
    const {port1, port2} = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });

/** Jumps to the end of transitions, so that the page is judged at rest. */
export function finishAnimations() {
  for (const animation of document.getAnimations()) {
    const end = animation.effect?.getComputedTiming().endTime;
    if (Number.isFinite(end) && animation.playbackRate !== 0) {
      animation.finish();
    }
  }
}

export async function perform(actions: PageAction[]) {
  for (const [index, action] of actions.entries()) {
    if ('wait' in action) {
      await new Promise(resolve => startTimer(resolve, action.wait));
      continue;
    }
    finishAnimations();
    if ('click' in action) {
      click(reach(action.click));
    } else if ('press' in action) {
      press(reach(action.press), action.key);
    } else {
      typeInto(reach(action.type), action.text);
    }
    // A wait starts in the same task as the page's own timers, so that they
    // fire in the right order however slow the phone is.
    if (!('wait' in (actions[index + 1] ?? {}))) {
      await nextTask();
    }
  }
}
