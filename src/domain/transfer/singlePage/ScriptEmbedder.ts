import {extensionOf, fileTypeOf, isBinaryFile} from '../../project/fileTypes';
import {
  percentDecode,
  relativeAddress,
  resolveAddress,
} from '../../references/addresses';
import {Embedder, type FileSource} from '../../references/Embedder';
import {splice, type Splice} from '../../references/splice';
import {attributeMarkup, scanTags, scriptKindOf} from '../../references/tags';
import {escapeForPattern} from '../../text/patterns';
import {findScriptStrings, GAP, type ScriptString} from './scriptStrings';

/** Addresses as a script writes them, with the files that they name. */
type Named = [address: string, path: string][];

/** An address inside a string of HTML or CSS, after what leads up to it. */
const IN_MARKUP = /(\b(?:src|poster)=["']|\burl\(["']?)([^"'()]+)/g;

const IN_JSON = /"([^"\\\n]{1,255}\.\w{3,5})"/g;

/** `img/${name}` and `${name}.png` say enough to be addresses; `${a}/${b}` does not. */
const SPECIFIC = /^[^\0]*[^\0./]\/|\.\w+$/;

const LOADS_CODE = /(^|\.)(fetch|Worker|URL)$/;

const anyOf = (words: string[]) =>
  `(?:${[...new Set(words)].map(escapeForPattern).join('|')})`;

const isCode = (path: string) =>
  ['html', 'js', 'php'].includes(fileTypeOf(path) ?? '');

/**
 * Puts the files that scripts load into the scripts themselves, as `data:` URLs
 * in place of their addresses, so that the page needs no code of ours.
 */
export class ScriptEmbedder {
  private readonly embedder: Embedder;
  /** A script without an extension or folder of the project names no file, and need not be parsed. */
  private readonly hint: RegExp;

  constructor(
    page: string,
    files: FileSource,
    private readonly paths: string[],
  ) {
    this.embedder = new Embedder(page, {
      has: files.has,
      read: async path => {
        const content = await files.read(path);
        return fileTypeOf(path) === 'json' ? this.inJson(content) : content;
      },
    });
    const extensions = anyOf(paths.map(extensionOf));
    const folders = anyOf([
      '.',
      ...paths.flatMap(path => path.split('/').slice(0, -1)),
    ]);
    this.hint = new RegExp(
      `\\.${extensions}["'\`?#)\\\\]|["'\`(/]${folders}/`,
      'i',
    );
  }

  async inScript(path: string, code: string): Promise<string> {
    if (!this.hint.test(code)) {
      return code;
    }
    const changes: Splice[] = [];
    for (const string of findScriptStrings(code)) {
      const base = string.fromModule ? path : this.embedder.page;
      changes.push(...(await this.changesTo(string, base)));
    }
    return splice(code, changes);
  }

  /** Covers the page's script blocks, and handlers such as `onclick`. */
  async inPage(html: string): Promise<string> {
    const {page} = this.embedder;
    const changes: Splice[] = [];
    for (const tag of scanTags(html)) {
      const kind = scriptKindOf(tag);
      if (tag.body && (kind === 'classic' || kind === 'module')) {
        const insert = await this.inScript(page, tag.body.text);
        changes.push({from: tag.to, to: tag.to + tag.body.text.length, insert});
      }
      for (const [name, {value, from, to}] of tag.attributes) {
        const code = name.startsWith('on')
          ? await this.inScript(page, value)
          : value;
        if (code !== value) {
          changes.push({from, to, insert: attributeMarkup(name, code)});
        }
      }
    }
    return splice(html, changes);
  }

  /** Fetched data often names the pictures that a script then shows. */
  private async inJson(json: string): Promise<string> {
    const changes: Splice[] = [];
    for (const {1: address = '', index} of json.matchAll(IN_JSON)) {
      for (const [, path] of this.filesNamed(address, this.embedder.page)) {
        if (isBinaryFile(path) || fileTypeOf(path) === 'svg') {
          const from = index + 1;
          changes.push({
            from,
            to: from + address.length,
            insert: await this.urlOf(path),
          });
        }
      }
    }
    return splice(json, changes);
  }

  private async changesTo(
    {from, to, text, passedTo = ''}: ScriptString,
    base: string,
  ): Promise<Splice[]> {
    // A page's or script's name is more often somewhere to go than a file to read.
    const named = (address: string) =>
      this.filesNamed(address, base).filter(
        ([, path]) => !isCode(path) || LOADS_CODE.test(passedTo),
      );
    const through = (lookUp: string) => [
      {from, to: from, insert: `(${lookUp})(`},
      {from: to, to, insert: ')'},
    ];

    if (text === `./${GAP}`) {
      // The name that follows may have become a URL where it was written.
      return through(String.raw`path => path.replace(/^\.\/(?=data:)/, '')`);
    }
    const whole = named(text.replace(/\?[^]*/, ''));
    if (whole[0] && !text.includes(GAP)) {
      const hash = /#[\w-]*$/.exec(text)?.[0] ?? '';
      return [{from, to, insert: `'${await this.urlOf(whole[0][1])}${hash}'`}];
    }
    if (whole[0]) {
      return through(
        `path => (${await this.tableOf(whole)})[path.split('?')[0]] ?? path`,
      );
    }
    const inner = [...text.matchAll(IN_MARKUP)].flatMap(match =>
      named(match[2] ?? ''),
    );
    return inner[0]
      ? through(
          `text => text.replace(${IN_MARKUP}, (all, lead, path) => lead + (${await this.tableOf(inner)}[path] ?? path))`,
        )
      : [];
  }

  private filesNamed(address: string, base: string): Named {
    if (!address.includes(GAP)) {
      const target = resolveAddress(base, address);
      const isNamed =
        target.kind === 'file' &&
        address.includes('.') &&
        this.embedder.files.has(target.path);
      return isNamed ? [[address, target.path]] : [];
    }
    if (!SPECIFIC.test(address)) {
      return [];
    }
    const known = address.split(/\0+/).map(escapeForPattern);
    const pattern = new RegExp(`^${known.join('.*')}$`);
    return this.paths.flatMap(path => {
      const escaped = relativeAddress(base, path);
      const plain = percentDecode(escaped);
      const spellings = [
        plain,
        escaped,
        `./${plain}`,
        `./${escaped}`,
        `/${path}`,
      ];
      const spelling = spellings.find(one => pattern.test(one));
      return spelling === undefined ? [] : [[spelling, path]];
    });
  }

  private urlOf(path: string) {
    const kind = fileTypeOf(path) === 'css' ? 'stylesheet' : 'asset';
    return this.embedder.fileUrl(path, kind, path);
  }

  private async tableOf(named: Named): Promise<string> {
    const table: Record<string, string> = {};
    for (const [address, path] of named) {
      table[address] = await this.urlOf(path);
    }
    return JSON.stringify(table).replace(/</g, '\\u003c');
  }
}
