import {tokTypes, type Token} from 'acorn';
import {matchAt} from '../../text/patterns';
import {
  closing,
  indentBefore,
  noteChild,
  noteCloser,
  type Block,
} from '../nesting';
import {
  adding,
  brief,
  replacing,
  type Fix,
  type Problem,
  type Report,
} from '../report';
import {findFailure, type JsKind, type ParseFailure} from './parse';
import {explainReason} from './reasons';

interface Bracket extends Block {
  closer: string;
}

const CLOSERS = new Map([
  [tokTypes.parenL, ')'],
  [tokTypes.bracketL, ']'],
  [tokTypes.braceL, '}'],
  [tokTypes.dollarBraceL, '}'],
]);
const CLOSER = /^[)\]}]$/;
const TOKEN = /[\w$]+|"[^"\n]*"|'[^'\n]*'|[=<>!&|+*-]+|\S/y;
const KEYWORD = /^(let|const|var|function|if|else|for|while|return|class|new)$/;

/** The brackets that are open where parsing stops, and the tokens just before. */
function retrace(text: string, kind: JsKind) {
  const open: Bracket[] = [];
  let last: Token | undefined;
  let firstOnLine: Token | undefined;
  let lineIndent: string | undefined;

  findFailure(text, kind, token => {
    if (token.type === tokTypes.eof) {
      return;
    }
    const indent = indentBefore(text, token.start);
    const innermost = open[open.length - 1];
    const closer = CLOSERS.get(token.type);
    last = token;
    if (indent !== undefined) {
      [firstOnLine, lineIndent] = [token, indent];
    }
    if (innermost && CLOSER.test(token.type.label)) {
      open.pop();
      const parent = open[open.length - 1];
      const fits = parent?.closer === innermost.closer;
      noteCloser(text, token.start, innermost, fits ? parent : undefined);
    } else if (innermost) {
      noteChild(innermost, token.start, indent);
    }
    if (closer) {
      open.push({closer, to: token.end, indent: lineIndent});
    }
  });
  return {innermost: open.pop(), last, firstOnLine};
}

/** Works out what lies behind acorn's "Unexpected token". */
export function explainUnexpected(
  report: Report,
  {at, kind}: ParseFailure,
): Problem {
  const {text} = report;
  const {innermost, last, firstOnLine} = retrace(text, kind);
  const found = matchAt(TOKEN, text, at);
  const here = {from: at, to: at + found.length};
  const spanOf = (token?: Token) =>
    token ? {from: token.start, to: token.end} : here;
  const textOf = (token?: Token) =>
    token ? text.slice(token.start, token.end) : '';
  const mends = ({edits: [edit]}: Fix) =>
    !findFailure(
      text.slice(0, edit!.from) + edit!.insert + text.slice(edit!.to),
      kind,
    );
  const previous = spanOf(last);
  const previousLine = report.line(previous.from);

  for (const token of [firstOnLine, last]) {
    const word = textOf(token).toLowerCase();
    const {from, to} = spanOf(token);
    const fix = replacing(`Change to ${word}`, from, to, word);
    if (word !== textOf(token) && KEYWORD.test(word) && mends(fix)) {
      const message = `JavaScript minds capital letters: ${textOf(token)} on ${report.line(from)} must be written ${word}.`;
      return {from, to, message, fix};
    }
  }
  if (textOf(last) === 'await') {
    const message = explainReason("Cannot use keyword 'await'", previousLine);
    return {...previous, message};
  }
  if (last?.type === tokTypes.string && last.end === at && /^\w/.test(found)) {
    const message = `The ${text[at - 1]} before ${brief(found)} on ${report.line(at)} ends the text. If it is part of the text, put \\ before it; if not, add + or a comma after it.`;
    return {from: at - 1, to: here.to, message};
  }

  const isCloser = CLOSER.test(found);
  if (innermost && innermost.closer !== found) {
    const bracket = innermost.culprit ?? innermost;
    const {closer, to} = bracket;
    const fix = [
      closing(text, bracket, closer, previous.to),
      ...(closer === '}' ? [] : [adding(closer, previous.to)]),
    ].find(mends);
    if (fix || isCloser || !found) {
      const message = `The ${text[to - 1]} on ${report.line(to - 1)} is never closed. It needs a ${closer}${found ? ` before the ${brief(found)} on ${report.line(at)}` : ''}.`;
      return {from: to - 1, to, message, fix};
    }
  }
  if (isCloser && !innermost) {
    const message = `The ${found} on ${report.line(at)} has nothing to close. Remove it, or add its opening bracket.`;
    return {...here, message};
  }
  return found
    ? {
        ...here,
        message: `JavaScript didn't expect ${brief(found)} on ${report.line(at)}. Look just before it for a missing or extra value, comma, bracket or operator.`,
      }
    : {
        ...previous,
        message: `The code stops after ${brief(textOf(last))} on ${previousLine}. Finish the statement, or remove it.`,
      };
}
