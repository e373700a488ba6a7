import {page} from './host';
import {listenFirst} from './natives';
import {patchMethod} from './patch';

const mayTakeFocus = () => page.mode === 'attended' || page.mode === 'hidden';

const onlyIfAllowed = (
  native: (...args: unknown[]) => unknown,
  args: unknown[],
) => (mayTakeFocus() ? native(...args) : undefined);

/** Keeps the focus, and so the keyboard, in the editor until the page is touched. */
export function guardFocus() {
  patchMethod(window, 'focus', onlyIfAllowed);
  patchMethod(HTMLElement.prototype, 'focus', onlyIfAllowed);
  patchMethod(SVGElement.prototype, 'focus', onlyIfAllowed);
  for (const {prototype} of [HTMLInputElement, HTMLTextAreaElement]) {
    patchMethod(prototype, 'select', onlyIfAllowed);
  }
  for (const name of ['show', 'showModal'] as const) {
    patchMethod(HTMLDialogElement.prototype, name, (show, _args, dialog) => {
      const {inert} = dialog;
      // An inert dialog opens with nothing in it to focus.
      dialog.inert = inert || !mayTakeFocus();
      try {
        show();
      } finally {
        dialog.inert = inert;
      }
    });
  }

  for (const type of ['pointerdown', 'keydown', 'click'] as const) {
    listenFirst(type, ({isTrusted}) => {
      if (isTrusted && page.mode !== 'hidden') {
        page.mode = 'attended';
      }
    });
  }

  // Browsers ignore `autofocus` in a sandboxed frame.
  listenFirst('DOMContentLoaded', () => {
    if (page.mode === 'attended') {
      document.querySelector<HTMLElement>('[autofocus]')?.focus();
    }
  });
}
