const IDLE_SAVE_MS = 1000;
const LONGEST_WAIT_MS = 5000;
const WRITE_MS = 50;

const brief = text => JSON.stringify(text?.replace(/\.{9,}/g, '…'));

/** The model: what each file should hold, kept apart from the stores. */
export class Ledger {
  files = new Map();
  faults = [];

  constructor(
    readonly disk,
    readonly seen,
  ) {}

  /** Every word that is typed into a file holds its letter, and no other. */
  add(id, letter, text) {
    const texts = [{text, at: Date.now()}];
    this.files.set(id, {letter, era: 0, texts, mayBeGone: false});
  }

  eraOf = id => this.files.get(id)?.era;

  latest = id => this.files.get(id).texts.at(-1).text;

  require(holds, fault, ...texts) {
    if (!holds) {
      this.faults.push([fault, ...texts.map(brief)].join(' '));
    }
  }

  typed({id, era, before, after}) {
    if (era === this.eraOf(id)) {
      const latest = this.latest(id);
      this.require(before === latest, 'Shown old text:', before, latest);
      this.files.get(id).texts.push({text: after, at: Date.now()});
      this.seen.add('typed');
    }
  }

  /** Keys that are still on their way belong to text that the user has done away with. */
  endEra(id) {
    this.files.get(id).era++;
  }

  restored(id, text) {
    this.expectVersion(id, this.latest(id), 'restored');
    this.files.get(id).texts.push({text, at: Date.now()});
    this.endEra(id);
  }

  expectVersion(id, text, event) {
    const kept = this.disk.versions(id).some(version => version.text === text);
    const gone = this.disk.text(id) === undefined;
    this.require(kept || gone, `No version before it was ${event}:`, text);
    this.seen.add(event);
  }

  /** Gives a way to declare that all typed so far has been stored. */
  mark() {
    const marks = [...this.files.values()].map(file => [
      file,
      file.texts.at(-1),
    ]);
    return () => {
      for (const [file, last] of marks) {
        file.texts = file.texts.slice(Math.max(0, file.texts.indexOf(last)));
      }
    };
  }

  /** Leaves, of a file's texts, those that it may hold if the app dies now. */
  dropOverdue(file, shownAsSaved) {
    const waited = since => Date.now() - since - WRITE_MS;
    const healthy = waited(this.disk.troubledUntil) > LONGEST_WAIT_MS;
    const due = file.texts.findLastIndex(({at}, index) =>
      index === file.texts.length - 1
        ? shownAsSaved || (healthy && waited(at) > IDLE_SAVE_MS)
        : healthy && waited(at) > LONGEST_WAIT_MS,
    );
    file.texts = file.texts.slice(Math.max(0, due));
  }

  check(unsaved) {
    for (const [id, file] of this.files) {
      const stored = this.disk.text(id);
      if (stored === undefined) {
        this.require(file.mayBeGone, `File ${file.letter} is gone.`);
        continue;
      }
      this.dropOverdue(file, !unsaved[id]);
      const texts = file.texts.map(({text}) => text);
      this.require(texts.includes(stored), 'Not stored:', texts[0], stored);
      const foreign = new RegExp(`[^${file.letter}\\d. ]`);
      for (const {text} of [{text: stored}, ...this.disk.versions(id)]) {
        this.require(!foreign.test(text), `In file ${file.letter}:`, text);
      }
    }
    expect(this.faults).toEqual([]);
  }

  /** What was only in memory is gone, and `check` has shown that it may be. */
  restarted() {
    for (const [id, file] of this.files) {
      const text = this.disk.text(id) ?? this.latest(id);
      if (text !== this.latest(id)) {
        this.seen.add('killed before a save');
      }
      file.texts = [{text, at: Date.now()}];
    }
  }
}
