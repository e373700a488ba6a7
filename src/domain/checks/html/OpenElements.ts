import {VOID_TAGS} from '../../languages/htmlElements';
import {matchAt} from '../../text/patterns';
import {trimBack} from '../../text/positions';
import {indentBefore, noteChild, noteCloser, type Block} from '../nesting';
import type {Report} from '../report';
import {
  ENDED_BY,
  HTML_HOLDERS,
  IMPLIED_IN_PAGE,
  IMPLIED_IN_TABLE,
  ITEM_HOLDERS,
} from './optionalTags';
import * as describe from './tagProblems';
import type {Tag} from './TagReader';

interface Element extends Block {
  tag: Tag;
  parent?: Element;
  /** The nearest element around it that needs a closing tag. */
  holder?: Element;
  /** SVG or MathML, where any tag may close itself. */
  foreign: boolean;
  /** The last closing tag directly inside it that matched nothing. */
  stray?: Tag;
  /** The closing tag of an element around it, which came first. */
  cutOffBy?: Tag;
  /** Its own closing tag, which came after that. */
  lateCloser?: Tag;
}

const NEXT_CLOSER = /\s*<\/[^\s<>]+/y;

/** Pairs opening and closing tags, and reports each mistake once. */
export class OpenElements {
  private top?: Element;
  private previous?: Tag;
  private readonly openCounts = new Map<string, number>();
  private readonly implied = new Set(IMPLIED_IN_PAGE);
  private readonly unclosed = new Set<Element>();
  private readonly lastCutOff = new Map<string, Element>();
  private readonly strays = new Set<Tag>();
  /** For each parent, the tag that ended its latest paragraph. */
  private readonly paragraphEnds = new Map<Element | undefined, Tag>();

  constructor(private readonly report: Report) {}

  get inForeignContent(): boolean {
    return Boolean(this.top?.foreign && !HTML_HOLDERS.has(this.top.tag.name));
  }

  /** False if the element is complete already, with no content to come. */
  open(tag: Tag): boolean {
    const {name} = tag;
    const foreign = this.inForeignContent || name === 'svg' || name === 'math';
    const indent = indentBefore(this.report.text, tag.from);
    this.previous = tag;
    this.implied.delete(name);
    if (!foreign) {
      this.endOptionalElements(tag);
    }
    const holder = this.innermostToClose();
    if (holder) {
      noteChild(holder, tag.from, indent);
    }
    const wrapper =
      this.top?.tag.name === 'table' && IMPLIED_IN_TABLE.get(name);
    if (wrapper) {
      this.push({...tag, name: wrapper}, false);
    }
    const complete = foreign
      ? tag.selfClosing
      : VOID_TAGS.has(name) || this.standsForBothTags(tag);
    if (!complete) {
      this.push(tag, foreign, indent);
    }
    return !complete;
  }

  close(tag: Tag) {
    if (this.openCounts.get(tag.name)) {
      while (this.top!.tag.name !== tag.name) {
        this.abandon(tag);
      }
      const element = this.pop();
      const holder = this.innermostToClose();
      const sameKind = holder?.tag.name === tag.name ? holder : undefined;
      noteCloser(this.report.text, tag.from, element, sameKind);
    } else if (!tag.broken && !this.implied.delete(tag.name)) {
      this.closeNothing(tag);
    }
    this.previous = tag;
  }

  /** Unless the text was read to its end, what is open may yet have been closed. */
  finish(readToEnd: boolean) {
    while (readToEnd && this.top) {
      this.abandon();
    }
    this.unclosed.forEach(element => this.report.full || this.explain(element));
    this.strays.forEach(
      tag =>
        this.report.full || this.report.add(describe.stray(this.report, tag)),
    );
  }

  /** The innermost element that needs a closing tag. */
  private innermostToClose(): Element | undefined {
    const {top} = this;
    return top && ENDED_BY.has(top.tag.name) ? top.holder : top;
  }

  private push(tag: Tag, foreign: boolean, indent?: string) {
    const holder = this.innermostToClose();
    this.top = {tag, to: tag.to, parent: this.top, holder, foreign, indent};
    this.openCounts.set(tag.name, (this.openCounts.get(tag.name) ?? 0) + 1);
  }

  private pop(): Element {
    const element = this.top!;
    const {name} = element.tag;
    this.openCounts.set(name, this.openCounts.get(name)! - 1);
    this.paragraphEnds.delete(element);
    this.top = element.parent;
    return element;
  }

  private abandon(cutOffBy?: Tag) {
    const element = this.pop();
    if (!ENDED_BY.has(element.tag.name) && !element.tag.broken) {
      element.cutOffBy = cutOffBy;
      this.unclosed.add(element);
      this.lastCutOff.set(element.tag.name, element);
    }
  }

  private endOptionalElements(tag: Tag) {
    const endsHere = (element?: Element) =>
      element && ENDED_BY.get(element.tag.name)?.has(tag.name);

    let element = this.top;
    for (
      ;
      element && ENDED_BY.has(element.tag.name);
      element = element.parent
    ) {
      if (endsHere(element)) {
        while (this.top !== element.parent) {
          this.pop();
        }
        if (element.tag.name === 'p') {
          this.paragraphEnds.set(this.top, tag);
        }
      }
    }
    if (
      element &&
      !ITEM_HOLDERS.has(element.tag.name) &&
      endsHere(element.parent)
    ) {
      element.likelyEnd ??= tag.from;
    }
  }

  /** `<div />`, which a browser leaves open. */
  private standsForBothTags(tag: Tag): boolean {
    if (!tag.selfClosing || tag.broken) {
      return false;
    }
    const next = matchAt(NEXT_CLOSER, this.report.text, tag.to);
    const hasCloser = next.trim().toLowerCase() === `</${tag.name}`;
    this.report.add(describe.selfClosed(this.report, tag, hasCloser));
    return !hasCloser;
  }

  private closeNothing(tag: Tag) {
    const {report} = this;
    const cutOff = this.lastCutOff.get(tag.name);
    const paragraphEnd = tag.name === 'p' && this.paragraphEnds.get(this.top);
    if (VOID_TAGS.has(tag.name)) {
      report.add(describe.closedVoid(report, tag, this.previous));
    } else if (cutOff) {
      cutOff.lateCloser = tag;
      this.lastCutOff.delete(tag.name);
    } else if (paragraphEnd) {
      report.add(describe.endedParagraph(report, tag, paragraphEnd));
      this.paragraphEnds.delete(this.top);
    } else {
      this.strays.add(tag);
      if (this.top) {
        this.top.stray = tag;
      }
    }
  }

  private explain(element: Element) {
    const {report} = this;
    const {tag, parent, cutOffBy, lateCloser, stray, culprit} = element;
    if (cutOffBy && lateCloser) {
      report.add(describe.wrongOrder(report, tag, cutOffBy, lateCloser));
    } else if (stray) {
      this.strays.delete(stray);
      report.add(describe.misspelt(report, tag, stray));
    } else if (parent && this.isMeantToClose(tag, parent)) {
      this.unclosed.delete(parent);
      report.add(describe.missingSlash(report, parent.tag, tag));
    } else if (culprit?.stray) {
      this.explain(culprit);
    } else if (culprit) {
      report.add(describe.unclosed(report, culprit, culprit.likelyEnd!));
    } else {
      const limit = cutOffBy?.from ?? report.text.length;
      report.add(describe.unclosed(report, element, limit, cutOffBy));
    }
  }

  /** The second tag of `<b>bold<b>`. */
  private isMeantToClose(tag: Tag, parent: Element): boolean {
    return (
      tag.name === parent.tag.name &&
      tag.values.size === 0 &&
      this.unclosed.has(parent) &&
      trimBack(this.report.text, tag.from) > parent.to
    );
  }
}
