import {wordsOf} from '../../../../src/domain/languages/htmlElements';
import type {FileType} from '../../../../src/domain/project/fileTypes';
import {wordLists} from './wordLists';

export const GLOBAL_ATTRIBUTES = wordsOf(
  'class id style title hidden aria-label role tabindex lang',
);

/** The ones most used, and the newer ones that CodeMirror's list lacks. */
export const ATTRIBUTES = wordLists({
  a: 'href target rel download',
  audio: 'src controls loop muted',
  button: 'type disabled name value popovertarget',
  canvas: 'width height',
  'details dialog': 'open',
  form: 'action method novalidate',
  html: 'lang',
  iframe: 'src title width height loading',
  img: 'src alt width height loading srcset sizes',
  input: `type name id placeholder value required min max minlength maxlength
    checked inputmode autocomplete pattern`,
  label: 'for',
  link: 'rel href',
  meta: 'name content charset',
  'meter progress': 'value max',
  option: 'value selected',
  script: 'src type defer',
  select: 'name id required multiple',
  source: 'src srcset type media',
  'td th': 'colspan rowspan',
  textarea: 'name id rows placeholder required minlength maxlength',
  time: 'datetime',
  video: 'src controls poster loop muted playsinline',
});

export const OBSOLETE_ATTRIBUTES = new Set(
  wordsOf('contextmenu dropzone manifest mediagroup scoped seamless'),
);

/** Attributes that are written without a value. */
export const SWITCHES = new Set(
  wordsOf(`
    async autofocus autoplay checked controls default defer disabled download
    formnovalidate hidden inert ismap itemscope loop multiple muted novalidate
    open playsinline readonly required reversed selected
  `),
);

/** By `tag.attribute`, or by attribute alone. */
export const VALUES = wordLists({
  'input.type': `text email number password checkbox radio date range search
    tel url time color file submit hidden datetime-local month week reset`,
  'button.type': 'button submit reset',
  'script.type': 'module importmap application/json',
  'link.rel': 'stylesheet icon preload manifest',
  'a.rel': 'noopener noreferrer nofollow next prev',
  'meta.name': 'viewport description theme-color',
  charset: 'utf-8',
  inputmode: 'numeric decimal email tel url search',
  loading: 'lazy eager',
  method: 'get post dialog',
  target: '_blank _self',
});

export const NAMES_AN_ID = new Set(
  wordsOf(`
    id for form list headers popovertarget
    aria-labelledby aria-describedby aria-controls
  `),
);

export const PICTURES: FileType[] = ['image', 'svg'];

/** What each address attribute may lead to. */
export const LINKED_TYPES = new Map<string, FileType[]>([
  ['a.href', ['html']],
  ['area.href', ['html']],
  ['iframe.src', ['html']],
  ['form.action', ['html', 'php']],
  ['link.href', ['css', 'font', ...PICTURES]],
  ['script.src', ['js']],
  ['img.src', PICTURES],
  ['img.srcset', PICTURES],
  ['source.srcset', PICTURES],
  ['video.poster', PICTURES],
  ['source.src', ['audio', 'video']],
  ['audio.src', ['audio']],
  ['video.src', ['video']],
  ['track.src', ['text']],
]);
