import {wordsOf} from '../../languages/htmlElements';
import {findFrom, matchAt} from '../../text/patterns';
import {reportBlanks} from '../lookAlikes';
import {Report, replacing, type Problem} from '../report';
import {OpenElements} from './OpenElements';
import {missingSlash, swallowsTheRest} from './tagProblems';
import {TagReader, type Span, type Tag} from './TagReader';

/** Hears of each opening tag; `content` is that of a script or style. */
export type TagListener = (tag: Tag, content?: Span) => void;

const STEP = 4096;
const MARKUP = /<(\/?[a-z]|[!?])/gi;
const COMMENT_END = /--!?>/g;
const SMART_COMMENT_END = /-?[–—]-?>|→/;
const CDATA_END = /]]>/g;
const TAG_END = />/g;
const EMPTY_COMMENT = /<!---?>/y;

/** Elements that hold plain text, and what ends each. */
const RAW_TEXT_ENDS = new Map(
  wordsOf('script style title textarea iframe xmp noembed noframes').map(
    name => [name, new RegExp(`</${name}(?![^\\s/<>])`, 'gi')],
  ),
);

/** Where a comment, doctype or the like ends; undefined for an endless comment. */
function skipDeclaration(report: Report, from: number): number | undefined {
  const {text} = report;
  if (!text.startsWith('<!--', from) || matchAt(EMPTY_COMMENT, text, from)) {
    const isData = text.startsWith('<![CDATA[', from);
    return findFrom(isData ? CDATA_END : TAG_END, text, from);
  }
  const end = findFrom(COMMENT_END, text, from + 4);
  if (end < text.length) {
    return end;
  }
  const smart = SMART_COMMENT_END.exec(text.slice(from + 4));
  const at = from + 4 + (smart?.index ?? 0);
  report.add({
    from,
    to: from + 4,
    message: `The comment on ${report.line(from)} needs --> to end it, or it hides the rest of the page.`,
    fix: smart
      ? replacing(`Change ${smart[0]} to -->`, at, at + smart[0].length, '-->')
      : undefined,
  });
  return undefined;
}

function reportEndlessText(report: Report, tag: Tag) {
  const repeated = `<${tag.name}>`;
  const from = findFrom(new RegExp(repeated, 'gi'), report.text, tag.to);
  if (from < report.text.length) {
    const second = {...tag, from, to: from + repeated.length};
    report.add(missingSlash(report, tag, second));
  } else if (!tag.broken) {
    report.add(swallowsTheRest(report, tag));
  }
}

/** Checks the tags, pausing every few kilobytes with the offset reached. */
export function* inspectTags(report: Report, onTag?: TagListener) {
  const {text} = report;
  const reader = new TagReader(report);
  const elements = new OpenElements(report);

  /** Gives where to read on, or undefined if the rest is swallowed. */
  function readMarkup(from: number): number | undefined {
    if (text[from + 1] === '!' || text[from + 1] === '?') {
      return skipDeclaration(report, from);
    }
    const tag = reader.read(from);
    if (tag.closes) {
      elements.close(tag);
      return tag.to;
    }
    const rawEnd = !elements.inForeignContent && RAW_TEXT_ENDS.get(tag.name);
    if (!elements.open(tag) || !rawEnd) {
      onTag?.(tag);
      return tag.to;
    }
    const to = findFrom(rawEnd, text, tag.to);
    if (to === text.length) {
      reportEndlessText(report, tag);
      return undefined;
    }
    onTag?.(tag, {from: tag.to, to});
    return to;
  }

  let at: number | undefined = 0;
  let nextPause = STEP;
  while (at !== undefined && at < text.length && !report.full) {
    if (at >= nextPause) {
      yield at;
      nextPause = at + STEP;
    }
    const from = findFrom(MARKUP, text, at);
    at = from < text.length ? readMarkup(from) : from;
  }
  reportBlanks(report, reader.blanks);
  elements.finish(at !== undefined);
}

/** The tag check alone, for a thread that must not freeze. */
export function* checkTagsInSteps(text: string): Generator<number, Problem[]> {
  const report = new Report(text);
  yield* inspectTags(report);
  return report.problems();
}
