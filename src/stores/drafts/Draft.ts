import {createQueue} from '../../domain/queue';

const IDLE_SAVE_MS = 1000;
const UNBROKEN_TYPING_SAVE_MS = 5000;
const RETRY_MS = 5000;

export interface DraftContent {
  text: string;
  cursorLine: number;
}

/** Where a draft comes from and goes: a project file, a document, a lesson. */
export interface DraftHome {
  load(): Promise<DraftContent>;
  save(content: DraftContent): Promise<void>;
  saveCursor?(cursorLine: number): Promise<void>;
}

export type SaveState = 'saved' | 'waiting' | 'failed';

/** `caughtUp` brings the text of keys that `onKey` has already told of. */
export type TextCause = 'typed' | 'caughtUp' | 'replaced';

export interface DraftEvents {
  onText(cause: TextCause): void;
  onKey(): void;
  onSaveState(error?: unknown): void;
}

// Shared by all drafts, so that a reopened one never repeats an old number.
let lastRevision = 0;

/** The latest text of one open document, and its way to storage. */
export class Draft {
  text: string;
  cursor: {line: number; column: number};
  revision = ++lastRevision;
  /** Moves on when the text is replaced from outside the editor. */
  epoch = this.revision;
  saveState: SaveState = 'saved';

  private savedRevision = this.revision;
  private savedLine: number;
  private readonly enqueue = createQueue();
  private idleTimer?: ReturnType<typeof setTimeout>;
  private deadlineTimer?: ReturnType<typeof setTimeout>;
  private collectKeys?: () => void;
  private ended = false;

  constructor(
    content: DraftContent,
    private readonly home: DraftHome,
    private readonly events: DraftEvents,
  ) {
    this.text = content.text;
    this.cursor = {line: content.cursorLine, column: 1};
    this.savedLine = content.cursorLine;
  }

  /** Text from an editor, which counts only if it was given this epoch's. */
  type(text: string, epoch: number) {
    if (epoch !== this.epoch) {
      return;
    }
    const expected = this.collectKeys !== undefined;
    this.collectKeys = undefined;
    if (text !== this.text) {
      if (!expected) {
        this.saveSoon();
      }
      this.setText(text, expected ? 'caughtUp' : 'typed');
    }
  }

  /** A key whose text comes later. `collect` must `type` that text at once. */
  expectText(epoch: number, collect: () => void) {
    if (epoch === this.epoch) {
      this.collectKeys = collect;
      this.saveSoon();
      this.events.onKey();
    }
  }

  catchUp() {
    this.collectKeys?.();
    this.collectKeys = undefined;
  }

  replace(text: string) {
    this.epoch = ++lastRevision;
    this.collectKeys = undefined;
    this.saveSoon();
    this.setText(text, 'replaced');
  }

  moveCursor(line: number, column: number) {
    const changedLine = line !== this.cursor.line;
    this.cursor = {line, column};
    if (changedLine) {
      this.idleTimer ??= setTimeout(() => this.save(), IDLE_SAVE_MS);
    }
  }

  /** Writes run one after another. Gives false if this one failed. */
  save(): Promise<boolean> {
    this.clearTimers();
    return this.enqueue(() => this.write());
  }

  end() {
    this.ended = true;
    this.clearTimers();
  }

  private setText(text: string, cause: TextCause) {
    this.text = text;
    this.revision = ++lastRevision;
    this.events.onText(cause);
  }

  private saveSoon() {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.save(), IDLE_SAVE_MS);
    this.saveWithin(UNBROKEN_TYPING_SAVE_MS);
    if (this.saveState === 'saved') {
      this.setSaveState('waiting');
    }
  }

  private async write(): Promise<boolean> {
    if (this.ended) {
      return true;
    }
    this.catchUp();
    const {text, revision} = this;
    const cursorLine = this.cursor.line;
    const textChanged = revision !== this.savedRevision;
    try {
      if (textChanged) {
        await this.home.save({text, cursorLine});
      } else if (cursorLine !== this.savedLine) {
        await this.home.saveCursor?.(cursorLine);
      }
    } catch (error) {
      // A cursor that was not stored is no lost work; it goes with the next save.
      if (textChanged) {
        this.saveWithin(RETRY_MS);
        this.setSaveState('failed', error);
      }
      return !textChanged;
    }
    this.savedRevision = revision;
    this.savedLine = cursorLine;
    const isLatest = revision === this.revision && !this.collectKeys;
    this.setSaveState(isLatest ? 'saved' : 'waiting');
    return true;
  }

  private saveWithin(delay: number) {
    this.deadlineTimer ??= setTimeout(() => this.save(), delay);
  }

  private setSaveState(state: SaveState, error?: unknown) {
    if (state !== this.saveState && !this.ended) {
      this.saveState = state;
      this.events.onSaveState(error);
    }
  }

  private clearTimers() {
    clearTimeout(this.idleTimer);
    clearTimeout(this.deadlineTimer);
    this.idleTimer = undefined;
    this.deadlineTimer = undefined;
  }
}
