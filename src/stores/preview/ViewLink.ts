import {newId} from '../../domain/ids';
import type {PageHandle} from '../../native/pageViewProps';
import {
  readPreviewMessage,
  type FromPreview,
  type ToPreview,
} from '../../protocol/preview';
import {Requests} from '../../protocol/requests';
import type {PreviewStore} from './state';
import {Watchdog} from './Watchdog';

const STOPPED = 'The page stopped responding.';
const PROFILES = 4;

// Nothing can end a hung renderer on Android, so all previews move to another.
let hangs = 0;

interface ViewEvents {
  onMessage(message: FromPreview): void;
  onSilent(): void;
}

/** The line to the preview's web view, which it replaces if that hangs. */
export class ViewLink {
  /** Lets a page say that a dialog is open, and nothing else. */
  readonly dialogKey = newId();
  profile = '';
  ready = false;

  private view: PageHandle | null = null;
  private watched = false;
  private readonly requests = new Requests();
  private readonly starting = new Requests();
  private readonly watchdog: Watchdog;

  constructor(
    private readonly store: PreviewStore,
    private readonly events: ViewEvents,
  ) {
    this.watchdog = new Watchdog({
      ping: () => this.send({type: 'ping'}),
      onSilent: events.onSilent,
      onStuck: () => this.replaceIfHung(),
    });
  }

  readonly attach = (view: PageHandle | null) => {
    this.view = view;
  };

  readonly receive = (data: unknown) => {
    const message = readPreviewMessage(data);
    if (message?.type === 'ready') {
      this.ready = true;
      this.watch(this.watched);
      this.starting.abandon();
    } else if (message?.type === 'beat' || message?.type === 'stopped') {
      this.watchdog.hear();
    } else if (message?.type === 'dialog') {
      this.setDialogOpen(message.open);
    } else if (message?.type === 'reply') {
      this.requests.settle(message);
    }
    if (message && this.ready) {
      this.events.onMessage(message);
    }
  };

  readonly receiveUnsealed = (data: unknown) => {
    for (const open of [true, false]) {
      if (data === `${this.dialogKey} ${open}`) {
        this.setDialogOpen(open);
      }
    }
  };

  /** The web view is gone. */
  readonly detach = () => {
    this.ready = false;
    this.watchdog.stop();
    this.requests.abandon(STOPPED);
  };

  /** Starts a web view if there is none. */
  need() {
    if (!this.profile) {
      this.profile = `preview-${hangs % PROFILES}`;
      this.store.setState(({viewNumber}) => ({viewNumber: viewNumber + 1}));
    }
  }

  /** Gives the web view up. The next one starts when it is needed. */
  discard() {
    this.detach();
    this.starting.abandon(STOPPED);
    this.profile = '';
  }

  replaceIfHung() {
    if (this.watchdog.isSilent) {
      hangs++;
      this.discard();
      this.need();
    }
  }

  async whenReady() {
    if (!this.ready) {
      await this.starting.ask(() => this.need());
    }
  }

  /** A web view that is out of sight may be asleep, which is no hang. */
  watch(watched: boolean) {
    this.watched = watched;
    if (watched && this.ready) {
      this.watchdog.start();
    } else {
      this.watchdog.stop();
    }
  }

  send(message: ToPreview) {
    if (this.ready) {
      this.view?.send(message);
    }
  }

  ask(question: (id: number) => ToPreview): Promise<unknown> {
    return this.ready
      ? this.requests.ask(id => this.send(question(id)))
      : Promise.reject(new Error(STOPPED));
  }

  private setDialogOpen(open: boolean) {
    this.watchdog.dialogOpen = open;
    this.watchdog.hear();
  }
}
