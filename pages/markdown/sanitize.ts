import DOMPurify from 'dompurify';
import {resolveAddress} from '../../src/domain/references/addresses';

// DOMPurify puts this before every id, so that none can shadow a global.
export const ID_PREFIX = 'user-content-';
const CSS_THAT_MAY_LOAD = /url|image|src|\\/i;

const RULES = {
  USE_PROFILES: {html: true},
  SANITIZE_NAMED_PROPS: true,
  RETURN_DOM_FRAGMENT: true as const,
  FORBID_TAGS: ['style', 'form', 'template', 'dialog', 'map', 'area'],
  FORBID_ATTR: ['srcset', 'background', 'download'],
};

// Or it would read them again for each section.
DOMPurify.setConfig(RULES);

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

function prefixAnchors(content: DocumentFragment) {
  for (const link of content.querySelectorAll('a[href^="#"]')) {
    const target = link.getAttribute('href')?.slice(1);
    if (target && !target.startsWith(ID_PREFIX)) {
      link.setAttribute('href', `#${ID_PREFIX}${target}`);
    }
  }
}

/** Nothing in the result has loaded yet. */
export function sanitize(html: string): DocumentFragment {
  const content = DOMPurify.sanitize(html, RULES);
  if (!content) {
    throw new Error('The HTML in it cannot be read.');
  }
  content.querySelectorAll('[src], [poster], [style]').forEach(limitLoads);
  prefixAnchors(content);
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
