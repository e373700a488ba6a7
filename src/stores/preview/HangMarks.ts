import * as v from 'valibot';
import {stopSchema, type Stop} from '../../protocol/previewReports';
import {repository} from '../repository';

const markSchema = v.object({fingerprint: v.string(), stop: stopSchema});
const storedMarkSchema = v.pipe(v.string(), v.parseJson(), markSchema);

type Mark = v.InferOutput<typeof markSchema>;

/**
 * Remembers which of a site's scripts were stopped, so that they do not run
 * again by themselves. A hard hang leaves no time to record anything, so new
 * scripts are marked before they run, and cleared once the page has answered.
 */
export class HangMarks {
  /** The scripts that were last allowed to run, and whether they have answered. */
  private running?: {fingerprint: string; proven: boolean};
  private stopped?: Mark;
  private loading?: Promise<void>;

  constructor(private readonly siteId: string) {}

  get isUnproven() {
    return this.running?.proven === false;
  }

  /** Gives the reason if these scripts may not run. */
  async admit(fingerprint: string, forced: boolean): Promise<Stop | undefined> {
    await (this.loading ??= this.load());
    if (this.stopped?.fingerprint === fingerprint && !forced) {
      return this.stopped.stop;
    }
    if (this.running?.fingerprint !== fingerprint) {
      this.running = {fingerprint, proven: false};
      this.stopped = undefined;
      await this.store({fingerprint, stop: {reason: 'silent'}});
    }
    return undefined;
  }

  prove() {
    if (this.running && this.isUnproven) {
      this.running.proven = true;
      this.store(null);
    }
  }

  recordStop(stop: Stop) {
    const fingerprint = (this.running ?? this.stopped)?.fingerprint;
    if (fingerprint !== undefined) {
      this.running = undefined;
      this.stopped = {fingerprint, stop};
      this.store(this.stopped);
    }
  }

  // A database that fails already shows as "Not saved"; the preview goes on.

  private async load() {
    const stored = await repository()
      .previewMarks.read(this.siteId)
      .catch(() => null);
    const mark = v.safeParse(storedMarkSchema, stored);
    this.stopped = mark.success ? mark.output : undefined;
  }

  private store(mark: Mark | null) {
    const text = mark && JSON.stringify(mark);
    return Promise.allSettled([
      repository().previewMarks.write(this.siteId, text),
    ]);
  }
}
