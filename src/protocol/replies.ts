import {describeError} from '../domain/wording';

export interface Reply {
  type: 'reply';
  id: number;
  value?: unknown;
  error?: string;
}

/** Pairs the questions sent over a message channel with their answers. */
export class Replies {
  private readonly waiting = new Map<number, (reply: Reply) => void>();
  private lastId = 0;

  ask(send: (id: number) => void): Promise<unknown> {
    const id = ++this.lastId;
    return new Promise((resolve, reject) => {
      this.waiting.set(id, ({value, error}) =>
        error === undefined ? resolve(value) : reject(new Error(error)),
      );
      send(id);
    });
  }

  settle(reply: Reply) {
    this.waiting.get(reply.id)?.(reply);
    this.waiting.delete(reply.id);
  }

  /** For when the other end is gone. With no error, the answers are undefined. */
  abandon(error?: string) {
    for (const id of this.waiting.keys()) {
      this.settle({type: 'reply', id, error});
    }
  }
}

export const replyWith = (id: number, work: Promise<unknown>): Promise<Reply> =>
  work.then(
    value => ({type: 'reply', id, value}),
    error => ({type: 'reply', id, error: describeError(error)}),
  );
