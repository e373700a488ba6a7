import {Requests, type Reply} from '../../../../src/protocol/requests';
import type {JobRequest, Jobs} from './offer';
import {runOnPage} from './PagePart';

const START_LIMIT_MS = 10_000;
// A parser's heap is worth giving back on a phone with little memory.
const IDLE_LIMIT_MS = 120_000;

interface Runner {
  run(job: string, input: unknown): unknown;
  stop?(): void;
}

/** Rejects if the worker won't start. `onEnd` hears when a started one is gone. */
function startWorker(sources: string[], onEnd: () => void): Promise<Runner> {
  const address = URL.createObjectURL(
    new Blob(sources, {type: 'text/javascript'}),
  );
  return new Promise<Runner>((resolve, reject) => {
    const worker = new Worker(address);
    const requests = new Requests();
    const timer = setTimeout(stop, START_LIMIT_MS);
    let started = false;

    function stop() {
      clearTimeout(timer);
      worker.terminate();
      if (started) {
        onEnd();
        requests.abandon('The work was interrupted. Try again.');
      } else {
        reject(new Error('The worker did not start.'));
      }
    }

    const run: Runner['run'] = (job, input) =>
      requests.ask(id =>
        worker.postMessage({id, job, input} satisfies JobRequest),
      );

    worker.onerror = stop;
    worker.onmessage = ({data}: MessageEvent<Reply | 'started'>) => {
      if (data === 'started') {
        started = true;
        clearTimeout(timer);
        resolve({run, stop});
      } else {
        requests.settle(data);
      }
    };
  }).finally(() => URL.revokeObjectURL(address));
}

/** Code that runs in a worker started on first use, or on the page if none will start. */
export class WorkerPart<Offered extends Jobs> {
  private runner?: Promise<Runner>;
  private running = 0;
  private idleTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly loadSources: () => Promise<string[]>) {}

  async run<Job extends keyof Offered & string>(
    job: Job,
    input: Parameters<Offered[Job]>[0],
  ) {
    clearTimeout(this.idleTimer);
    const runner = await (this.runner ??= this.start());
    this.running++;
    try {
      return (await runner.run(job, input)) as Awaited<
        ReturnType<Offered[Job]>
      >;
    } finally {
      if (--this.running === 0 && runner.stop) {
        this.idleTimer = setTimeout(runner.stop, IDLE_LIMIT_MS);
      }
    }
  }

  private async start(): Promise<Runner> {
    const forget = () => (this.runner = undefined);
    try {
      const sources = await this.loadSources();
      return await startWorker(sources, forget).catch((): Runner => {
        const jobs = runOnPage(sources.join(''));
        return {run: (job, input) => jobs[job]!(input as never)};
      });
    } catch (error) {
      forget();
      throw error;
    }
  }
}
