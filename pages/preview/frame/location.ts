import type {PageAddress} from '../../../src/protocol/preview';
import type {Departure} from '../../../src/protocol/previewReports';
import {siteUrl, withoutOrigin} from '../shared/siteAddress';
import {page, tellHost} from './host';
import {listenFirst, startTimer} from './natives';
import {patchMethod, patchProperty} from './patch';
import {flushStorage} from './storage';

interface Visit {
  url: URL;
  state: unknown;
}

/** Going here does nothing, for an assignment that has to assign something. */
// eslint-disable-next-line no-script-url
const NOWHERE = 'javascript:void 0';

const replaceState = history.replaceState.bind(history);
const frameUrl = ({hash}: URL) => `about:srcdoc${hash || '#'}`;

// The page's history is kept here, as the real one is shared with the app.
let visits: Visit[] = [];
let at = 0;
let touched = false;
let leaving: Departure | undefined;

const pageUrl = () => visits[at]!.url;

function record(visit: Visit, replace: boolean) {
  if (!replace) {
    visits = visits.slice(Math.max(0, at - 48), at + 1);
    at = visits.length;
  }
  visits[at] = visit;
}

/** As in a browser, of several attempts at once only the last counts. */
export function refuseToLeave(by: Departure['by'], address: string) {
  if (!leaving) {
    startTimer(() => {
      flushStorage();
      tellHost({type: 'departure', departure: leaving!});
      leaving = undefined;
    });
  }
  leaving = {by, address: withoutOrigin(address)};
}

/** Follows an #anchor, and reports any other address instead of going there. */
export function goTo(address: string, by: Departure['by'], replace = false) {
  const url = absolute(address);
  const [place, hash] = url.split('#');
  if (hash === undefined || place !== pageUrl().href.split('#')[0]) {
    refuseToLeave(by, url);
  } else {
    record({url: new URL(url), state: null}, replace || url === pageUrl().href);
    location.replace(frameUrl(pageUrl()));
  }
}

/** The address in full, or as it is if it makes no sense. */
export function absolute(address: string): string {
  try {
    return new URL(address, pageUrl()).href;
  } catch {
    return address;
  }
}

/** Only after a touch, or a page that always reloads would never stop. */
function reload() {
  if (touched && page.mode === 'attended') {
    touched = false;
    startTimer(() => {
      flushStorage();
      tellHost({type: 'reload'});
    });
  } else {
    refuseToLeave('script', pageUrl().href);
  }
}

const methods = {
  assign: (address: unknown) => goTo(String(address), 'script'),
  replace: (address: unknown) => goTo(String(address), 'script', true),
  reload,
  toString: () => pageUrl().href,
};

const standIn = new Proxy(methods, {
  get: (_methods, key) =>
    Reflect.get(Object.hasOwn(methods, key) ? methods : pageUrl(), key),
  set(_methods, key, value) {
    const url = new URL(pageUrl());
    if (key === 'href') {
      methods.assign(value);
    } else if (key === 'hash') {
      methods.assign(String(value).replace(/^#?/, '#'));
    } else if (Reflect.set(url, key, value)) {
      methods.assign(url);
    }
    return true;
  },
});

const isLocation = (value: unknown) =>
  value === location || value === parent.location || value === top?.location;

export const locationFor = (value: unknown) =>
  isLocation(value) ? standIn : value;

export function assignLocation(current: unknown, address: unknown) {
  if (!isLocation(current)) {
    return address;
  }
  methods.assign(address);
  return NOWHERE;
}

function travel(steps: number) {
  const oldURL = pageUrl();
  const visit = visits[at + steps];
  if (visit) {
    const {url, state} = visit;
    at += steps;
    replaceState(state, '', frameUrl(url));
    dispatchEvent(new PopStateEvent('popstate', {state}));
    if (url.hash !== oldURL.hash) {
      const urls = {oldURL: oldURL.href, newURL: url.href};
      dispatchEvent(new HashChangeEvent('hashchange', urls));
    }
  }
}

export function standInForLocation({path, query, hash}: PageAddress) {
  visits = [{url: new URL(siteUrl(path) + query + hash), state: null}];

  for (const name of ['pushState', 'replaceState'] as const) {
    patchMethod(History.prototype, name, (_native, [state, , address]) => {
      const url = new URL(String(address ?? pageUrl()), pageUrl());
      replaceState(state, '', frameUrl(url));
      record({url, state: history.state}, name === 'replaceState');
    });
  }
  const go = (steps: number) => {
    startTimer(() => (steps ? travel(steps) : reload()));
  };
  patchMethod(History.prototype, 'back', () => go(-1));
  patchMethod(History.prototype, 'forward', () => go(1));
  patchMethod(History.prototype, 'go', (_native, [steps]) => go(Number(steps)));
  patchProperty(History.prototype, 'length', {get: () => visits.length});
  patchProperty(Document.prototype, 'URL', {get: methods.toString});
  patchProperty(Node.prototype, 'baseURI', {get: methods.toString});

  for (const type of ['pointerdown', 'keydown'] as const) {
    listenFirst(type, ({isTrusted}) => (touched ||= isTrusted));
  }
}
