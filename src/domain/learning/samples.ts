import {ENTRY_PAGE, type NamedContent} from '../project/files';
import type {LessonStep} from './course';

/** Code to practise on. CSS and JavaScript act on the fixed markup in `html`. */
export type Sample = Pick<LessonStep, 'lang' | 'code' | 'html'>;

export const SAMPLE_FILES = {
  html: ENTRY_PAGE,
  css: 'style.css',
  js: 'script.js',
} as const;

/** It has no page to show, only a console. */
export const isOnlyScript = ({lang, code, html}: Sample) =>
  lang === 'js'
    ? html === undefined
    : /^<script>((?!<\/script>)[^])*<\/script>$/.test(code.trim());

const STYLE_LINK = `<link rel="stylesheet" href="${SAMPLE_FILES.css}">`;
const SCRIPT_LINK = `<script src="${SAMPLE_FILES.js}"></script>`;

const joinLines = (...lines: string[]) => lines.filter(Boolean).join('\n');

function filesOf(
  {lang, code, html = ''}: Sample,
  makePage: (head: string, body: string) => string,
): NamedContent[] {
  if (lang === 'html') {
    return [{name: ENTRY_PAGE, content: makePage('', code)}];
  }
  const page =
    lang === 'css'
      ? makePage(STYLE_LINK, html.replace(`${STYLE_LINK}\n`, ''))
      : makePage('', joinLines(html, SCRIPT_LINK));
  return [
    {name: ENTRY_PAGE, content: page},
    {name: SAMPLE_FILES[lang], content: code},
  ];
}

/** For the preview. Nothing goes above the learner's code, so errors name its lines. */
export const sampleFiles = (sample: Sample) =>
  filesOf({...sample, html: sample.html ?? '<body>'}, joinLines);

/** For a new project, where a fragment gets the skeleton of a whole page. */
export const projectFiles = (sample: Sample, title: string) =>
  filesOf(sample, (head, body) =>
    /<(!doctype|html|body)[\s>]/i.test(body)
      ? body
      : joinLines(
          '<!DOCTYPE html>',
          '<html lang="en">',
          '<head>',
          '  <meta charset="utf-8">',
          '  <meta name="viewport"',
          '    content="width=device-width">',
          `  <title>${title.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</title>`,
          head && `  ${head}`,
          '</head>',
          '<body>',
          body,
          '</body>',
          '</html>\n',
        ),
  );
