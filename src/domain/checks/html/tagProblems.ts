import {HTML_TAGS} from '../../languages/htmlElements';
import {trimBack} from '../../text/positions';
import {closing, type Block} from '../nesting';
import {brief, replacing, type Problem, type Report} from '../report';
import type {Tag} from './TagReader';

const opener = ({name}: Tag) => `<${brief(name)}>`;
const closer = ({name}: Tag) => `</${brief(name)}>`;

function atName({name, from, closes}: Tag) {
  const start = from + (closes ? 2 : 1);
  return {from: start, to: start + name.length, tag: name};
}

const changing = (tag: Tag, insert: string) =>
  replacing(`Change to ${brief(insert)}`, tag.from, tag.to, insert);

const removing = (tag: Tag) =>
  replacing(`Remove ${closer(tag)}`, tag.from, tag.to, '');

/** `cutOffBy` is the closing tag of an element around it. */
export function unclosed(
  report: Report,
  element: Block & {tag: Tag},
  limit: number,
  cutOffBy?: Tag,
): Problem {
  const {tag} = element;
  const subject = `${opener(tag)} on ${report.line(tag.from)}`;
  return {
    ...atName(tag),
    message: cutOffBy
      ? `${subject} is still open when ${closer(cutOffBy)} closes its parent.`
      : `${subject} is never closed. It needs ${closer(tag)} where its content ends.`,
    fix: closing(report.text, element, `</${tag.name}>`, limit),
  };
}

export const swallowsTheRest = (report: Report, tag: Tag): Problem => ({
  ...atName(tag),
  message: `${opener(tag)} on ${report.line(tag.from)} is never closed, so it swallows the rest of the page. It needs ${closer(tag)} where its content ends.`,
});

export const missingSlash = (
  report: Report,
  first: Tag,
  second: Tag,
): Problem => ({
  ...atName(second),
  message: `This ${opener(second)} opens a second one. To close the ${opener(first)} on ${report.line(first.from)}, it needs a slash.`,
  fix: changing(second, `</${second.name}>`),
});

export function misspelt(report: Report, start: Tag, end: Tag): Problem {
  const startIsWrong = !HTML_TAGS.has(start.name) && HTML_TAGS.has(end.name);
  const {from, to} = atName(startIsWrong ? start : end);
  return {
    from,
    to,
    tag: startIsWrong ? end.name : start.name,
    message: `${opener(start)} on ${report.line(start.from)} is closed by ${closer(end)}. The two names must match.`,
    fix: startIsWrong
      ? replacing(`Change to ${opener(end)}`, from, to, end.name)
      : changing(end, `</${start.name}>`),
  };
}

export function wrongOrder(
  report: Report,
  inner: Tag,
  early: Tag,
  late: Tag,
): Problem {
  const {text} = report;
  const put = (tag: Tag, {from, to}: Tag) => ({
    from,
    to,
    insert: text.slice(tag.from, tag.to),
  });
  return {
    ...atName(inner),
    message: `${opener(inner)} on ${report.line(inner.from)} opens inside ${opener(early)}, so ${closer(late)} must come before ${closer(early)}.`,
    fix:
      trimBack(text, late.from) === early.to
        ? {label: 'Swap them', edits: [put(late, early), put(early, late)]}
        : undefined,
  };
}

export const stray = (report: Report, tag: Tag): Problem => ({
  ...atName(tag),
  message: `${closer(tag)} on ${report.line(tag.from)} has no ${opener(tag)} to close. Remove it, or add the opening tag.`,
  fix: removing(tag),
});

export const endedParagraph = (report: Report, tag: Tag, by: Tag): Problem => ({
  ...atName(tag),
  message: `A paragraph can't hold ${opener(by)}, so it already ended on ${report.line(by.from)} and this </p> has nothing to close.`,
  fix: {
    label: 'Move </p> there',
    edits: [
      {from: by.from, to: by.from, insert: '</p>'},
      ...removing(tag).edits,
    ],
  },
});

export function closedVoid(report: Report, tag: Tag, previous?: Tag): Problem {
  const wasOpened = previous?.name === tag.name && !previous.closes;
  return {
    ...atName(tag),
    message: `${opener(tag)} holds nothing, so there is no such tag as the ${closer(tag)} on ${report.line(tag.from)}.`,
    fix:
      tag.name === 'br' && !wasOpened ? changing(tag, '<br>') : removing(tag),
  };
}

export const selfClosed = (
  report: Report,
  tag: Tag,
  hasCloser: boolean,
): Problem => {
  const slash = report.text.lastIndexOf('/', tag.to - 1);
  return {
    ...atName(tag),
    message: `A slash at its end doesn't close the ${opener(tag)} on ${report.line(tag.from)}. Only ${closer(tag)} does.`,
    fix: replacing(
      hasCloser ? 'Remove the slash' : `Add ${closer(tag)}`,
      trimBack(report.text, slash),
      tag.to,
      hasCloser ? '>' : `></${tag.name}>`,
    ),
  };
};
