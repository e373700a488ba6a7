import {ChangeSet, Text} from '@codemirror/state';
import {ChangeReports} from '../../pages/editor/changeReports';
import {replyTo, Requests} from '../../src/protocol/requests';

/** Speaks for the editor's page, over a line that is in order but may be slow. */
export class StandInPage {
  files = new Map();
  shown;
  dead = false;
  requests = new Requests();
  reports = new ChangeReports(message => this.report(message));
  arrivals = {app: 0, page: 0};

  constructor(
    readonly world,
    readonly session,
  ) {
    setTimeout(() => this.say({type: 'ready'}), world.lag);
  }

  travel(to, arrive) {
    const now = Date.now();
    this.arrivals[to] = Math.max(this.arrivals[to], now + this.world.lag);
    setTimeout(() => this.dead || arrive(), this.arrivals[to] - now);
  }

  say(message) {
    this.travel('app', () => this.session.receive(message));
  }

  /** The ledger hears of an edit as the app does. */
  report(message) {
    const {lastEdit} = this;
    this.lastEdit = undefined;
    this.travel('app', () => {
      if (lastEdit) {
        this.world.ledger.typed(lastEdit);
      }
      this.session.receive(message);
    });
  }

  /** Called by the app. */
  send(message) {
    const era = this.world.ledger.eraOf(message.fileId);
    this.travel('page', () => this.receive(message, era));
  }

  focus() {}

  async receive(message, era) {
    if (['setContent', 'show', 'flush'].includes(message.type)) {
      this.reports.flush();
    }
    switch (message.type) {
      case 'setContent':
        this.shown = {...message, era, doc: Text.of([message.text])};
        return this.files.set(message.fileId, this.shown);
      case 'show':
        return (this.shown = this.files.get(message.file?.fileId));
      case 'flush':
        return this.say(await replyTo(message, () => null));
      case 'format':
        return this.say(await replyTo(message, () => this.format()));
      case 'reply':
        return this.requests.settle(message);
    }
  }

  edit(spec) {
    const file = this.shown;
    const before = file.doc.toString();
    const changes = ChangeSet.of(spec, before.length);
    file.doc = changes.apply(file.doc);
    const after = file.doc.toString();
    this.lastEdit = {id: file.fileId, era: file.era, before, after};
    this.reports.add(file, changes, file.doc);
  }

  async format() {
    const {fileId, doc} = this.shown;
    const text = doc.toString();
    await this.requests.ask(id => this.say({type: 'beforeFormat', id, text}));
    if (this.shown?.doc === doc) {
      this.world.ledger.expectVersion(fileId, text, 'formatted');
      this.edit([0, doc.length].map(from => ({from, insert: ' '})));
    }
  }
}
