import type {SheetSwap} from '../shared/messages';
import {changedRules, splitRules} from './cssRules';
import {insertRule, readAttribute, writeAttribute} from './natives';

const EMBEDDED_SHEET = /^data:text\/css;[^,]*,(?=[^#]*$)/;
/** Beyond this, a new sheet is as quick. */
const MOST_ADDED_RULES = 20;

/** For a link whose rules were edited: what its `href` would be, by what it is. */
const outgrown = new Map<string | null, string>();

function sheetOf(holder: Element) {
  if (holder.localName !== 'link') {
    return holder.textContent;
  }
  const href = readAttribute(holder, 'href');
  return outgrown.get(href) ?? href;
}

function loadSheet(link: Element, url: string) {
  if (readAttribute(link, 'href') === url) {
    link.removeAttribute('href');
  }
  writeAttribute(link, 'href', url);
}

/** Makes each link's address say what its rules do, at the cost of reading it anew. */
export function catchUpLinks() {
  for (const link of document.querySelectorAll('link')) {
    const url = outgrown.get(readAttribute(link, 'href'));
    if (url !== undefined) {
      loadSheet(link, url);
    }
  }
  outgrown.clear();
}

/** A link that a script moves, copies or enables goes back to its address. */
export function watchLinks() {
  const onLoad = ({target}: Event) => {
    if (
      target instanceof HTMLLinkElement &&
      outgrown.has(readAttribute(target, 'href'))
    ) {
      catchUpLinks();
    }
  };
  document.addEventListener('load', onLoad, true);
}

/** The engine drops the rules that it cannot read, so only it can count them. */
function countRules(css: string) {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(css);
  return sheet.cssRules.length;
}

let lastSplit: {url: string; rules?: string[]} | undefined;

/** Each edit starts from where the last one ended. */
function rulesAt(url: string) {
  if (lastSplit?.url !== url) {
    const css = decodeURIComponent(url.slice(url.indexOf(',') + 1));
    lastSplit = {url, rules: splitRules(css)};
  }
  return lastSplit.rules;
}

/** With only some rules changed, only the elements that they match are styled again. */
function planRuleEdit([before, after]: SheetSwap) {
  const [start] = EMBEDDED_SHEET.exec(before) ?? [];
  const old =
    start && start === EMBEDDED_SHEET.exec(after)?.[0] && rulesAt(before);
  const fresh = old && rulesAt(after);
  const change = old && fresh && changedRules(old, fresh);
  if (!change || change.added.length > MOST_ADDED_RULES) {
    return undefined;
  }
  const {above, below} = change;
  const removed = countRules(change.removed.join(''));
  const added = change.added.filter(rule => countRules(rule) > 0);
  // A sheet made for counting leaves imports out.
  const fromTop = above.length < below.length && !/@import/i.test(above);
  const kept = countRules(fromTop ? above : below);

  return (sheet: CSSStyleSheet): boolean => {
    try {
      const at = fromTop ? kept : sheet.cssRules.length - kept - removed;
      for (let count = 0; count < removed; count++) {
        sheet.deleteRule(at);
      }
      added.forEach((rule, index) => insertRule.call(sheet, rule, at + index));
      return true;
    } catch {
      // The engine hides this sheet's rules, or what was cut as one rule is not.
      return false;
    }
  };
}

/** The change gives false if a script has moved or changed one of the sheets. */
export function planRestyle(swaps: SheetSwap[]) {
  const ruleEdits = swaps.map(planRuleEdit);
  return () => {
    const holders = [...document.querySelectorAll('link, style')];
    const found = swaps.map(([before]) =>
      holders.filter(each => sheetOf(each) === before),
    );
    if (found.some(matches => matches.length !== 1)) {
      return false;
    }
    found.flat().forEach((holder, index) => {
      const [, after] = swaps[index]!;
      const href = readAttribute(holder, 'href');
      const {sheet} = holder as Partial<LinkStyle>;
      if (holder.localName !== 'link') {
        holder.textContent = after;
      } else if (sheet && ruleEdits[index]?.(sheet)) {
        outgrown.set(href, after);
      } else {
        outgrown.delete(href);
        loadSheet(holder, after);
      }
    });
    return true;
  };
}
