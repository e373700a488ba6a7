import {currentRun, stopPage, takeBreak, throwIfHalted} from './clock';
import {page, tellHost} from './host';
import {flushLog, log} from './log';
import {listenFirst, now} from './natives';
import {patchMethod} from './patch';
import {callerPlace} from './places';

type DialogName = 'alert' | 'confirm' | 'prompt';

interface Bridge {
  postMessage(data: string): void;
}

/** After this many in a row with no answer, the user is offered a way out. */
const MOST_UNANSWERED = 12;

/** A gap this long lets the user reach the app's own controls. */
const ESCAPABLE_GAP_MS = 2500;

const askUser = window.confirm.bind(window);

let hasWithheld = false;
let unanswered = 0;
let closedAt = 0;

function phoneBridge(): Bridge | undefined {
  const {webkit} = window as {
    webkit?: {messageHandlers?: Record<string, Bridge>};
  };
  return (
    window.ReactNativeWebView ?? webkit?.messageHandlers?.ReactNativeWebView
  );
}

function withhold(
  name: DialogName,
  [message = '', suggestion = '']: unknown[],
) {
  const text = `${name}: ${String(message)}`;
  if (!hasWithheld) {
    hasWithheld = true;
    tellHost({type: 'withheld'});
  }
  if (name === 'alert' || page.mode === 'hidden') {
    log({level: 'info', text}, callerPlace());
    return {alert: undefined, confirm: true, prompt: String(suggestion)}[name];
  }
  log({level: 'warn', text: `${text}\nTap Run to answer.`}, callerPlace());
  tellHost({type: 'question'});
  currentRun().halted = true;
  return throwIfHalted();
}

export function manageDialogs(dialogKey?: string) {
  const bridge = phoneBridge();
  const tellApp = bridge?.postMessage.bind(bridge);

  // On a phone the dialog blocks the host page too, so the app is told directly.
  const announce = (open: boolean) => {
    tellHost({type: 'dialog', open});
    tellApp?.(`${dialogKey} ${open}`);
  };

  const show = (dialog: () => unknown) => {
    flushLog();
    announce(true);
    try {
      return dialog();
    } finally {
      announce(false);
      takeBreak();
      closedAt = now();
    }
  };

  for (const name of ['alert', 'confirm', 'prompt'] as const) {
    patchMethod(window, name, (open, args) => {
      throwIfHalted();
      if (page.mode !== 'attended') {
        return withhold(name, args);
      }
      // Turning a value into text can run the page's code, which must be timed.
      const texts = args.map(arg => (arg === undefined ? arg : String(arg)));
      const inARow = now() - closedAt < ESCAPABLE_GAP_MS ? unanswered : 0;
      const answer = show(() => open(...texts));
      unanswered = answer ? 0 : inARow + 1;
      if (unanswered >= MOST_UNANSWERED) {
        unanswered = 0;
        if (
          !show(() => askUser('This page keeps opening dialogs. Let it go on?'))
        ) {
          stopPage('dialogs');
          throwIfHalted();
        }
      }
      return answer;
    });
  }
  listenFirst('pointerdown', () => (unanswered = 0));
  patchMethod(window, 'print', print => {
    if (page.mode === 'attended') {
      show(print);
    }
  });
}
