import {isLargerThan, LIMITS} from '../../domain/limits';
import type {Position, Splice, TextMessage} from '../../protocol/editor';
import type {EditorPage} from './EditorPage';
import {applySplices} from './splices';
import type {EditorDocument, ShownDocument} from './state';

/** A document whose text the page was given. No other can be written to. */
interface Given {
  document: ShownDocument;
  epoch: number;
  /** Stands for the text that the page has; unset once it has forgotten it. */
  stamp?: number | string;
  /** Edits to a large file since its last `change`. */
  splices: Splice[];
}

const stampOf = ({draft, text}: EditorDocument) => draft?.revision ?? text;

const isTooLarge = (text: string) => isLargerThan(text, LIMITS.editableBytes);

/** Carries text between drafts and the page, without React or the store. */
export class TextFlow {
  private readonly given = new Map<string, Given>();
  private writing = false;

  constructor(
    private readonly page: Pick<EditorPage, 'ready' | 'send' | 'flush'>,
  ) {}

  /** False while a draft's listeners are hearing of this editor's own typing. */
  get idle() {
    return !this.writing;
  }

  /** False while the page has nothing that anyone could have typed into. */
  get hasDrafts() {
    return [...this.given.values()].some(({document}) => document.draft);
  }

  /** A file that grows past the limit while open stays editable, so that Undo works. */
  measure(document: EditorDocument): ShownDocument {
    const {id, draft} = document;
    const before = this.given.get(id)?.document;
    const wasEditable = before?.draft === draft && !before?.tooLarge;
    return {
      ...document,
      tooLarge: draft !== undefined && !wasEditable && isTooLarge(draft.text),
    };
  }

  /** Sends the text only if the page lacks it: the page's may be the newer. */
  show(document: ShownDocument | null) {
    if (!document || !this.page.ready) {
      this.page.send({type: 'show', file: null});
      return;
    }
    const {id, name, type, draft, tooLarge} = document;
    const file = {
      fileId: id,
      name,
      fileType: type,
      readOnly: tooLarge || !draft,
    };
    const stamp = stampOf(document);
    if (this.given.get(id)?.stamp === stamp) {
      this.page.send({type: 'show', file});
      return;
    }
    const {text, epoch, cursor} = document.draft ?? {
      text: document.text,
      epoch: 0,
      cursor: {line: 1, column: 1},
    };
    this.given.set(id, {document, epoch, stamp, splices: []});
    this.page.send({type: 'setContent', ...file, text, epoch, cursor});
  }

  receive(message: TextMessage) {
    const given = this.given.get(message.fileId);
    if (given?.epoch !== message.epoch) {
      return;
    }
    if (message.type === 'change') {
      this.accept(given, message.text);
    } else {
      given.splices = given.splices.concat(message.splices);
      given.document.draft?.expectText(given.epoch, () => this.catchUp());
    }
  }

  moveCursor(fileId: string, {line, column}: Position) {
    this.given.get(fileId)?.document.draft?.moveCursor(line, column);
  }

  /** Brings the drafts up to date with no help from the page, which may be dead. */
  catchUp() {
    for (const given of this.given.values()) {
      const {draft} = given.document;
      if (draft && given.splices.length > 0 && given.stamp === draft.revision) {
        this.accept(given, applySplices(draft.text, given.splices));
      }
    }
  }

  /** For when the page has gone, and with it all that it was given. */
  reset() {
    this.catchUp();
    this.given.clear();
  }

  async forgetAllBut(shownId: string | undefined) {
    const others = [...this.given].filter(([id]) => id !== shownId);
    others.forEach(([, given]) => (given.stamp = undefined));
    this.page.send({type: 'forget'});
    // Their last keys may still be on the way.
    await this.page.flush();
    for (const [id, given] of others) {
      if (this.given.get(id) === given) {
        this.given.delete(id);
      }
    }
  }

  write({draft, tooLarge}: ShownDocument, text: string, epoch: number) {
    this.writing = true;
    try {
      if (!tooLarge) {
        draft?.type(text, epoch);
      }
    } finally {
      this.writing = false;
    }
  }

  private accept(given: Given, text: string) {
    const {document, epoch} = given;
    given.splices = [];
    this.write(document, text, epoch);
    if (given.stamp !== undefined && document.draft?.epoch === epoch) {
      given.stamp = stampOf(document);
    }
  }
}
