import * as css from '@codemirror/lang-css';
import * as html from '@codemirror/lang-html';
import * as javascript from '@codemirror/lang-javascript';
import {json} from '@codemirror/lang-json';
import type {LanguageSupport, LRLanguage} from '@codemirror/language';
import * as lr from '@lezer/lr';
import type {WEB_PACKAGES} from './partList';

/** A key makes the parser read its whole buffer again. Smaller still costs too much memory. */
const finelyParsed = ({language, support}: LanguageSupport) => [
  (language as LRLanguage).configure({bufferLength: 512}),
  support,
];

const markup = finelyParsed(
  html.html({autoCloseTags: false, selfClosingTags: true}),
);

export const languages = {
  html: markup,
  svg: markup,
  css: finelyParsed(css.css()),
  js: finelyParsed(javascript.javascript()),
  json: finelyParsed(json()),
};

export const packages = {
  '@codemirror/lang-css': css,
  '@codemirror/lang-html': html,
  '@codemirror/lang-javascript': javascript,
  '@lezer/lr': lr,
} satisfies Record<(typeof WEB_PACKAGES)[number], unknown>;
