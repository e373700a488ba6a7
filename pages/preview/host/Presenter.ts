import {Memo} from '../../../src/domain/preview/Memo';
import {
  strongerCause,
  type RefreshCause,
} from '../../../src/domain/preview/previewRules';
import {describeError} from '../../../src/domain/text/wording';
import type {RenderRequest} from '../../../src/protocol/preview';
import type {PageStorage} from '../../../src/protocol/previewReports';
import {assemble, type Assembly} from '../assembly/assemble';
import {prepareConsoleInput} from '../guards/consoleInput';
import type {PageMode} from '../shared/messages';
import type {AppLink} from './app';
import {
  keepFrameReady,
  dropReadyFrame,
  startFrame,
  takeFrame,
} from './readyFrame';
import {pingPages, RunningPage, type PageNews} from './RunningPage';
import {SiteFiles} from './SiteFiles';
import {outline} from './stage';

const MODES: Record<RefreshCause, PageMode> = {
  typing: 'typing',
  change: 'quiet',
  open: 'attended',
  run: 'attended',
};

/** Keeps one site's page on the stage, through one refresh after another. */
export class Presenter {
  readonly files: SiteFiles;
  readonly memo = new Memo();

  private shown?: RunningPage;
  private loading?: RunningPage;
  private next?: RenderRequest;
  private prepared?: {key: string; assembly: Promise<Assembly>};
  private busy = false;
  private inspecting = false;
  private storageIsNew = false;
  private closed = false;

  constructor(
    private readonly app: AppLink,
    private readonly dialogKey: string,
    private storage?: PageStorage,
  ) {
    this.files = new SiteFiles(app.read);
  }

  /** Does the unseen work of the next refresh. True if that will run scripts. */
  async prepare(path: string): Promise<boolean> {
    const assembly = !this.busy && (await this.assemble(path));
    if (!assembly || this.busy) {
      return false;
    }
    if (!this.shown?.plan(assembly)) {
      return assembly.content.scripted;
    }
    await this.shown.frame.ask({type: 'ping'});
    return false;
  }

  /** Requests that come during a refresh become one more refresh. */
  async render({address, cause}: RenderRequest) {
    this.next = {address, cause: strongerCause(cause, this.next?.cause)};
    if (this.busy) {
      return;
    }
    this.busy = true;
    while (this.next) {
      const request: RenderRequest = this.next;
      this.next = undefined;
      await this.refresh(request).catch(error => {
        if (!this.closed) {
          this.app.send({type: 'failed', message: describeError(error)});
        }
      });
    }
    this.busy = false;
    await this.beat();
  }

  async beat() {
    await pingPages();
    if (this.storage && this.storageIsNew) {
      this.storageIsNew = false;
      this.app.send({type: 'storage', storage: this.storage});
    }
    this.app.send({type: 'beat', settled: !this.busy});
  }

  inspect(on: boolean) {
    this.inspecting = on;
    this.shown?.frame.send({type: 'inspect', on});
  }

  evaluate(typed: string) {
    if (this.shown && !this.shown.halted) {
      this.shown.tampered = true;
      this.shown.frame.send({
        type: 'evaluate',
        code: prepareConsoleInput(typed),
      });
    } else {
      const text = 'No page is running. Tap Run, then try again.';
      const entries = [{level: 'warn' as const, text, count: 1}];
      this.app.send({type: 'console', entries, cleared: false});
    }
  }

  rest() {
    this.shown?.frame.send({type: 'mode', mode: 'quiet'});
    this.shown?.frame.send({type: 'silence'});
  }

  clear() {
    this.replaceShown();
    dropReadyFrame();
  }

  close() {
    this.closed = true;
    this.next = undefined;
    this.storageIsNew = false;
    this.loading?.close();
    this.loading = undefined;
    this.clear();
  }

  private assemble(path: string) {
    const key = `${this.files.version} ${path}`;
    if (this.prepared?.key !== key) {
      this.memo.startRefresh();
      this.prepared = {key, assembly: assemble(path, this.files, this.memo)};
    }
    return this.prepared.assembly;
  }

  private async refresh(request: RenderRequest) {
    const {address, cause} = request;
    const assembling = this.assemble(address.path);
    this.prepared = undefined;
    if (!this.shown) {
      startFrame();
    }
    const assembly = await assembling;
    if ((await this.updateInPlace(assembly, cause)) || this.closed) {
      return;
    }
    const {fingerprint} = assembly;
    if (fingerprint && !(await this.app.permit(fingerprint, cause === 'run'))) {
      this.replaceShown();
    } else if (!this.closed) {
      await this.load(assembly, request);
    }
  }

  private async updateInPlace(assembly: Assembly, cause: RefreshCause) {
    const page = this.shown;
    const mustRun =
      cause === 'run' || (cause === 'open' && page?.withheldDialog);
    if (mustRun || !(await page?.update(assembly))) {
      return false;
    }
    if (cause !== 'change') {
      page?.frame.send({
        type: 'mode',
        mode: cause === 'open' ? 'attended' : 'quiet',
      });
    }
    this.announce(assembly, false);
    return true;
  }

  /** Loads behind the last good render, which stays if the new one overruns. */
  private async load(assembly: Assembly, {address, cause}: RenderRequest) {
    const heldBack: PageNews[] = [];
    const reveal = () => {
      if (this.loading === page) {
        this.loading = undefined;
        this.replaceShown(page);
        this.announce(assembly, true);
        heldBack.splice(0).forEach(news => this.passOn(news));
      }
    };
    const page = new RunningPage(takeFrame(), this.files, assembly, news => {
      if (this.shown === page) {
        this.passOn(news);
      } else if (news.type === 'overran') {
        this.loading = undefined;
        page.close();
        this.app.send(news);
      } else {
        heldBack.push(news);
        if (news.type === 'dialog') {
          reveal();
        }
      }
    });
    this.loading = page;
    const samePage = this.shown?.assembly.path === assembly.path;
    await page.start({
      address,
      mode: MODES[cause],
      storage: this.storage,
      scroll: samePage ? this.shown?.scroll : undefined,
      dialogKey: this.dialogKey,
    });
    reveal();
    if (this.shown) {
      keepFrameReady();
    }
  }

  private announce({notes, fingerprint}: Assembly, reloaded: boolean) {
    this.app.send({
      type: 'shown',
      reloaded,
      scripted: fingerprint !== '',
      notes,
    });
  }

  private replaceShown(page?: RunningPage) {
    this.shown?.close(page ? 'soon' : 'now');
    this.shown = page;
    page?.frame.bringToFront();
    outline();
    this.inspect(this.inspecting);
  }

  private passOn(news: PageNews) {
    if (news.type === 'storage') {
      // The app gets its copy with the next beat, however often the page writes.
      this.storage = news.storage;
      this.storageIsNew = true;
    } else if (news.type === 'outline') {
      outline(news.box);
    } else {
      if (news.type === 'inspected') {
        outline(news.element?.box);
      } else if (news.type === 'stopped') {
        this.replaceShown();
      }
      this.app.send(news);
    }
  }
}
