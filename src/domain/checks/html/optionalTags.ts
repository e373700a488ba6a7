import {wordsOf} from '../../languages/htmlElements';

const ROW_GROUPS = 'thead tbody tfoot';

/** Elements that need no closing tag, and the opening tags that end them. */
export const ENDED_BY = new Map(
  Object.entries({
    html: '',
    head: 'body',
    body: '',
    p: `address article aside blockquote center dd details dialog div dl dt
      fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 header hgroup hr
      li main menu nav ol pre search section summary table ul`,
    li: '',
    dt: 'dd',
    dd: 'dt',
    rb: 'rt rp',
    rt: 'rb rp',
    rp: 'rb rt',
    option: 'optgroup hr',
    optgroup: 'hr',
    caption: `colgroup col tr ${ROW_GROUPS}`,
    colgroup: `tr ${ROW_GROUPS}`,
    thead: ROW_GROUPS,
    tbody: ROW_GROUPS,
    tfoot: ROW_GROUPS,
    tr: ROW_GROUPS,
    td: `th tr ${ROW_GROUPS}`,
    th: `td tr ${ROW_GROUPS}`,
  }).map(([name, others]) => [name, new Set(wordsOf(`${name} ${others}`))]),
);

/** What a browser opens by itself around these children of a table. */
export const IMPLIED_IN_TABLE = new Map([
  ['tr', 'tbody'],
  ['col', 'colgroup'],
]);

/** Every page has these, so they may be closed without having been opened. */
export const IMPLIED_IN_PAGE = ['html', 'head', 'body'];

/** These start a list of their own, whose items end none outside it. */
export const ITEM_HOLDERS = new Set(
  wordsOf('ul ol menu dl table select datalist ruby template'),
);

/** SVG and MathML elements whose children are HTML again. */
export const HTML_HOLDERS = new Set(
  wordsOf('foreignobject desc title mi mo mn ms mtext'),
);
