import {is} from 'valibot';
import {createStore} from 'zustand';
import type {Theme} from '../../domain/appearance';
import {newId} from '../../domain/ids';
import {shorten} from '../../domain/text/wording';
import type {PageHandle} from '../../native/pageViewProps';
import {FromMarkdown, type ToMarkdown} from '../../protocol/markdown';
import {THEMES} from '../../theme/themes';
import {copyText} from '../clipboard';
import {showToast} from '../toasts';

const EXPORT_PATIENCE_MS = 30_000;
const LONGEST_SHOWN_ADDRESS = 80;

interface MarkdownState {
  phase: 'loading' | 'ready' | 'lost';
  /** Changes to start the page afresh. */
  pageKey: number;
  empty: boolean;
  /** Why the latest text could not be rendered. */
  error?: string;
}

interface Export {
  request: ToMarkdown;
  resolve(html: string): void;
  reject(error: Error): void;
}

/** The app's side of the page that renders Markdown, for showing and exporting. */
export class MarkdownSession {
  readonly page: {current: PageHandle | null} = {current: null};
  readonly store = createStore<MarkdownState>(() => ({
    phase: 'loading',
    pageKey: 0,
    empty: false,
  }));

  private theme = THEMES.dark;
  private wanted?: string;
  private sent?: string;
  private rendering = false;
  private readonly exports = new Map<string, Export>();

  setTheme(theme: Theme) {
    this.theme = theme;
    this.send({type: 'theme', theme});
  }

  show(text: string) {
    this.wanted = text;
    this.store.setState({empty: !/\S/.test(text)});
    this.sendWanted();
  }

  /** Waits for the page if it is still loading. */
  exportPage(title: string, text: string): Promise<string> {
    if (this.store.getState().phase === 'lost') {
      this.reload();
    }
    const id = newId();
    const themes = {light: THEMES.light, dark: THEMES.dark};
    const request: ToMarkdown = {type: 'export', id, title, text, themes};
    const timer = setTimeout(
      () => this.refuse(id, 'The preview is not answering.'),
      EXPORT_PATIENCE_MS,
    );
    return new Promise<string>((resolve, reject) => {
      this.exports.set(id, {request, resolve, reject});
      this.send(request);
    }).finally(() => {
      clearTimeout(timer);
      this.exports.delete(id);
    });
  }

  readonly reload = () =>
    this.store.setState(({pageKey}) => ({
      phase: 'loading',
      pageKey: pageKey + 1,
    }));

  /** An idle page was only reclaimed by the system. One that died at work might do so for ever. */
  readonly onLost = () => {
    const idle = !this.rendering && this.exports.size === 0;
    if (this.store.getState().phase === 'ready' && idle) {
      this.reload();
    } else {
      this.store.setState({phase: 'lost'});
      this.exports.forEach((_, id) => this.refuse(id, 'The preview stopped.'));
    }
  };

  readonly onMessage = (message: unknown) => {
    if (!is(FromMarkdown, message)) {
      return;
    }
    switch (message.type) {
      case 'ready':
        this.sent = undefined;
        this.rendering = false;
        this.store.setState({phase: 'ready'});
        this.setTheme(this.theme);
        this.exports.forEach(({request}) => this.send(request));
        return this.sendWanted();
      case 'shown':
        this.rendering = false;
        this.store.setState({error: message.error});
        return this.sendWanted();
      case 'link':
        return nameLink(message.address);
      case 'exported':
        return this.exports.get(message.id)?.resolve(message.html);
      case 'refused':
        return this.refuse(message.id, message.error);
    }
  };

  private send(message: ToMarkdown) {
    if (this.store.getState().phase === 'ready') {
      this.page.current?.send(message);
    }
  }

  private refuse(id: string, reason: string) {
    this.exports.get(id)?.reject(new Error(reason));
  }

  /** One render at a time, so that a long document never builds up a queue. */
  private sendWanted() {
    const text = this.wanted;
    const free = this.store.getState().phase === 'ready' && !this.rendering;
    if (free && text !== undefined && text !== this.sent) {
      this.sent = text;
      this.rendering = true;
      this.send({type: 'show', text});
    }
  }
}

function nameLink(address: string) {
  const shown = shorten(address, LONGEST_SHOWN_ADDRESS);
  showToast(`Links do not open in the preview. This one leads to ${shown}`, {
    label: 'Copy',
    onPress: () => copyText('Link', address),
  });
}
