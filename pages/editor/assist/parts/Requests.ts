import type {Reply} from '../../../../src/protocol/assist';

/** Pairs numbered requests with their replies. */
export class Requests {
  private lastId = 0;
  private readonly waiting = new Map<number, (reply: Reply) => void>();

  make<Value>(send: (id: number) => void): Promise<Value> {
    return new Promise((resolve, reject) => {
      this.waiting.set(++this.lastId, reply =>
        'error' in reply
          ? reject(new Error(reply.error))
          : resolve(reply.value as Value),
      );
      send(this.lastId);
    });
  }

  settle(reply: Reply) {
    this.waiting.get(reply.id)?.(reply);
    this.waiting.delete(reply.id);
  }

  failAll(error: string) {
    this.waiting.forEach((_, id) => this.settle({id, error}));
  }
}
