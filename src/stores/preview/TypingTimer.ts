import type {RefreshCause} from '../../domain/preview/previewRules';

const REFRESH_AFTER_MS = 300;
const PAUSED_AFTER_MS = 1500;
/** Any earlier, and preparing would come between one key and the next. */
const LONGEST_LEAD_MS = 150;
const SPARE_LEAD_MS = 20;

type Timer = ReturnType<typeof setTimeout>;

interface TypingEvents {
  /** The refresh is near, unless another key comes. */
  prepare(): Promise<unknown>;
  refresh(cause: RefreshCause): void;
}

/** Decides when typing leads to a refresh. */
export class TypingTimer {
  private prepareTimer?: Timer;
  private refreshTimer?: Timer;
  private pauseTimer?: Timer;
  private owesFullRun = false;
  /** Preparing starts as late as it can, so that a key seldom makes it useless. */
  private lead = LONGEST_LEAD_MS;

  constructor(private readonly events: TypingEvents) {}

  typed() {
    this.cancel();
    this.prepareTimer = setTimeout(
      () => this.prepare(),
      REFRESH_AFTER_MS - this.lead,
    );
    this.refreshTimer = setTimeout(
      () => this.events.refresh('typing'),
      REFRESH_AFTER_MS,
    );
    this.pauseTimer = setTimeout(() => {
      this.pauseTimer = undefined;
      if (this.owesFullRun) {
        this.overran();
      }
    }, PAUSED_AFTER_MS);
  }

  /** The page gets its full time once typing has paused. */
  overran() {
    this.owesFullRun = this.pauseTimer !== undefined;
    if (!this.owesFullRun) {
      this.events.refresh('change');
    }
  }

  cancel() {
    clearTimeout(this.prepareTimer);
    clearTimeout(this.refreshTimer);
    clearTimeout(this.pauseTimer);
    this.pauseTimer = undefined;
  }

  private async prepare() {
    const start = Date.now();
    // Whatever fails here fails again in the refresh, which reports it.
    await Promise.allSettled([this.events.prepare()]);
    const taken = Math.max(0, Date.now() - start);
    this.lead = Math.min(LONGEST_LEAD_MS, taken * 1.5 + SPARE_LEAD_MS);
  }
}
