import {isolateHistory} from '@codemirror/commands';
import {Compartment, EditorState, type Extension} from '@codemirror/state';
import {EditorView} from '@codemirror/view';
import type {FileContent, ShownFile} from '../../src/protocol/editor';
import {offsetOf} from './commands';
import {difference} from './difference';
import {languageOf} from './languages';
import {
  currentScroll,
  keepPlace,
  scrollExactly,
  type ScrollEffect,
} from './scrolling';
import {typeText} from './typing';

interface OpenFile extends ShownFile {
  epoch: number;
  /** While the file is shown, the view has newer ones than these two. */
  state: EditorState;
  scroll: ScrollEffect;
}

export interface Features {
  preferred(): Extension;
  /** `ofFile` is where the extensions that depend on the file go. */
  common(ofFile: Extension): Extension;
  ofFile(file: ShownFile): Extension;
}

const preferenceSlot = new Compartment();
const languageSlot = new Compartment();
const fileSlot = new Compartment();

function withText({state, scroll}: OpenFile, text: string) {
  const edit = state.update({
    changes: difference(state.doc.toString(), state.toText(text).toString()),
    annotations: isolateHistory.of('full'),
  });
  return {state: edit.state, scroll: scroll.map(edit.changes) ?? scroll};
}

/**
 * Each file's text, cursor, folds and undo history, shown in turn in one view.
 * Text from the app never goes through the view's `dispatch`, so it is never
 * reported back as an edit.
 */
export class OpenFiles {
  shown?: OpenFile;
  private readonly files = new Map<string, OpenFile>();

  constructor(
    private readonly view: EditorView,
    private readonly features: Features,
  ) {
    this.display(undefined);
  }

  setContent({text, epoch, cursor, ...file}: ShownFile & FileContent) {
    this.putAway();
    const known = this.files.get(file.fileId);
    if (known && !known.readOnly && !file.readOnly) {
      Object.assign(known, {epoch}, withText(known, text));
    } else {
      this.files.set(file.fileId, this.create(file, {text, epoch, cursor}));
    }
    this.show(file);
  }

  show(file: ShownFile | null) {
    this.putAway();
    const open = file ? this.files.get(file.fileId) : undefined;
    if (
      file &&
      open &&
      (open.name !== file.name || open.fileType !== file.fileType)
    ) {
      const effects = fileSlot.reconfigure(this.features.ofFile(file));
      Object.assign(open, file, {state: open.state.update({effects}).state});
    }
    this.display(open);
  }

  /** Takes up changed preferences, or a language that has just been loaded. */
  refresh() {
    const effects = this.shown
      ? this.outdated(this.view.state, this.shown)
      : [];
    if (effects.length > 0) {
      keepPlace(this.view, () => this.view.dispatch({effects}));
    }
  }

  /** Most of a first opening is compiling, which a page loaded ahead can do early. */
  warmUp() {
    if (this.files.size === 0) {
      this.setContent({
        fileId: '',
        name: '',
        fileType: 'html',
        readOnly: false,
        text: '<p id="a">\n  <style>a {top: 0}</style>\n  <script>a(0)</script>\n</p>',
        epoch: 0,
        cursor: {line: 1, column: 1},
      });
      // With no file shown, the app hears nothing of these keys.
      this.putAway();
      typeText(this.view, '<b>(');
      this.show(null);
      this.forgetOthers();
    }
  }

  forgetOthers() {
    this.files.clear();
    if (this.shown) {
      this.files.set(this.shown.fileId, this.shown);
    }
  }

  private create(
    file: ShownFile,
    {text, epoch, cursor}: FileContent,
  ): OpenFile {
    const doc = this.view.state.toText(text);
    const anchor = offsetOf(doc, cursor);
    const state = EditorState.create({
      doc,
      selection: {anchor},
      extensions: [
        preferenceSlot.of(this.features.preferred()),
        languageSlot.of(languageOf(file.fileType)),
        this.features.common(fileSlot.of(this.features.ofFile(file))),
      ],
    });
    return {
      ...file,
      epoch,
      state,
      scroll: EditorView.scrollIntoView(anchor, {y: 'center'}),
    };
  }

  private outdated(state: EditorState, {fileType}: ShownFile) {
    const wanted = [
      [preferenceSlot, this.features.preferred()],
      [languageSlot, languageOf(fileType)],
    ] as const;
    return wanted
      .filter(([slot, extension]) => slot.get(state) !== extension)
      .map(([slot, extension]) => slot.reconfigure(extension));
  }

  private putAway() {
    const {view, shown} = this;
    if (shown) {
      shown.state = view.state;
      // A hidden view has no scroll position worth keeping.
      if (view.scrollDOM.clientHeight > 0) {
        shown.scroll = currentScroll(view);
      }
      this.shown = undefined;
    }
  }

  private display(open: OpenFile | undefined) {
    const {view} = this;
    if (!open) {
      view.contentDOM.blur();
    }
    this.shown = open;
    document.body.hidden = !open;
    if (!open) {
      view.setState(
        EditorState.create({extensions: EditorState.readOnly.of(true)}),
      );
      return;
    }
    const effects = this.outdated(open.state, open);
    view.setState(
      effects.length > 0 ? open.state.update({effects}).state : open.state,
    );
    scrollExactly(view, open.scroll);
  }
}
