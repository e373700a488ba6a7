import {newId} from '../domain/ids';
import {describeError} from '../domain/wording';

export interface Reply {
  type: 'reply';
  request: string;
  value?: unknown;
  error?: string;
}

/** Pairs the questions that one side of a message channel asks with their replies. */
export class Requests {
  private readonly open = new Map<string, (reply: Partial<Reply>) => void>();

  ask<Value = void>(post: (request: string) => void): Promise<Value> {
    return new Promise((resolve, reject) => {
      // Not a count, or a restarted page could take a late reply for its own.
      const request = newId();
      this.open.set(request, ({value, error}) => {
        this.open.delete(request);
        return error === undefined
          ? resolve(value as Value)
          : reject(new Error(error));
      });
      post(request);
    });
  }

  settle(reply: Reply) {
    this.open.get(reply.request)?.(reply);
  }

  /** For when the other side is gone. */
  abandon(error: string) {
    this.open.forEach(settle => settle({error}));
  }
}

export async function replyTo(
  {request}: {request: string},
  work: () => unknown,
): Promise<Reply> {
  try {
    return {type: 'reply', request, value: await work()};
  } catch (error) {
    return {type: 'reply', request, error: describeError(error)};
  }
}
