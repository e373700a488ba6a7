import {matchAt} from '../../text/patterns';
import {reportBlanks} from '../lookAlikes';
import {
  closing,
  indentBefore,
  noteChild,
  noteCloser,
  type Block,
} from '../nesting';
import {adding, brief, replacing, type Report} from '../report';
import {inspectDeclaration, propertyPlaces} from './declarations';
import {StatementReader, type Statement} from './StatementReader';

type Content = 'rules' | 'declarations';

interface Rule extends Block {
  holds: Content;
  /** Absent if its opening brace is missing. */
  heading?: Statement;
  /** It holds a rule that does not start a line. */
  hasInlineRule?: boolean;
}

const GROUP_RULE =
  /@(media|supports|layer|container|starting-style|(-\w+-)?keyframes)\b/iy;

function reportLooseStatement(report: Report, statement: Statement) {
  const {text} = report;
  const {from, to, pieces} = statement;
  const [property] = propertyPlaces(text, pieces);
  const selectorEnd = property && pieces[property - 1]!.to;
  const subject = `${brief(text.slice(from, selectorEnd ?? to))} on ${report.line(from)}`;
  report.add(
    selectorEnd
      ? {
          from,
          to: selectorEnd,
          message: `${subject} needs a { before its declarations.`,
          fix: adding(' {', selectorEnd),
        }
      : {
          from,
          to,
          message: `${subject} isn't a whole rule. Write a selector, then declarations in braces, as in p { color: red; }`,
        },
  );
}

function reportUnclosed(report: Report, open: Rule) {
  const rule = open.culprit ?? open;
  if (!rule.heading) {
    return;
  }
  const {text} = report;
  const {from, to, endingAt} = rule.heading;
  const isGroup = rule.holds === 'rules';
  // With no indentation to go by, the rules after it may or may not be nested.
  const certain =
    isGroup || !rule.hasInlineRule || rule.likelyEnd !== undefined;
  const limit = (!isGroup && rule.likelyEnd) || text.length;
  report.add({
    from: endingAt,
    to: endingAt + 1,
    message: `The { after ${brief(text.slice(from, to))} on ${report.line(endingAt)} is never closed. It needs a } where the rule ends.`,
    fix: certain ? closing(text, rule, '}', limit) : undefined,
  });
}

function reportStray(report: Report, at: number, why: string) {
  const character = report.text[at];
  report.add({
    from: at,
    to: at + 1,
    message: `The ${character} on ${report.line(at)} ${why}`,
    fix: replacing(`Remove ${character}`, at, at + 1, ''),
  });
}

/** A style sheet holds rules; a style attribute holds declarations. */
export function inspectCss(report: Report, content: Content = 'rules') {
  const {text} = report;
  const reader = new StatementReader(report);
  const open: Rule[] = [];
  const innermost = () => open[open.length - 1];
  let looseSemicolon: number | undefined;

  function openRule(heading: Statement, around: Content) {
    const indent = indentBefore(text, heading.from);
    const parent = innermost();
    if (parent) {
      parent.hasInlineRule ||= indent === undefined;
      noteChild(parent, heading.from, indent);
    }
    if (looseSemicolon !== undefined) {
      reportStray(report, looseSemicolon, 'makes browsers skip the next rule.');
    }
    const isGroup = matchAt(GROUP_RULE, text, heading.from);
    const holds = isGroup ? around : 'declarations';
    open.push({heading, holds, indent, to: heading.endingAt + 1});
  }

  function closeRule(at: number) {
    const rule = open.pop();
    if (rule) {
      noteCloser(text, at, rule, innermost());
    } else {
      reportStray(report, at, 'has no { to close. Remove it, or add the {.');
    }
  }

  for (let more = true; more && !report.full;) {
    const statement = reader.read();
    const {from, to, ending, endingAt, broken} = statement;
    const holds = innermost()?.holds ?? content;
    const isDeclaration = to > from && text[from] !== '@';
    if (ending === '{') {
      openRule(statement, holds);
    } else if (isDeclaration && holds === 'rules') {
      open.push({holds: 'declarations', to});
      if (!broken) {
        reportLooseStatement(report, statement);
      }
    } else if (isDeclaration && !broken) {
      inspectDeclaration(report, statement);
    }
    if (ending === '}') {
      closeRule(endingAt);
    }
    const isLoose = ending === ';' && to === from && holds === 'rules';
    looseSemicolon = isLoose ? endingAt : undefined;
    more = ending !== '';
  }

  reportBlanks(report, reader.blanks);
  for (const rule of reader.cutShort ? [] : open.reverse()) {
    if (!report.full) {
      reportUnclosed(report, rule);
    }
  }
}
