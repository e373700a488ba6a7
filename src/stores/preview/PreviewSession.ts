import {fileTypeOf} from '../../domain/fileTypes';
import type {Check} from '../../domain/learning/course';
import {strongerCause, type RefreshCause} from '../../domain/previewRules';
import type {Site, SiteChange} from '../../domain/site';
import {describeError} from '../../domain/wording';
import type {FromPreview, PageAddress} from '../../protocol/preview';
import type {PageStorage, Stop} from '../../protocol/previewReports';
import {replyWith} from '../../protocol/replies';
import {allDrafts, flushEditors} from '../drafts';
import {useSettings} from '../settings';
import {appendEntries} from './consoleLog';
import {HangMarks} from './HangMarks';
import {applyReport} from './reports';
import {SiteFeed} from './SiteFeed';
import {
  addressOf,
  createPreviewStore,
  NEW_SITE,
  type PreviewState,
} from './state';
import {TypingTimer} from './TypingTimer';
import {ViewLink} from './ViewLink';

/** `alone` is the Preview view, where the page has the user's attention. */
export type Presence = 'hidden' | 'beside' | 'alone';

/** A web view that dies twice in this time is being killed by its page. */
const CRASH_LOOP_MS = 30_000;

/** Whatever the scripts go on to do, what was typed is stored first. */
const saveBeforeScripts = () =>
  Promise.all(allDrafts().map(draft => draft.save()));

/** Keeps a preview in step with a site. The web view does the heavy work. */
export class PreviewSession {
  readonly store = createPreviewStore();
  readonly link = new ViewLink(this.store, {
    onMessage: message => this.receive(message),
    onSilent: () => this.stop({reason: 'silent'}),
  });

  private open?: {site: Site; marks: HangMarks; storage?: PageStorage};
  private feed = new SiteFeed();
  private presence: Presence = 'hidden';
  private due?: RefreshCause;
  private sending: Promise<unknown> = Promise.resolve();
  private lostAt = -Infinity;
  private unsubscribe?: () => void;
  private readonly typing = new TypingTimer(cause => this.refresh(cause));

  setSite(site: Site | null) {
    this.unsubscribe?.();
    this.unsubscribe = site?.subscribe(change => this.onSiteChange(change));
    this.typing.cancel();
    if (site && this.open?.site.id === site.id) {
      this.open.site = site;
    } else {
      this.link.replaceIfHung();
      // The app outlived these scripts, so they are no hard hang.
      this.open?.marks.prove();
      this.open = site ? {site, marks: new HangMarks(site.id)} : undefined;
      this.due = undefined;
      this.store.setState(NEW_SITE);
      this.introduceSite();
    }
    this.refresh(this.presence === 'alone' ? 'open' : 'change');
  }

  setPresence(presence: Presence) {
    this.presence = presence;
    this.link.replaceIfHung();
    this.link.watch(presence !== 'hidden');
    if (presence === 'hidden') {
      this.link.send({type: 'rest'});
    } else {
      this.refresh(presence === 'alone' ? 'open' : 'change');
    }
  }

  /** Loads the page afresh, as soon as it is in sight. */
  readonly run = () => {
    this.typing.cancel();
    this.link.replaceIfHung();
    this.store.setState({stop: null, failure: null, notice: null});
    this.refresh('run');
  };

  showPage(page: string | PageAddress) {
    const address = typeof page === 'string' ? addressOf(page) : page;
    const isSame = address.path === this.store.getState().address.path;
    this.store.setState({address, notice: null});
    this.refresh(isSame ? 'run' : 'open');
  }

  setView(view: Partial<Pick<PreviewState, 'width' | 'inspecting'>>) {
    this.store.setState(view);
    const {width, inspecting} = this.store.getState();
    this.link.send({type: 'view', width, inspecting});
  }

  async evaluate(code: string) {
    this.store.setState(({entries}) => ({
      entries: appendEntries(entries, [{level: 'input', text: code, count: 1}]),
    }));
    await saveBeforeScripts();
    this.link.send({type: 'evaluate', code});
  }

  /** Runs a challenge's checks on the latest text, in pages of their own. */
  async check(checks: Check[]): Promise<unknown> {
    this.link.replaceIfHung();
    await flushEditors();
    await Promise.all([saveBeforeScripts(), this.link.whenReady()]);
    await this.inTurn(() => this.sendFiles());
    return this.link.ask(id => ({type: 'check', id, checks}));
  }

  /** Phones end web views to free memory, so one loss is not the page's fault. */
  readonly onViewLost = () => {
    const again = Date.now() - this.lostAt < CRASH_LOOP_MS;
    this.lostAt = Date.now();
    this.link.discard();
    if (again || this.open?.marks.isUnproven) {
      this.stop({reason: 'silent'});
    } else {
      this.refresh('change');
    }
  };

  private onSiteChange(change: SiteChange) {
    if (!useSettings.getState().livePreview) {
      this.store.setState({outdated: true});
    } else if (change === 'typing') {
      this.typing.typed();
    } else {
      this.refresh('change');
    }
  }

  private introduceSite() {
    const {dialogKey} = this.link;
    this.feed = new SiteFeed();
    this.link.send({type: 'site', storage: this.open?.storage, dialogKey});
    this.setView({});
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.sending.then(work, work);
    this.sending = result;
    return result;
  }

  private refresh(cause: RefreshCause) {
    this.due = strongerCause(cause, this.due);
    if (this.open && this.presence !== 'hidden') {
      this.listPages();
      this.link.need();
      this.inTurn(() => this.sendDue()).catch(error =>
        this.store.setState({failure: describeError(error)}),
      );
    }
  }

  private readonly paths = () =>
    this.open?.site.files().map(({path}) => path) ?? [];

  private listPages() {
    const pages = this.paths().filter(path => fileTypeOf(path) === 'html');
    if (pages.join('\n') !== this.store.getState().pages?.join('\n')) {
      this.store.setState(({address}) => ({
        pages,
        address: pages.includes(address.path) ? address : NEW_SITE.address,
      }));
    }
  }

  private async sendDue() {
    const cause = this.due;
    if (!cause || !this.link.ready) {
      return;
    }
    this.due = undefined;
    if (cause === 'run') {
      await flushEditors();
      this.typing.cancel();
    }
    this.store.setState({outdated: false});
    if (await this.sendFiles()) {
      const {address, pages} = this.store.getState();
      this.link.send(
        pages?.includes(address.path)
          ? {type: 'render', address, cause}
          : {type: 'clear'},
      );
    }
  }

  /** False if the site or the web view was replaced meanwhile. */
  private async sendFiles(): Promise<boolean> {
    const {feed, open} = this;
    const changes = open && (await feed.changes(open.site));
    if (changes && feed === this.feed) {
      this.link.send({type: 'files', ...changes});
    }
    return feed === this.feed;
  }

  private receive(message: FromPreview) {
    const {open, feed} = this;
    const answer = async (id: number, work: Promise<unknown>) => {
      const {viewNumber} = this.store.getState();
      const reply = await replyWith(id, work);
      if (viewNumber === this.store.getState().viewNumber) {
        this.link.send(reply);
      }
    };
    if (message.type === 'ready') {
      this.introduceSite();
      return this.refresh('change');
    }
    if (!open) {
      return;
    }
    switch (message.type) {
      case 'read':
        return answer(message.id, feed.read(open.site, message.path));
      case 'permit':
        return answer(
          message.id,
          this.permit(message.fingerprint, message.forced),
        );
      case 'beat':
        if (this.store.getState().stop) {
          // A page that comes round too late stays stopped.
          this.link.send({type: 'clear'});
        }
        return message.settled && open.marks.prove();
      case 'storage':
        open.storage = message.storage;
        return;
      case 'overran':
        return this.typing.overran();
      case 'stopped':
        return this.stop(message.stop);
      case 'reload':
        return this.run();
      default:
        return this.store.setState(state =>
          applyReport(state, message, this.paths),
        );
    }
  }

  private async permit(fingerprint: string, forced: boolean): Promise<boolean> {
    const {open} = this;
    const [stop] = await Promise.all([
      open?.marks.admit(fingerprint, forced),
      saveBeforeScripts(),
    ]);
    if (open === this.open) {
      this.store.setState({stop: stop ?? null, failure: null});
    }
    return !stop;
  }

  private stop(stop: Stop) {
    this.open?.marks.recordStop(stop);
    this.store.setState({stop, notice: null, inspected: null});
  }
}
