import {Cancelled, startSlices, type Slices} from '../../domain/slices';
import {describeError} from '../../domain/text/wording';
import {useTreeView} from './state';

type View = ReturnType<typeof useTreeView.getState>;

/** `publish` throws once the job is out of date, which ends it. */
type Job = (slices: Slices, publish: (changes: View) => void) => Promise<void>;

/** Runs one job at a time: starting another cancels the last. */
export function latestJob(onProgress?: (done: number) => void) {
  let current: ReturnType<typeof startSlices> | undefined;

  function cancel() {
    current?.cancel();
    current = undefined;
  }

  async function run(job: Job) {
    cancel();
    const slices = (current = startSlices(onProgress));
    try {
      await job(slices, changes => {
        if (slices !== current) {
          throw new Cancelled();
        }
        useTreeView.setState(changes);
      });
    } catch (error) {
      if (slices === current) {
        useTreeView.setState({failure: describeError(error)}, true);
      }
    }
  }

  return {run, cancel};
}
