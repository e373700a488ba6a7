import {
  strongerCause,
  type RefreshCause,
} from '../../domain/preview/previewRules';
import {fileTypeOf} from '../../domain/project/fileTypes';
import {createQueue} from '../../domain/queue';
import type {Site} from '../../domain/site';
import {describeError} from '../../domain/text/wording';
import {catchUpDrafts, flushEditors} from '../drafts';
import {SiteFeed} from './SiteFeed';
import {NEW_SITE, type PreviewStore} from './state';
import type {ViewLink} from './ViewLink';

export const pathsOf = (site: Site) => site.files().map(({path}) => path);

/** Sends the web view a site's changes and then the word to render, in order. */
export class Refresher {
  feed = new SiteFeed();
  /** A refresh that was asked for and has not been sent. */
  due?: RefreshCause;

  private readonly enqueue = createQueue();

  constructor(
    private readonly store: PreviewStore,
    private readonly link: ViewLink,
  ) {}

  /** With no site to show just now, the refresh stays due. */
  request(cause: RefreshCause, site?: Site) {
    this.due = strongerCause(cause, this.due);
    if (site) {
      const {feed} = this;
      this.listPages(site);
      this.link.need();
      this.enqueue(() => this.sendDue(site, feed)).catch(error =>
        this.store.setState({failure: describeError(error)}),
      );
    }
  }

  /** For a new site or a new web view. What was under way is dropped. */
  startOver() {
    this.feed = new SiteFeed();
  }

  async bringUpToDate(site: Site) {
    const {feed} = this;
    await this.enqueue(() => this.sendFiles(site, feed));
  }

  /** Has the web view do ahead what the next refresh will need. True if that will run scripts. */
  async prepare(site: Site) {
    await this.bringUpToDate(site);
    const {path} = this.store.getState().address;
    return Boolean(await this.link.ask(id => ({type: 'prepare', id, path})));
  }

  private listPages(site: Site) {
    const pages = pathsOf(site).filter(path => fileTypeOf(path) === 'html');
    if (pages.join('\n') !== this.store.getState().pages?.join('\n')) {
      this.store.setState(({address}) => ({
        pages,
        address: pages.includes(address.path) ? address : NEW_SITE.address,
      }));
    }
  }

  private async sendDue(site: Site, feed: SiteFeed) {
    const cause = this.due;
    if (!cause || !this.link.ready || feed !== this.feed) {
      return;
    }
    this.due = undefined;
    if (cause === 'run') {
      await flushEditors();
    }
    if (this.store.getState().outdated) {
      this.store.setState({outdated: false});
    }
    await this.sendFiles(site, feed);
    if (feed === this.feed) {
      const {address, pages} = this.store.getState();
      this.link.send(
        pages?.includes(address.path)
          ? {type: 'render', address, cause}
          : {type: 'clear'},
      );
    }
  }

  private async sendFiles(site: Site, feed: SiteFeed) {
    catchUpDrafts();
    feed.expect(this.store.getState().address.path);
    const changes = await feed.changes(site);
    const count = changes.changed.length + changes.removed.length;
    if (count > 0 && feed === this.feed) {
      this.link.send({type: 'files', ...changes});
    }
  }
}
