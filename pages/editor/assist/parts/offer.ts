import {describeError} from '../../../../src/domain/wording';
import type {Reply} from '../../../../src/protocol/assist';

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
  const reply = (message: Reply | 'started') => postMessage(message);
  addEventListener('message', async ({data}: MessageEvent<JobRequest>) => {
    const {id, job, input} = data;
    try {
      reply({id, value: await jobs[job]!(input as never)});
    } catch (error) {
      reply({id, error: describeError(error)});
    }
  });
  reply('started');
}
