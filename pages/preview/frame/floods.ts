import {currentRun, isStopped, onStop, stopPage, throwIfHalted} from './clock';
import {evaluateGlobally, now, stopTimer} from './natives';
import {patchMethod, patchProperty} from './patch';

// An animation may well set up tens of thousands of timeouts at once.
const MOST_TIMERS = 100_000;
const INTERVAL_WEIGHT = 20;
const FRAME_WEIGHT = 10;
const MOST_QUEUED = 200_000;

/** Counts work that piles up until the running script takes a break. */
export function countQueued(weight: number) {
  const run = currentRun();
  run.queued += weight;
  if (run.queued > MOST_QUEUED) {
    stopPage('promises');
    throwIfHalted();
  }
}

let pendingWeight = 0;

/** Timers that have yet to fire, each with its weight. */
class Pending extends Map<unknown, number> {
  start(id: unknown, weight: number) {
    this.set(id, weight);
    pendingWeight += weight;
    if (pendingWeight > MOST_TIMERS) {
      stopPage('timers');
      throwIfHalted();
    }
    return id;
  }

  end(id: unknown) {
    pendingWeight -= this.get(id) ?? 0;
    this.delete(id);
  }
}

function capTimers() {
  const timers = new Pending();
  patchMethod(window, 'setTimeout', (start, [handler, ...rest]) => {
    const fire = (...args: unknown[]) => {
      timers.end(id);
      return typeof handler === 'function'
        ? handler.apply(window, args)
        : evaluateGlobally(String(handler));
    };
    const id = start(fire, ...rest);
    return timers.start(id, 1);
  });
  patchMethod(window, 'setInterval', (start, args) =>
    timers.start(start(...args), INTERVAL_WEIGHT),
  );
  for (const name of ['clearTimeout', 'clearInterval'] as const) {
    patchMethod(window, name, (clear, [id]) => {
      timers.end(Number(id));
      clear(id);
    });
  }
  onStop(() => timers.forEach((_weight, id) => stopTimer(Number(id))));
}

/** The frame was started ahead of its page, whose time begins at `origin`. */
function capFrames(origin: number) {
  const frames = new Pending();
  patchMethod(window, 'requestAnimationFrame', (start, [handler]) => {
    if (typeof handler !== 'function') {
      return start(handler);
    }
    const id = start((time: number) => {
      frames.end(id);
      handler(Math.max(0, time - origin));
    });
    return frames.start(id, FRAME_WEIGHT);
  });
  patchMethod(window, 'cancelAnimationFrame', (cancel, [id]) => {
    frames.end(id);
    cancel(id);
  });
  onStop(() =>
    frames.forEach((_weight, id) => cancelAnimationFrame(Number(id))),
  );
  patchMethod(Performance.prototype, 'now', read => Number(read()) - origin);
  patchProperty(Event.prototype, 'timeStamp', {
    get: read => Number(read()) - origin,
  });
}

/** A guard in each would throw, and WebKit takes minutes over a flood of errors. */
const unlessStopped = (callback: unknown) =>
  typeof callback === 'function'
    ? (...args: unknown[]) => (isStopped() ? undefined : callback(...args))
    : callback;

export function capFloods() {
  const queue = (native: (...args: unknown[]) => unknown, args: unknown[]) => {
    countQueued(1);
    return native(...args.map(unlessStopped));
  };
  capTimers();
  capFrames(now());
  patchMethod(Promise.prototype, 'then', queue);
  patchMethod(window, 'queueMicrotask', queue);
}
