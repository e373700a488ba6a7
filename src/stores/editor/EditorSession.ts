import type {
  AppCommand,
  FindQuery,
  FromEditor,
  NamedKey,
  PageCommand,
  Place,
  Position,
  ToEditor,
} from '../../protocol/editor';
import {findDraft, onDraftText, registerEditorFlush} from '../drafts';
import {attempt, showToast} from '../toasts';
import {APP_COMMANDS, isAppCommand} from './appCommands';
import {Briefing} from './Briefing';
import {EditorPage} from './EditorPage';
import {followPinches} from './fontSize';
import {loadPart} from './parts';
import {
  createEditorStore,
  type EditorDocument,
  type EditorSessionState,
} from './state';
import {TextFlow} from './TextFlow';

export type EditorCommand = PageCommand | AppCommand;

interface FormatOptions {
  /** Gets the text that is about to be replaced. If it rejects, nothing changes. */
  beforeApply?(text: string): unknown;
}

/** The app's side of one editor. */
export class EditorSession {
  readonly store = createEditorStore();
  readonly page = new EditorPage(this.store);
  readonly briefing = new Briefing(this.page);

  private readonly texts = new TextFlow(this.page);
  private readonly pinch = followPinches();
  private formatOptions?: FormatOptions;
  private waiting: {documentId?: string; message: ToEditor}[] = [];

  run(command: EditorCommand) {
    if (isAppCommand(command)) {
      APP_COMMANDS[command](this);
    } else {
      this.deliver({type: 'command', command});
    }
  }

  typeText(text: string) {
    this.page.send({type: 'typeText', text});
  }

  pressKey(key: NamedKey) {
    this.page.send({type: 'pressKey', key});
  }

  /** Waits for the page and, given an id, for that document to be shown. */
  reveal(place: Place, documentId?: string) {
    this.waiting.push({documentId, message: {type: 'reveal', place}});
    this.deliverWaiting();
  }

  /** Waits as `reveal` does. */
  insert(text: string, documentId?: string) {
    this.waiting.push({documentId, message: {type: 'insert', text}});
    this.deliverWaiting();
  }

  /** Null closes Find. */
  search(query: FindQuery | null) {
    this.store.setState(query?.search ? {query} : {query, matches: null});
    this.page.send({type: 'search', query});
  }

  async format(options: FormatOptions = {}) {
    if (!this.page.ready || this.formatOptions) {
      return;
    }
    this.formatOptions = options;
    this.store.setState({formatting: true});
    const news = await attempt('The code was not formatted.', () =>
      this.page.ask('format'),
    );
    this.formatOptions = undefined;
    this.store.setState({formatting: false});
    if (news) {
      showToast(news);
    }
  }

  /** Drops the undo history of every document but the one shown. */
  forget() {
    this.texts.catchUp();
    this.texts.forgetAllBut(this.document?.id);
    this.search(null);
  }

  /** For as long as the editor is mounted. */
  connect(): () => void {
    const subscriptions = [
      this.briefing.follow(),
      registerEditorFlush(() => this.flush()),
      onDraftText(id => {
        const {document, texts} = this;
        if (texts.idle && document?.draft && document.draft === findDraft(id)) {
          this.show(document);
        }
      }),
    ];
    return () => {
      subscriptions.forEach(end => end());
      this.texts.reset();
      this.page.enter('loading');
      this.store.setState({document: null, focused: false, query: null});
    };
  }

  show(next: EditorDocument | null) {
    const left = this.document;
    const document = next && this.texts.measure(next);
    this.store.setState({
      document,
      readOnly: !document?.draft || document.tooLarge,
    });
    if (left?.id !== document?.id) {
      this.store.setState({
        cursor: document?.draft?.cursor ?? {line: 1, column: 1},
        language: document?.type ?? 'text',
        canUndo: false,
        canRedo: false,
        problems: [],
      });
      this.waiting = this.waiting.filter(
        ({documentId = document?.id}) =>
          !document || documentId === document.id,
      );
    }
    this.texts.show(document);
    this.deliverWaiting();
    this.page.needed();
    if (left?.draft && left.draft !== document?.draft) {
      this.flush().then(() => left.draft.save());
    }
  }

  /** From the plain input that stands in for a page that did not load. */
  typePlainly(text: string, epoch: number) {
    if (this.document) {
      this.texts.write(this.document, text, epoch);
      this.texts.show(this.document);
    }
  }

  movePlainCursor(cursor: Position) {
    this.document?.draft?.moveCursor(cursor.line, cursor.column);
    this.store.setState({cursor});
  }

  readonly lost = () => {
    this.texts.reset();
    this.page.lost();
  };

  readonly receive = (data: unknown) => {
    const message = data as FromEditor;
    const {store, page, texts} = this;
    switch (message.type) {
      case 'ready':
        return this.greet();
      case 'change':
      case 'edit':
        return texts.receive(message);
      case 'status':
        texts.moveCursor(message.fileId, message.status.cursor);
        return this.setIfShown(message.fileId, {
          ...message.status,
          typing: message.typing,
        });
      case 'lintResult':
        return this.setIfShown(message.fileId, {problems: message.problems});
      case 'focus':
        return store.setState({focused: message.focused});
      case 'pinch':
        return this.pinch(message.scale, message.first);
      case 'shortcut':
        return this.run(message.command);
      case 'openFind':
        return this.openFind(message.selected);
      case 'matches':
        return store.setState({matches: message.matches});
      case 'loadPart':
        return page.answer(message, () => loadPart(message.name));
      case 'beforeFormat':
        return page.answer(message, async () => {
          await this.formatOptions?.beforeApply?.(message.text);
        });
      case 'assist':
        return this.briefing.assist.receive(message.message);
      case 'reply':
        return page.requests.settle(message);
    }
  };

  private get document() {
    return this.store.getState().document;
  }

  /** A page that says `ready` knows nothing, even if another said so before it. */
  private greet() {
    const {focused, query} = this.store.getState();
    this.texts.reset();
    this.page.enter('ready');
    this.briefing.sendAll();
    this.search(query);
    this.show(this.document);
    if (focused) {
      this.run('focus');
    }
  }

  private async flush() {
    if (this.texts.hasDrafts) {
      this.texts.catchUp();
      await this.page.flush();
    }
  }

  private openFind(selected: string) {
    const {query, finds} = this.store.getState();
    const search = selected || (query?.search ?? '');
    this.search({replace: '', caseSensitive: false, ...query, search});
    this.store.setState({finds: finds + 1});
  }

  private setIfShown(fileId: string, state: Partial<EditorSessionState>) {
    if (fileId === this.document?.id) {
      this.store.setState(state);
    }
  }

  private deliverWaiting() {
    const id = this.document?.id;
    if (this.page.ready && id !== undefined) {
      const due = this.waiting.filter(({documentId = id}) => documentId === id);
      this.waiting = this.waiting.filter(entry => !due.includes(entry));
      due.forEach(({message}) => this.deliver(message));
    }
  }

  private deliver(message: ToEditor) {
    if (
      message.type === 'reveal' ||
      (message.type === 'command' && message.command === 'focus')
    ) {
      this.page.view.current?.focus();
    }
    this.page.send(message);
  }
}
