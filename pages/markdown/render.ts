import {Lexer, marked, type Links} from 'marked';
import {Memo} from '../../src/domain/preview/Memo';
import {ID_PREFIX, sanitize} from './sanitize';
import {cutIntoPieces, readSections} from './sections';

const HEADINGS = 'h1, h2, h3, h4, h5, h6';
/** A section that leaves nothing open shows this after it as a plain paragraph. */
const PROBE = 'TagwrenProbe';

interface Section {
  text: string;
  content: DocumentFragment;
  /** Of its headings. */
  slugs: string[];
  /** Its content with the ids that its headings last had. */
  named?: {ids: string; nodes: Node[]};
}

const slugOf = ({textContent}: Element) =>
  textContent
    .trim()
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}\s_-]/gu, '')
    .replace(/\s/g, '-');

function takeProbe(content: DocumentFragment): boolean {
  const probe = content.lastElementChild;
  const isPlain = probe?.outerHTML === `<p>${PROBE}</p>`;
  probe?.nextSibling?.remove();
  probe?.remove();
  return isPlain;
}

function readSection(
  text: string,
  isLast: boolean,
  links: Links,
): Section | undefined {
  const lexer = new Lexer();
  Object.assign(lexer.tokens.links, links);
  const tokens = lexer.lex(isLast ? text : text + PROBE);
  const content = sanitize(marked.parser(tokens));
  const {inLink, inRawBlock} = lexer.state;
  if (!isLast && (inLink || inRawBlock || !takeProbe(content))) {
    return undefined;
  }
  const slugs = Array.from(content.querySelectorAll(HEADINGS), slugOf);
  return {text, content, slugs};
}

/** Lets `[Setup](#setup)` lead to `## Setup`. */
function withHeadingIds({content}: Section, ids: string[]) {
  const copy = content.cloneNode(true) as DocumentFragment;
  copy.querySelectorAll(HEADINGS).forEach((heading, index) => {
    heading.id ||= ID_PREFIX + ids[index];
  });
  return [...copy.childNodes];
}

/**
 * The one way from Markdown to safe HTML, for the preview and the export. It
 * reads a document in sections, and only those that differ from the last time.
 */
export class MarkdownRenderer {
  private readonly memo = new Memo();
  /** The link definitions that the pieces seemed to hold, and those that count. */
  private links?: {seeming: string; real: Links};

  constructor(private readonly cut = cutIntoPieces) {}

  /** Nothing in the nodes has loaded, and they must stay as they are. */
  render(text: string, enough = Infinity): Node[] {
    this.memo.startRefresh();
    const pieces = this.cut(text);
    const guess = this.linksIn(pieces);
    const seeming = JSON.stringify(guess);
    const links = this.links?.seeming === seeming ? this.links.real : guess;
    let sections = this.sectionsOf(pieces, links, enough);
    if (enough >= text.length) {
      // A piece that starts inside a code block is misread on its own.
      const real = this.linksIn(sections.map(section => section.text));
      this.links = {seeming, real};
      if (JSON.stringify(real) !== JSON.stringify(links)) {
        sections = this.sectionsOf(pieces, real, enough);
      }
    }
    return this.nodesOf(sections);
  }

  /** Of two definitions with one name, the first counts. */
  private linksIn(texts: string[]): Links {
    const found = texts
      .filter(text => text.includes(']:'))
      .map(text =>
        this.memo.remember(`links ${text}`, '', () => marked.lexer(text).links),
      );
    return Object.assign(Object.create(null), ...found.reverse());
  }

  private sectionsOf(pieces: string[], links: Links, enough: number) {
    const defined = JSON.stringify(links);
    const read = (text: string, isLast: boolean) =>
      this.memo.remember(
        `${isLast} ${text}`,
        text.includes('[') ? defined : '',
        () => readSection(text, isLast, links),
      );
    const sections: Section[] = [];
    let length = 0;
    for (const section of readSections(pieces, read)) {
      sections.push(section);
      length += section.text.length;
      if (length >= enough) {
        break;
      }
    }
    return sections;
  }

  private nodesOf(sections: Section[]) {
    const uses = new Map<string, number>();
    return sections.flatMap(section => {
      const ids = section.slugs.map(slug => {
        const earlier = uses.get(slug) ?? 0;
        uses.set(slug, earlier + 1);
        return earlier ? `${slug}-${earlier}` : slug;
      });
      if (section.named?.ids !== ids.join()) {
        section.named = {ids: ids.join(), nodes: withHeadingIds(section, ids)};
      }
      return section.named.nodes;
    });
  }
}
