import type {Box, PageReport} from '../../../src/protocol/previewReports';
import {replyTo} from '../../../src/protocol/requests';
import type {Assembly} from '../assembly/assemble';
import {PageParts} from '../assembly/PageParts';
import guardsInFrame from '../guards/inFrame?source';
import {describeMissing} from '../shared/leftOut';
import type {
  FileRequest,
  PageStart,
  PageUpdate,
  ScrollPositions,
  SheetSwap,
} from '../shared/messages';
import type {FrameNews, PageFrame, Removal} from './PageFrame';
import type {SiteFiles} from './SiteFiles';

export type PageNews =
  PageReport | {type: 'overran'} | {type: 'outline'; box: Box};

const MOST_SCROLLERS = 50;

const running = new Set<RunningPage>();

/** Settles once every running page has shown that it is not stuck. */
export const pingPages = () =>
  Promise.all([...running].map(page => page.frame.ask({type: 'ping'})));

/** Undefined if nothing short of a reload would give the same as a fresh load. */
function planUpdate(before: Assembly, after: Assembly): PageUpdate | undefined {
  const {html, importMap, preloaded} = after.content;
  if (
    before.path !== after.path ||
    before.content.importMap !== importMap ||
    [...preloaded].some(
      ([path, url]) => before.content.preloaded.get(path) !== url,
    )
  ) {
    return undefined;
  }
  if (before.skeleton === after.skeleton) {
    const swaps = before.sheets
      .map((sheet, index): SheetSwap => [sheet, after.sheets[index] ?? ''])
      .filter(([old, fresh]) => old !== fresh);
    return swaps.length > 0 && after.scriptsReadStyles
      ? undefined
      : {kind: 'restyle', swaps};
  }
  return before.fingerprint || after.fingerprint
    ? undefined
    : {kind: 'morph', html};
}

/** One load of a page: starts it, hands it files, and updates it in place. */
export class RunningPage {
  scroll: ScrollPositions = new Map();
  /** A guard ended its scripts. */
  halted = false;
  withheldDialog = false;
  /** Code typed into the console may have changed anything. */
  tampered = false;

  /** The stamps of the files that its scripts asked for. */
  private readonly fetched = new Map<string, string | undefined>();
  private readonly sentPictures = new Set<string>();
  /** What the frame is ready to turn into. */
  private planned?: {assembly: Assembly; kind?: PageUpdate['kind']};
  private markLoaded?: () => void;

  constructor(
    readonly frame: PageFrame,
    private readonly files: SiteFiles,
    public assembly: Assembly,
    private readonly onNews: (news: PageNews) => void,
  ) {
    frame.onNews = news => this.receive(news);
    running.add(this);
  }

  /** Settles when the page has loaded, or has been halted or closed. */
  async start({helpers = [], ...start}: PageStart) {
    const loaded = new Promise<void>(resolve => (this.markLoaded = resolve));
    const {content, needsParser} = this.assembly;
    this.scroll = new Map(start.scroll);
    await this.frame.started;
    this.sendPictures(this.assembly.pictures);
    this.frame.send({
      type: 'load',
      ...start,
      ...content,
      helpers: needsParser ? [guardsInFrame, ...helpers] : helpers,
    });
    await loaded;
  }

  /** Readies an update without showing it. False if only a load would do. */
  plan(assembly: Assembly): boolean {
    if (this.planned?.assembly !== assembly) {
      const update = planUpdate(this.assembly, assembly);
      this.planned = {assembly, kind: update?.kind};
      if (update) {
        this.sendPictures(assembly.pictures);
        this.frame.send({type: 'plan', update});
      }
    }
    const {kind} = this.planned;
    const outdated = [...this.fetched].some(
      ([path, stamp]) => this.files.stampOf(path) !== stamp,
    );
    return (
      kind !== undefined &&
      !outdated &&
      !this.halted &&
      !(this.tampered && kind === 'morph')
    );
  }

  /** False if the page has to be loaded again instead. */
  async update(assembly: Assembly): Promise<boolean> {
    const possible = this.plan(assembly);
    this.planned = undefined;
    const updated = possible && (await this.frame.ask({type: 'apply'}));
    if (updated) {
      this.assembly = assembly;
    }
    return updated;
  }

  close(when?: Removal) {
    running.delete(this);
    this.frame.close(when);
    this.markLoaded?.();
  }

  private sendPictures(all: Map<string, Blob>) {
    const unsent = [...all].filter(([name]) => !this.sentPictures.has(name));
    if (unsent.length > 0) {
      unsent.forEach(([name]) => this.sentPictures.add(name));
      this.frame.send({type: 'pictures', pictures: new Map(unsent)});
    }
  }

  private receive(news: FrameNews) {
    switch (news.type) {
      case 'loaded':
        return this.markLoaded?.();
      case 'withheld':
        this.withheldDialog = true;
        return;
      case 'scroll':
        if (this.scroll.size < MOST_SCROLLERS || this.scroll.has(news.path)) {
          this.scroll.set(news.path, news.position);
        }
        return;
      case 'file':
        replyTo(news, () => this.embed(news)).then(reply =>
          this.frame.send(reply),
        );
        return;
      case 'stopped':
      case 'overran':
        this.halted = true;
        this.markLoaded?.();
        return this.onNews(news);
      default:
        return this.onNews(news);
    }
  }

  private async embed({path, kind}: FileRequest): Promise<string | null> {
    this.fetched.set(path, this.files.stampOf(path));
    if (this.files.has(path)) {
      const parts = new PageParts(this.assembly.path, this.files);
      const url = await parts.embedder.fileUrl(path, kind, '');
      this.sendPictures(parts.pictures);
      return url;
    }
    const missing = describeMissing(path);
    if (this.assembly.notes.some(({text}) => text === missing)) {
      return null;
    }
    throw new Error(missing);
  }
}
