import type {View} from 'react-native';

export const outOfReach = (covered: boolean) => ({inert: covered});

/** Leaves the focus with a field inside that has already taken it. */
export function focusOverlay(view: View) {
  const element = view as unknown as HTMLElement;
  if (!element.contains(document.activeElement)) {
    element.focus({preventScroll: true});
  }
}

let opener: HTMLElement | null | undefined;

/** Only a button is remembered: going back to a field would raise the keyboard. */
export function rememberFocus() {
  const focused = document.activeElement;
  if (!focused?.closest('[role=dialog]')) {
    opener = focused?.closest<HTMLElement>('[role=button]');
  }
}

/** Unless something else has taken it meanwhile. */
export function returnFocus() {
  const focused = document.activeElement;
  if (focused === document.body || focused?.closest('[role=dialog]')) {
    opener?.focus({preventScroll: true});
  }
  opener = null;
}

export function onEscape(listener: () => void) {
  const onKey = ({key, isComposing}: KeyboardEvent) => {
    if (key === 'Escape' && !isComposing) {
      listener();
    }
  };
  // A text field stops its keys from bubbling.
  document.addEventListener('keydown', onKey, true);
  return () => document.removeEventListener('keydown', onKey, true);
}
