import {matchAt} from '../../text/patterns';
import {
  blameLookAlike,
  endsInCurlyQuote,
  reportCurlyQuotes,
} from '../lookAlikes';
import type {Report} from '../report';
import {findFailure, type JsKind} from './parse';
import {explainReason} from './reasons';
import {explainUnexpected} from './unexpected';

const MODULE_SYNTAX = /^(import|export)\b/m;
const SPACES = / */y;
const CULPRIT = /["'].*|[\w$]+|\/\*|[^]/uy;

/** A file may be loaded either way, so it fails only if both do. */
function findFailureInFile(code: string) {
  const likelyModule = MODULE_SYNTAX.test(code);
  const first = findFailure(code, likelyModule ? 'module' : 'classic');
  const second =
    first && findFailure(code, likelyModule ? 'classic' : 'module');
  return first && second && (second.at > first.at ? second : first);
}

export function inspectJs(report: Report, kind?: JsKind) {
  const {text} = report;
  const failure = kind ? findFailure(text, kind) : findFailureInFile(text);
  if (!failure) {
    return;
  }
  const {at, reason} = failure;
  if (reason.startsWith('Unexpected character') && blameLookAlike(report, at)) {
    return;
  }
  if (reason === 'Unexpected token') {
    report.add(explainUnexpected(report, failure));
  } else if (
    reason.startsWith('Unterminated string') &&
    endsInCurlyQuote(text, at)
  ) {
    reportCurlyQuotes(report, at);
  } else {
    const from = at + matchAt(SPACES, text, at).length;
    report.add({
      from,
      to: from + matchAt(CULPRIT, text, from).length,
      message: explainReason(reason, report.line(at)),
    });
  }
}
