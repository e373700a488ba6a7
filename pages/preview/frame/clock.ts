import {
  RUN_LIMIT_MS,
  TYPING_RUN_LIMIT_MS,
} from '../../../src/domain/preview/previewRules';
import type {Stop} from '../../../src/protocol/previewReports';
import {placeOfSite} from '../shared/injected';
import {page, tellHost} from './host';
import {flushLog} from './log';
import {afterScript, now} from './natives';

/** How many function calls may pass before the next look at the clock. */
declare let __twFuel: number;

const MOST_CALLS = 512;
const MOST_ROUNDS = 8192;
const LOOK_EVERY_MS = 2;
const COUNT_ELEMENTS_EVERY_MS = 100;
const MOST_NEW_ELEMENTS = 100_000;
/** A longer gap means that the app was suspended, which is no fault of the code. */
const LONGEST_STEP_MS = 1000;
/** Between callbacks, the time is the browser's own: parsing or layout. */
const LONGEST_GAP_MS = 10;

/** Thrown through the user's code to end it, and never reported. */
export const HALT = new Error('The preview stopped this script.');

const stopListeners: (() => void)[] = [];
const elements = document.getElementsByTagName('*');
let mostElements = MOST_NEW_ELEMENTS;
let stopped = false;
let lastSite = '';

/** The running of scripts without a break: one task, and its promises. */
class Run {
  spent = 0;
  lastLook = now();
  lastCount = 0;
  inCallback = false;
  halted = false;
  /** Grows while the code is quick, and shrinks when it is slow. */
  stride = 0;
  /** Work that it has left for later. */
  queued = 0;
  /** When each loop was last seen, in the order that they were first seen. */
  readonly loops = new Map<string, number>();
  lastLoop = '';

  countTime() {
    const time = now();
    const step = time - this.lastLook;
    this.lastLook = time;
    this.spent += Math.min(
      step,
      this.inCallback ? LONGEST_STEP_MS : LONGEST_GAP_MS,
    );
    return step;
  }

  /** The outermost loop that is still going round. */
  runawayLoop() {
    return [...this.loops].find(([, seen]) => seen >= this.spent * 0.7)?.[0];
  }
}

let run: Run | undefined;

const breaks = new MessageChannel();
const awaitBreak = breaks.port2.postMessage.bind(breaks.port2, null);
breaks.port1.onmessage = () => {
  run = undefined;
  __twFuel = 0;
};

export function currentRun(): Run {
  if (!run) {
    run = new Run();
    awaitBreak();
  }
  return run;
}

export const isStopped = () => stopped;
export const onStop = (listener: () => void) => stopListeners.push(listener);

/** Ends the page's scripts for good: from now on every guard throws. */
export function stopPage(reason: Stop['reason']) {
  if (!stopped) {
    const place = placeOfSite(run?.runawayLoop() ?? lastSite);
    stopped = true;
    __twFuel = 0;
    stopListeners.forEach(listener => listener());
    if (elements.length > mostElements / 10) {
      // Laying out a flood of elements would freeze the app all over again.
      document.documentElement.style.setProperty(
        'display',
        'none',
        'important',
      );
    }
    flushLog();
    tellHost(
      page.mode === 'typing'
        ? {type: 'overran'}
        : {type: 'stopped', stop: {reason, place}},
    );
  }
}

export function throwIfHalted() {
  if (stopped || run?.halted) {
    __twFuel = 0;
    throw HALT;
  }
}

export function allowElements(written: number) {
  mostElements = MOST_NEW_ELEMENTS + written;
}

export function countElements() {
  if (elements.length > mostElements) {
    stopPage('elements');
  }
}

function lookAtClock(current: Run) {
  throwIfHalted();
  const step = current.countTime();
  if (!current.inCallback) {
    current.inCallback = true;
    afterScript(() => {
      current.countTime();
      current.inCallback = false;
    });
  }
  if (
    current.spent >
    (page.mode === 'typing' ? TYPING_RUN_LIMIT_MS : RUN_LIMIT_MS)
  ) {
    stopPage(current.runawayLoop() ? 'loop' : 'calls');
  } else if (current.spent - current.lastCount > COUNT_ELEMENTS_EVERY_MS) {
    current.lastCount = current.spent;
    countElements();
  }
  current.stride =
    step < LOOK_EVERY_MS
      ? Math.min(MOST_ROUNDS, current.stride * 2 + 1)
      : Math.floor(Math.min(MOST_CALLS, current.stride) / step);
  __twFuel = Math.min(MOST_CALLS, current.stride);
  throwIfHalted();
}

export function checkCall(site: string) {
  lastSite = site;
  lookAtClock(currentRun());
}

export function checkLoop(site: string): number {
  const current = currentRun();
  const isAnother = site !== current.lastLoop;
  current.lastLoop = lastSite = site;
  current.loops.set(site, current.spent);
  if (!isAnother || --__twFuel < 0) {
    lookAtClock(current);
  }
  // A loop around busy ones reports each round, so that it gets the blame.
  return isAnother ? 0 : current.stride;
}

/** Waiting for the user is a break, however long it takes. */
export function takeBreak() {
  Object.assign(currentRun(), {spent: 0, lastCount: 0, lastLook: now()});
}
