import type {RefreshCause} from '../../domain/preview/previewRules';

const REFRESH_AFTER_MS = 300;
const PAUSED_AFTER_MS = 1500;
const LONGEST_LEAD_MS = 150;
const SPARE_MS = 20;
const GAPS_KEPT = 20;

type Timer = ReturnType<typeof setTimeout>;

interface TypingEvents {
  /** The refresh is near, unless another key comes. */
  prepare(): Promise<unknown>;
  refresh(cause: RefreshCause): void;
}

/** Decides when typing leads to a refresh. */
export class TypingTimer {
  private prepareTimer?: Timer;
  /** Until the refresh, and from there until typing counts as paused. */
  private timer?: Timer;
  private owesFullRun = false;
  /** How long before the refresh its preparing should start. */
  private lead = LONGEST_LEAD_MS;
  private lastKeyAt = -Infinity;
  private gaps: number[] = [];

  constructor(private readonly events: TypingEvents) {}

  typed() {
    this.cancel();
    // Preparing must not come between keys, so it waits out this typist's gaps.
    const wait = Math.max(
      REFRESH_AFTER_MS - this.lead,
      this.longestRecentGap() + SPARE_MS,
    );
    if (wait < REFRESH_AFTER_MS) {
      this.prepareTimer = setTimeout(() => this.prepare(), wait);
    }
    this.timer = setTimeout(() => {
      this.timer = setTimeout(
        () => this.paused(),
        PAUSED_AFTER_MS - REFRESH_AFTER_MS,
      );
      this.events.refresh('typing');
    }, REFRESH_AFTER_MS);
  }

  /** The page gets its full time once typing has paused. */
  overran() {
    this.owesFullRun = this.timer !== undefined;
    if (!this.owesFullRun) {
      this.events.refresh('change');
    }
  }

  cancel() {
    clearTimeout(this.prepareTimer);
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  /** Counts the key just typed. A gap that ended in a refresh is no part of typing. */
  private longestRecentGap() {
    const now = Date.now();
    const gap = now - this.lastKeyAt;
    this.lastKeyAt = now;
    this.gaps = [
      ...this.gaps.slice(1 - GAPS_KEPT),
      gap < REFRESH_AFTER_MS ? gap : 0,
    ];
    return Math.max(...this.gaps);
  }

  private async prepare() {
    const start = Date.now();
    // Whatever fails here fails again in the refresh, which reports it.
    await Promise.allSettled([this.events.prepare()]);
    const taken = Math.max(0, Date.now() - start);
    this.lead = Math.min(LONGEST_LEAD_MS, taken * 1.5 + SPARE_MS);
  }

  private paused() {
    this.timer = undefined;
    if (this.owesFullRun) {
      this.overran();
    }
  }
}
