import {create} from 'zustand';
import {Cancelled, startSlices, type Slices} from '../../domain/slices';
import type {PickedFile} from '../../domain/transfer/bytes';
import {pickFiles} from '../../native/files';
import {attempt} from '../toasts';

/** Work that ends sooner shows no dialog. */
const QUIET_MS = 250;

interface Job {
  title: string;
  percent: number;
  cancel(): void;
}

export const useJob = create<{job: Job | null}>(() => ({job: null}));

/** Runs long work behind a dialog with its progress and Cancel. */
export async function withProgress<Result>(
  title: string,
  work: (slices: Slices) => Promise<Result>,
): Promise<Result> {
  let percent = 0;
  let shown = false;
  const slices = startSlices(done => {
    const before = percent;
    percent = Math.floor(done * 100);
    if (shown && percent !== before) {
      show();
    }
  });
  function show() {
    shown = true;
    useJob.setState({job: {title, percent, cancel: slices.cancel}});
  }
  const quiet = setTimeout(show, QUIET_MS);
  try {
    return await work(slices);
  } finally {
    clearTimeout(quiet);
    if (useJob.getState().job?.cancel === slices.cancel) {
      useJob.setState({job: null});
    }
  }
}

/** Like `attempt`, and silent if the user cancels. */
export const attemptJob = <Result>(
  failure: string,
  work: () => Promise<Result>,
) =>
  attempt(failure, () =>
    work().catch(error => {
      if (error instanceof Cancelled) {
        return undefined;
      }
      throw error;
    }),
  );

/** Opens the picker, and removes the temporary copies once `take` is done. */
export async function withPickedFiles<Result>(
  multiple: boolean,
  take: (files: [PickedFile, ...PickedFile[]]) => Promise<Result>,
): Promise<Result> {
  const [first, ...rest] = await pickFiles({multiple});
  if (!first) {
    throw new Cancelled();
  }
  try {
    return await take([first, ...rest]);
  } finally {
    await Promise.allSettled([first, ...rest].map(file => file.release()));
  }
}
