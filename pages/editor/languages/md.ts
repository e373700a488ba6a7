import {cssLanguage} from '@codemirror/lang-css';
import {html, htmlLanguage} from '@codemirror/lang-html';
import {javascriptLanguage} from '@codemirror/lang-javascript';
import {markdown, markdownLanguage} from '@codemirror/lang-markdown';
import {Prec} from '@codemirror/state';
import {keymap} from '@codemirror/view';
import {leaveList} from './leaveList';

const FENCED = new Map([
  ['html', htmlLanguage],
  ['css', cssLanguage],
  ['js', javascriptLanguage],
  ['javascript', javascriptLanguage],
  ['json', javascriptLanguage],
]);

const md = [
  Prec.high(keymap.of([{key: 'Enter', run: leaveList}])),
  markdown({
    base: markdownLanguage,
    codeLanguages: name => FENCED.get(name.toLowerCase()) ?? null,
    htmlTagLanguage: html({matchClosingTags: false, autoCloseTags: false}),
  }),
];

export const languages = {md};
