import {scriptKind} from '../../languages/scriptKind';
import {inspectCss} from '../css';
import {inspectJs} from '../js';
import {inspectJson} from '../json';
import type {Report} from '../report';
import type {Span, Tag} from './TagReader';
import {inspectTags} from './tags';

const CSS_TYPE = /^(text\/css)?$/i;
const HANDLER =
  /^on((dbl)?click|change|input|submit|reset|load|error|focus|blur|scroll|toggle|(key|mouse|pointer|touch|drag)[a-z]+)$/;
// Character references and template holes are not the code that will run.
const NOT_LITERAL = /&#?\w+;|{{|{%|<[%?]|\${/;

function inspectAttributes(report: Report, {values}: Tag) {
  values.forEach(({from, to}, name) => {
    if (name !== 'style' && !HANDLER.test(name)) {
      return;
    }
    const code = report.within(from, to);
    if (NOT_LITERAL.test(code.text)) {
      return;
    }
    if (name === 'style') {
      inspectCss(code, 'declarations');
    } else {
      inspectJs(code, 'handler');
    }
  });
}

function inspectContent(report: Report, tag: Tag, {from, to}: Span) {
  const value = tag.values.get('type');
  const type = value ? report.text.slice(value.from, value.to) : '';
  if (tag.name === 'style' && CSS_TYPE.test(type)) {
    inspectCss(report.within(from, to));
  } else if (tag.name === 'script' && !tag.values.has('src')) {
    const kind = scriptKind(type);
    if (kind === 'json') {
      inspectJson(report.within(from, to));
    } else if (kind !== 'other') {
      inspectJs(report.within(from, to), kind);
    }
  }
}

/** The tags, and the CSS, JavaScript and JSON that they hold. */
export function inspectHtml(report: Report) {
  Array.from(
    inspectTags(report, (tag, content) => {
      inspectAttributes(report, tag);
      if (content) {
        inspectContent(report, tag, content);
      }
    }),
  );
}
