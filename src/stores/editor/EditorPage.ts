import type {PageHandle} from '../../native/pageViewProps';
import type {ToEditor} from '../../protocol/editor';
import {replyTo, Requests} from '../../protocol/requests';
import type {PagePhase, SessionStore} from './state';

const SLOW_LOAD_MS = 4000;
const RESTARTS_PER_MINUTE = 3;

/** The line to the editor's page, which may be slow to start or die at any time. */
export class EditorPage {
  readonly view: {current: PageHandle | null} = {current: null};
  readonly requests = new Requests();

  private slowTimer?: ReturnType<typeof setTimeout>;
  private deaths: number[] = [];

  constructor(private readonly store: SessionStore) {}

  get ready() {
    return this.store.getState().phase === 'ready';
  }

  /** Dropped unless the page is ready; it is told everything once it is. */
  send(message: ToEditor) {
    if (this.ready) {
      this.view.current?.send(message);
    }
  }

  ask(type: 'flush' | 'format') {
    return this.requests.ask<string | null>(id => this.send({type, id}));
  }

  async answer(question: {id: number}, work: () => unknown) {
    this.send(await replyTo(question, work));
  }

  /** Settles once the page has sent all that was typed, or is gone. */
  async flush() {
    if (this.ready) {
      await Promise.allSettled([this.ask('flush')]);
    }
  }

  /** Starts the wait. A page that is loaded ahead, with nothing to show, is never late. */
  needed() {
    const {phase, document} = this.store.getState();
    if (phase === 'loading' && document) {
      this.slowTimer ??= setTimeout(() => this.enter('slow'), SLOW_LOAD_MS);
    }
  }

  /** A page that worked is started again, unless it keeps dying. */
  lost() {
    const now = Date.now();
    this.deaths = [...this.deaths.filter(time => now - time < 60_000), now];
    if (this.ready && this.deaths.length <= RESTARTS_PER_MINUTE) {
      this.restart();
    } else {
      this.enter('failed');
      this.store.setState({focused: false});
    }
  }

  restart() {
    this.enter('loading');
    this.store.setState(({starts}) => ({starts: starts + 1}));
    this.needed();
  }

  enter(phase: PagePhase) {
    clearTimeout(this.slowTimer);
    this.slowTimer = undefined;
    this.requests.abandon('The editor was closed before it finished.');
    this.store.setState({phase});
  }
}
