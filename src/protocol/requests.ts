import {newId} from '../domain/ids';
import {describeError} from '../domain/wording';

export interface Reply {
  type: 'reply';
  request: string;
  value?: string;
  error?: string;
}

type Answer = string | null | void;

/** Pairs the questions that one side of a page's bridge asks with their replies. */
export class Requests {
  private readonly open = new Map<string, (reply: Partial<Reply>) => void>();

  constructor(private readonly send: (reply: Reply) => void) {}

  /** Gives the empty string for a reply that carries nothing. */
  ask(post: (request: string) => void): Promise<string> {
    return new Promise((resolve, reject) => {
      const request = newId();
      this.open.set(request, ({value = '', error}) => {
        this.open.delete(request);
        return error === undefined ? resolve(value) : reject(new Error(error));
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

  async answer(request: string, work: () => Answer | Promise<Answer>) {
    try {
      this.send({type: 'reply', request, value: (await work()) ?? undefined});
    } catch (error) {
      this.send({type: 'reply', request, error: describeError(error)});
    }
  }
}
