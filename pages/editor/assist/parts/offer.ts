import {replyTo} from '../../../../src/protocol/requests';

export type Jobs = Record<string, (input: never) => unknown>;

export interface JobRequest {
  id: number;
  job: string;
  input: unknown;
}

/** A part's last step: hands its functions to the worker or page that ran it. */
export function offer(jobs: Jobs) {
  if (typeof document !== 'undefined') {
    const event = new CustomEvent('offer', {detail: jobs});
    document.currentScript?.dispatchEvent(event);
    return;
  }
  addEventListener('message', async ({data}: MessageEvent<JobRequest>) =>
    postMessage(
      await replyTo(data, () => jobs[data.job]!(data.input as never)),
    ),
  );
  postMessage('started');
}
