import {RUN_LIMIT_MS} from '../../domain/preview/previewRules';
import {onForegroundChange} from '../../native/lifecycle';

const PING_EVERY_MS = 500;
/** A guard's own report, which names the line, may be just behind. */
const GRACE_MS = 1500;

interface WatchdogEvents {
  ping(): void;
  /** A ping has gone unanswered for as long as scripts may run. */
  onSilent(): void;
  /** It is still unanswered, so the web view is past saving. */
  onStuck(): void;
}

/**
 * Counts its own ticks and not the clock, so time in the background, in a
 * dialog or with the app's thread busy is never held against the page.
 */
export class Watchdog {
  dialogOpen = false;

  /** Since the oldest unanswered ping; undefined if there is none. */
  private waited?: number;
  private end?: () => void;

  constructor(private readonly events: WatchdogEvents) {}

  get isSilent() {
    return (this.waited ?? 0) >= RUN_LIMIT_MS;
  }

  start() {
    let inFront = true;
    this.stop();
    const timer = setInterval(() => inFront && this.tick(), PING_EVERY_MS);
    const unsubscribe = onForegroundChange(now => {
      inFront = now;
      this.hear();
    });
    this.end = () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  stop() {
    this.end?.();
    this.end = undefined;
    this.dialogOpen = false;
    this.hear();
  }

  hear() {
    this.waited = undefined;
  }

  private tick() {
    if (this.dialogOpen) {
      this.hear();
    } else if (this.waited === undefined) {
      this.waited = 0;
      this.events.ping();
    } else {
      this.waited += PING_EVERY_MS;
      if (this.waited === RUN_LIMIT_MS) {
        this.events.onSilent();
      } else if (this.waited === RUN_LIMIT_MS + GRACE_MS) {
        this.events.onStuck();
      }
    }
  }
}
