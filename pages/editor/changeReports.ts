import type {ChangeSet, Text} from '@codemirror/state';
import type {Splice, TextMessage} from '../../src/protocol/editor';

/** Up to this many characters, sending the whole text on each key costs nothing. */
const SMALL_FILE = 16_000;
const PAUSE_MS = 300;
const LONGEST_HOLD_MS = 2000;

type Source = Pick<TextMessage, 'fileId' | 'epoch'>;

/** Each splice counts from the text as the one before it left it. */
function splicesOf(changes: ChangeSet) {
  const splices: Splice[] = [];
  changes.iterChanges((oldFrom, oldTo, from, _to, inserted) =>
    splices.push([from, from + oldTo - oldFrom, inserted.toString()]),
  );
  return splices;
}

/** Tells the app about edits, at a cost per key that does not grow with the file. */
export class ChangeReports {
  private held?: Source & {doc: Text};
  private pauseTimer?: ReturnType<typeof setTimeout>;
  private holdTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly send: (message: TextMessage) => void) {}

  /** Flush first if the last edit was to another file. */
  add({fileId, epoch}: Source, changes: ChangeSet, doc: Text) {
    this.held = {fileId, epoch, doc};
    if (doc.length <= SMALL_FILE) {
      this.flush();
      return;
    }
    this.send({type: 'edit', fileId, epoch, splices: splicesOf(changes)});
    clearTimeout(this.pauseTimer);
    this.pauseTimer = setTimeout(() => this.flush(), PAUSE_MS);
    this.holdTimer ??= setTimeout(() => this.flush(), LONGEST_HOLD_MS);
  }

  flush() {
    clearTimeout(this.pauseTimer);
    clearTimeout(this.holdTimer);
    this.holdTimer = undefined;
    if (this.held) {
      const {doc, ...source} = this.held;
      this.held = undefined;
      this.send({type: 'change', ...source, text: doc.toString()});
    }
  }
}
