import {describeBlocked, FRAME_BLOCKED} from '../shared/leftOut';
import {HALT, isStopped} from './clock';
import {log} from './log';
import {listenFirst, readAttribute, startTimer} from './natives';
import {codeOfHandler, placeInStack, placeOfHandler} from './places';
import {placeOfElement} from './sourceLines';
import {summarise} from './values';

const stackOf = (thrown: unknown) => thrown instanceof Error && thrown.stack;

let lastReported: unknown;

export function rethrow(thrown: unknown): never {
  throw thrown;
}

/** Throws again, and once more in a moment if the engine has reported nothing. */
export function failLate(thrown: unknown): never {
  startTimer(() => thrown === lastReported || rethrow(thrown));
  throw thrown;
}

/** The page's own handlers must not hear of the guards. */
function isGuardsDoing(event: Event, thrown: unknown): boolean {
  const halted = thrown === HALT || isStopped();
  if (halted) {
    event.preventDefault();
    event.stopImmediatePropagation();
  }
  return halted;
}

/** WebKit won't say what is wrong with a handler that it could not compile. */
function mistakeInHandler(): string | undefined {
  try {
    // eslint-disable-next-line no-new-func
    Function(codeOfHandler());
    return undefined;
  } catch (error) {
    return String(error);
  }
}

function reportError(event: ErrorEvent) {
  const {error, message, filename, lineno} = event;
  lastReported = error;
  if (!isGuardsDoing(event, error)) {
    const place =
      placeInStack(`${filename}:${lineno}`) ??
      placeInStack(stackOf(error)) ??
      placeOfHandler();
    const text =
      error instanceof Error ? String(error) : (mistakeInHandler() ?? message);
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
