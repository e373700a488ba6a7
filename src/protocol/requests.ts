import {describeError} from '../domain/text/wording';

export interface Reply {
  type: 'reply';
  id: number;
  value?: unknown;
  error?: string;
}

/** Pairs the questions that one side of a message channel asks with their replies. */
export class Requests {
  private readonly open = new Map<number, (reply: Reply) => void>();
  // Not from 0, or a restarted page could take a late reply for its own.
  private lastId = Math.floor(Math.random() * 2 ** 48);

  ask<Value = unknown>(send: (id: number) => void): Promise<Value> {
    const id = ++this.lastId;
    return new Promise((resolve, reject) => {
      this.open.set(id, ({value, error}) =>
        error === undefined
          ? resolve(value as Value)
          : reject(new Error(error)),
      );
      send(id);
    });
  }

  settle(reply: Reply) {
    this.open.get(reply.id)?.(reply);
    this.open.delete(reply.id);
  }

  /** For when the other side is gone. With no error, the answers are undefined. */
  abandon(error?: string) {
    for (const id of this.open.keys()) {
      this.settle({type: 'reply', id, error});
    }
  }
}

export async function replyTo(
  {id}: {id: number},
  work: () => unknown,
): Promise<Reply> {
  try {
    return {type: 'reply', id, value: await work()};
  } catch (error) {
    return {type: 'reply', id, error: describeError(error)};
  }
}
