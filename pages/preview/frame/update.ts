import type {PageUpdate} from '../shared/messages';
import {reportInspected} from './inspect';
import {planMorph} from './morph';
import {withPictures} from './pictures';
import {planRestyle} from './restyle';
import {restoreScroll} from './scroll';

let planned: (() => boolean) | undefined;

/** A fresh load shows its styles at once, with no transition to them. */
function skipTransitions() {
  for (const animation of document.getAnimations()) {
    if (animation instanceof CSSTransition) {
      animation.finish();
    }
  }
}

/** A field named "attributes", say, hides its form's own. A reload copes. */
function attempt<Result>(work: () => Result): Result | undefined {
  try {
    return work();
  } catch {
    return undefined;
  }
}

/** Does all of an update's work that cannot be seen. */
export function planUpdate(update: PageUpdate) {
  planned = attempt(() =>
    update.kind === 'morph'
      ? planMorph(withPictures(update.html))
      : planRestyle(
          update.swaps.map(([before, after]) => [
            withPictures(before),
            withPictures(after),
          ]),
        ),
  );
}

/** False if the page has to be loaded again instead. */
export function applyUpdate(): boolean {
  const change = planned;
  planned = undefined;
  const done = attempt(() => {
    const changed = change?.();
    skipTransitions();
    restoreScroll();
    reportInspected();
    return changed;
  });
  return done === true;
}
