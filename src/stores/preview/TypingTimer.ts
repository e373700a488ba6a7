import type {RefreshCause} from '../../domain/preview/previewRules';

const REFRESH_AFTER_MS = 300;
const PAUSED_AFTER_MS = 1500;

type Timer = ReturnType<typeof setTimeout>;

/** Decides when typing leads to a refresh. */
export class TypingTimer {
  private refreshTimer?: Timer;
  private pauseTimer?: Timer;
  private owesFullRun = false;

  constructor(private readonly refresh: (cause: RefreshCause) => void) {}

  typed() {
    this.cancel();
    this.refreshTimer = setTimeout(
      () => this.refresh('typing'),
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
      this.refresh('change');
    }
  }

  cancel() {
    clearTimeout(this.refreshTimer);
    clearTimeout(this.pauseTimer);
    this.pauseTimer = undefined;
  }
}
