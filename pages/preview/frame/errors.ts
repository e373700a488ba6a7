import {describeBlocked, FRAME_BLOCKED} from '../shared/leftOut';
import {HALT, isStopped} from './clock';
import {log} from './log';
import {listenFirst, readAttribute} from './natives';
import {placeInStack, placeOfHandler} from './places';
import {placeOfElement} from './sourceLines';
import {summarise} from './values';

const stackOf = (thrown: unknown) => thrown instanceof Error && thrown.stack;

/** The page's own handlers must not hear of the guards. */
function isGuardsDoing(event: Event, thrown: unknown): boolean {
  const halted = thrown === HALT || isStopped();
  if (halted) {
    event.preventDefault();
    event.stopImmediatePropagation();
  }
  return halted;
}

function reportError(event: ErrorEvent) {
  const {error, message, filename, lineno} = event;
  if (!isGuardsDoing(event, error)) {
    const place =
      placeInStack(`${filename}:${lineno}`) ??
      placeInStack(stackOf(error)) ??
      placeOfHandler();
    const text = error instanceof Error ? String(error) : message;
    log({level: 'error', text, uncaught: true}, () => place);
  }
}

/** Missing and blocked files are named where their addresses are met. */
function reportFailedLoad(element: Element) {
  const address =
    readAttribute(element, 'src') ?? readAttribute(element, 'href');
  if (address && /^\s*https:/i.test(address)) {
    const text = `Could not load ${address}. Check the address and your connection.`;
    log({level: 'error', text}, () => placeOfElement(element));
  }
}

export function captureErrors() {
  listenFirst('error', event => {
    if (event.target instanceof Element) {
      reportFailedLoad(event.target);
    } else {
      reportError(event);
    }
  });

  listenFirst('unhandledrejection', event => {
    const {reason} = event;
    if (!isGuardsDoing(event, reason)) {
      const text = `Uncaught (in promise) ${summarise(reason)}`;
      log({level: 'error', text, uncaught: true}, () =>
        placeInStack(stackOf(reason)),
      );
    }
  });

  listenFirst('securitypolicyviolation', event => {
    const {blockedURI, effectiveDirective, sourceFile, lineNumber} = event;
    if (blockedURI.includes('://')) {
      const inFrame = /^(?:frame|object)-src/.test(effectiveDirective);
      const text = describeBlocked(
        blockedURI,
        inFrame ? FRAME_BLOCKED : undefined,
      );
      log({level: 'error', text}, () =>
        placeInStack(`${sourceFile}:${lineNumber}`),
      );
    }
  });
}
