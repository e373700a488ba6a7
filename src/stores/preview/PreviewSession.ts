import type {Check} from '../../domain/learning/course';
import type {RefreshCause} from '../../domain/preview/previewRules';
import type {Site, SiteChange} from '../../domain/site';
import type {FromPreview, PageAddress} from '../../protocol/preview';
import type {PageStorage, Stop} from '../../protocol/previewReports';
import {replyTo} from '../../protocol/requests';
import {allDrafts, flushEditors} from '../drafts';
import {useSettings} from '../settings';
import {appendEntries} from './consoleLog';
import {HangMarks} from './HangMarks';
import {pathsOf, Refresher} from './Refresher';
import {applyReport} from './reports';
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
  private readonly refresher = new Refresher(this.store, this.link);
  private presence: Presence = 'hidden';
  /** A web view has been replaced for hanging, and nothing has changed since. */
  private retried = false;
  private lostAt = -Infinity;
  private unsubscribe?: () => void;
  private readonly typing = new TypingTimer({
    prepare: () => this.prepare(),
    refresh: cause => this.refresh(cause),
  });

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
      this.refresher.due = undefined;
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
    if (this.open) {
      await this.refresher.bringUpToDate(this.open.site);
    }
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

  private onViewReady() {
    const stopped = this.store.getState().stop !== null;
    const hungAgain = stopped && this.retried;
    this.retried = stopped;
    this.introduceSite();
    // Markup alone can hang a web view, and no mark would keep that from running.
    if (!hungAgain || this.refresher.due) {
      this.refresh('change');
    }
  }

  private onSiteChange(change: SiteChange) {
    this.retried = false;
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
    this.refresher.startOver();
    this.link.send({type: 'site', storage: this.open?.storage, dialogKey});
    this.setView({});
  }

  private async prepare() {
    const site =
      this.presence !== 'hidden' && this.link.ready && this.open?.site;
    if (site && (await this.refresher.prepare(site))) {
      await saveBeforeScripts();
    }
  }

  private refresh(cause: RefreshCause) {
    const inSight = this.presence !== 'hidden';
    this.refresher.request(cause, inSight ? this.open?.site : undefined);
  }

  private receive(message: FromPreview) {
    const {open, refresher} = this;
    const answer = async (question: {id: number}, work: () => unknown) => {
      const {viewNumber} = this.store.getState();
      const reply = await replyTo(question, work);
      if (viewNumber === this.store.getState().viewNumber) {
        this.link.send(reply);
      }
    };
    if (message.type === 'ready') {
      return this.onViewReady();
    }
    if (!open) {
      return;
    }
    switch (message.type) {
      case 'read':
        return answer(message, () =>
          refresher.feed.read(open.site, message.path),
        );
      case 'permit':
        return answer(message, () =>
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
          applyReport(state, message, () => pathsOf(open.site)),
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
