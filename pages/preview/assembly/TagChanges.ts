import {
  percentEncode,
  resolveAddress,
} from '../../../src/domain/references/addresses';
import type {Source} from '../../../src/domain/references/Embedder';
import {
  referencesInAttributes,
  referencesInBody,
} from '../../../src/domain/references/inHtml';
import {
  shifted,
  type Reference,
} from '../../../src/domain/references/reference';
import {splice, type Splice} from '../../../src/domain/references/splice';
import {
  attributeMarkup,
  attributeOf,
  scriptKindOf,
  type Tag,
} from '../../../src/domain/references/tags';
import type {Place} from '../../../src/protocol/previewReports';
import {lineMark} from '../shared/injected';
import {INLINE_SCRIPT, widenSelectors} from '../shared/labels';
import {describeBlocked, FRAME_BLOCKED} from '../shared/leftOut';
import type {PageParts} from './PageParts';

/** `sheet` marks a style sheet, which a running page can swap for another. */
export type PageChange = Splice & {sheet?: boolean};

const SCRIPT_LINK = /^\s*javascript:/i;

const addAttribute = ({nameEnd}: Tag, attribute: string): Splice => ({
  from: nameEnd,
  to: nameEnd,
  insert: ` ${attribute}`,
});

const removeAttributes = (tag: Tag, ...names: string[]): Splice[] =>
  names
    .flatMap(name => tag.attributes.get(name) ?? [])
    .map(({from, to}) => ({from, to, insert: ''}));

/** Undefined for a tag that stays; empty if its going needs no word. */
function whyDropped(tag: Tag): string | undefined {
  const has = (name: string, value: RegExp) =>
    value.test(attributeOf(tag, name) ?? '');
  if (tag.name === 'base' && has('href', /\S/)) {
    return 'The preview ignores <base>, so addresses start from this page.';
  }
  if (tag.name === 'meta' && has('http-equiv', /refresh/i)) {
    return 'Blocked a <meta> refresh. The preview stays on this page.';
  }
  if (tag.name === 'meta' && has('http-equiv', /content-security-policy/i)) {
    return "The preview uses its own Content Security Policy, not the page's.";
  }
  return tag.name === 'link' && has('rel', /preconnect|dns-prefetch|prerender/i)
    ? ''
    : undefined;
}

/** Works out how each tag of one page must change to run in the preview. */
export class TagChanges {
  readonly handledEvents = new Set<string>();
  private readonly placeOf: (offset: number) => Place;

  constructor(
    private readonly page: Source,
    private readonly parts: PageParts,
  ) {
    this.placeOf = parts.placesIn(page);
  }

  /** Most tags refer to no file, and are spared a promise. */
  async ofAll(tags: Tag[]): Promise<PageChange[]> {
    const changes: PageChange[] = [];
    const coming: Promise<PageChange[]>[] = [];
    for (const tag of tags) {
      const reason = whyDropped(tag);
      if (reason !== undefined) {
        changes.push(this.drop(tag, reason));
        continue;
      }
      // A custom element's own code would run before the mark is taken off.
      if (!tag.dormant && !tag.name.includes('-')) {
        const insert = lineMark(this.placeOf(tag.from).line);
        changes.push({from: tag.nameEnd, to: tag.nameEnd, insert});
      }
      if (tag.attributes.size > 0) {
        changes.push(...this.guardHandlers(tag));
        const references = referencesInAttributes(this.page.text, tag);
        if (references.some(({kind}) => kind !== 'link')) {
          coming.push(this.embedAttributes(tag, references));
        }
      }
      if (tag.body) {
        coming.push(
          tag.name === 'style' ? this.embedStyle(tag) : this.embedScript(tag),
        );
      }
    }
    return changes.concat((await Promise.all(coming)).flat());
  }

  private drop({from, to}: Tag, reason: string): Splice {
    if (reason) {
      this.parts.note('warn', reason, this.placeOf(from));
    }
    return {from, to, insert: ''};
  }

  private guardHandlers(tag: Tag): Splice[] {
    return [...tag.attributes].flatMap(([name, {value, from, to}]) => {
      if (name === 'srcdoc') {
        this.parts.scripts.count(value, false);
      }
      const scheme = (name === 'href' && SCRIPT_LINK.exec(value)?.[0]) || '';
      if (name.startsWith('on')) {
        this.handledEvents.add(name.slice(2));
      } else if (!scheme) {
        return [];
      }
      const code = value.slice(scheme.length);
      const guarded = this.parts.scripts.guardHandler(code, this.placeOf(from));
      const insert = attributeMarkup(name, scheme + guarded);
      return guarded === code ? [] : {from, to, insert};
    });
  }

  private async embedAttributes(
    tag: Tag,
    references: Reference[],
  ): Promise<PageChange[]> {
    const changes = await Promise.all(
      references.map(async reference => {
        const {from, to, address, kind} = reference;
        if (kind === 'frame') {
          const text = describeBlocked(address, FRAME_BLOCKED);
          this.parts.note('warn', text, this.placeOf(from));
          return [{from, to, insert: 'about:blank'}];
        }
        const [change] = await this.parts.embedder.changes(this.page, [
          reference,
        ]);
        if (!change?.insert.startsWith('data:')) {
          return change ?? [];
        }
        return [
          {...change, sheet: kind === 'stylesheet' && !tag.dormant},
          // The embedded file is no longer the one that the digest was made of.
          ...removeAttributes(tag, 'integrity'),
        ];
      }),
    );
    return changes.flat();
  }

  private async embedBody(tag: Tag): Promise<string> {
    const references = referencesInBody(tag);
    const changes = await this.parts.embedder.changes(this.page, references);
    return splice(tag.body?.text ?? '', shifted(changes, -tag.to));
  }

  private async embedStyle(tag: Tag): Promise<PageChange[]> {
    const insert = widenSelectors(await this.embedBody(tag));
    const to = tag.to + (tag.body?.text.length ?? 0);
    return [{from: tag.to, to, insert, sheet: !tag.dormant}];
  }

  /** A script written in the page loads by URL too, or WebKit hides its errors. */
  private async embedScript(tag: Tag): Promise<Splice[]> {
    const {scripts} = this.parts;
    const {path} = this.page;
    const kind = scriptKindOf(tag);
    const src = attributeOf(tag, 'src');
    if (kind !== 'classic' && kind !== 'module') {
      return [];
    }
    if (src !== undefined || tag.inSvg) {
      if (resolveAddress(path, src ?? '').kind !== 'file') {
        scripts.count(this.page.text.slice(tag.from, tag.body?.end), true);
      }
      return [];
    }
    const text = await this.embedBody(tag);
    const code = scripts.guardScript({path, text}, this.placeOf(tag.to).line);
    // These mean nothing without a `src`, so they wait in its fragment until it goes.
    const idle = (kind === 'classic' ? ['defer', 'async'] : []).filter(name =>
      tag.attributes.has(name),
    );
    const url = [INLINE_SCRIPT + percentEncode(code), ...idle].join('#');
    return [
      addAttribute(tag, `src="${url}"`),
      ...removeAttributes(tag, ...idle),
    ];
  }
}
