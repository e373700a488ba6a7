import DOMPurify from 'dompurify';
import {marked} from 'marked';
import {resolveAddress} from '../../src/domain/references/addresses';

// DOMPurify puts this before every id, so that none can shadow a global.
const ID_PREFIX = 'user-content-';
const CSS_THAT_MAY_LOAD = /url|image|src|\\/i;

const RULES = {
  USE_PROFILES: {html: true},
  SANITIZE_NAMED_PROPS: true,
  RETURN_DOM_FRAGMENT: true as const,
  FORBID_TAGS: ['style', 'form', 'template', 'dialog', 'map', 'area'],
  FORBID_ATTR: ['srcset', 'background', 'download'],
};

function limitLoads(element: Element) {
  for (const name of ['src', 'poster']) {
    const target = resolveAddress('', element.getAttribute(name) ?? '');
    if (target.kind === 'https') {
      element.setAttribute(name, target.url);
    } else if (target.kind === 'blocked') {
      element.removeAttribute(name);
    }
  }
  if (CSS_THAT_MAY_LOAD.test(element.getAttribute('style') ?? '')) {
    element.removeAttribute('style');
  }
}

/** Lets `[Setup](#setup)` lead to `## Setup`. */
function linkHeadings(content: DocumentFragment) {
  const uses = new Map<string, number>();
  for (const heading of content.querySelectorAll('h1, h2, h3, h4, h5, h6')) {
    const slug = heading.textContent
      .trim()
      .toLowerCase()
      .replace(/[^\p{L}\p{M}\p{N}\s_-]/gu, '')
      .replace(/\s/g, '-');
    const earlier = uses.get(slug) ?? 0;
    uses.set(slug, earlier + 1);
    heading.id ||= ID_PREFIX + (earlier ? `${slug}-${earlier}` : slug);
  }
  for (const link of content.querySelectorAll('a[href^="#"]')) {
    const target = link.getAttribute('href')?.slice(1);
    if (target && !target.startsWith(ID_PREFIX)) {
      link.setAttribute('href', `#${ID_PREFIX}${target}`);
    }
  }
}

/** The one way from Markdown to safe HTML, for the preview and the export. Nothing in it has loaded yet. */
export function renderMarkdown(text: string): DocumentFragment {
  const content = DOMPurify.sanitize(marked.parse(text, {async: false}), RULES);
  if (!content) {
    throw new Error('The HTML in it cannot be read.');
  }
  content.querySelectorAll('[src], [poster], [style]').forEach(limitLoads);
  linkHeadings(content);
  for (const input of content.querySelectorAll('input')) {
    input.disabled = true;
    if (input.type === 'checkbox') {
      input.setAttribute('aria-label', input.checked ? 'Done' : 'To do');
      input.closest('li')?.classList.add('task');
    }
  }
  // They scroll sideways, which a keyboard can do only once they have focus.
  for (const wide of content.querySelectorAll('pre, table')) {
    wide.setAttribute('tabindex', '0');
  }
  return content;
}
