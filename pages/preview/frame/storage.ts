import {MB} from '../../../src/domain/limits';
import type {PageStorage} from '../../../src/protocol/previewReports';
import {tellHost} from './host';
import {startTimer} from './natives';
import {patchProperty} from './patch';

type Items = Map<string, string>;

const QUOTA = 5 * MB;
const COOKIE_LENGTH = 4096;
const MOST_COOKIES = 180;

function storageOver(items: Items, onChange: () => void): Storage {
  const sizeOf = (key: string) =>
    items.has(key) ? key.length + (items.get(key)?.length ?? 0) : 0;
  let used = [...items.keys()].reduce((sum, key) => sum + sizeOf(key), 0);

  const methods = {
    get length() {
      return items.size;
    },
    key: (index: number) => [...items.keys()][index] ?? null,
    getItem: (key: unknown) => items.get(String(key)) ?? null,
    setItem(name: unknown, value: unknown) {
      const [key, text] = [String(name), String(value)];
      const needed = used - sizeOf(key) + key.length + text.length;
      if (needed > QUOTA) {
        throw new DOMException('The storage is full.', 'QuotaExceededError');
      }
      used = needed;
      items.set(key, text);
      onChange();
    },
    removeItem(name: unknown) {
      used -= sizeOf(String(name));
      items.delete(String(name));
      onChange();
    },
    clear() {
      used = 0;
      items.clear();
      onChange();
    },
  };
  Object.setPrototypeOf(methods, Storage.prototype);

  return new Proxy(Object.create(methods), {
    get: (target, key) =>
      key in target ? target[key] : items.get(String(key)),
    has: (target, key) => key in target || items.has(String(key)),
    ownKeys: () => [...items.keys()],
    getOwnPropertyDescriptor(_target, key) {
      const value = items.get(String(key));
      const open = {writable: true, enumerable: true, configurable: true};
      return value === undefined ? undefined : {value, ...open};
    },
    set(_target, key, value) {
      methods.setItem(key, value);
      return true;
    },
    deleteProperty(_target, key) {
      methods.removeItem(key);
      return true;
    },
  });
}

function expiryOf(cookie: string): number {
  const maxAge = /;\s*max-age=(-?\d+)/i.exec(cookie)?.[1];
  const expires = Date.parse(/;\s*expires=([^;]*)/i.exec(cookie)?.[1] ?? '');
  if (maxAge) {
    return Date.now() + Number(maxAge) * 1000;
  }
  return Number.isNaN(expires) ? Infinity : expires;
}

/** The jar holds each cookie under its name, as `expiry;name=value`. */
function keepCookiesIn(jar: Items, onChange: () => void) {
  patchProperty(Document.prototype, 'cookie', {
    get: () =>
      [...jar.values()]
        .map(kept => kept.split(';'))
        .filter(([expiry]) => Number(expiry) > Date.now())
        .map(([, pair]) => pair)
        .join('; '),
    set(value) {
      const cookie = String(value);
      const pair = cookie
        .replace(/;.*/s, '')
        .trim()
        .replace(/\s*=\s*/, '=');
      const name = pair.slice(0, pair.indexOf('=') + 1);
      if (
        pair.length <= COOKIE_LENGTH &&
        (jar.has(name) || jar.size < MOST_COOKIES)
      ) {
        jar.set(name, `${expiryOf(cookie)};${pair}`);
        onChange();
      }
    },
  });
}

let unsent: (() => PageStorage) | undefined;

export function flushStorage() {
  if (unsent) {
    tellHost({type: 'storage', storage: unsent()});
    unsent = undefined;
  }
}

/** A sandboxed page has no storage, so it gets stand-ins that the app holds. */
export function standInForStorage(kept?: PageStorage) {
  const local = new Map(kept?.local);
  const session = new Map(kept?.session);
  const cookies = new Map(kept?.cookies);

  const onChange = () => {
    if (!unsent) {
      unsent = () => ({
        local: [...local],
        session: [...session],
        cookies: [...cookies],
      });
      startTimer(flushStorage);
    }
  };

  const stores = {localStorage: local, sessionStorage: session};
  for (const [name, items] of Object.entries(stores)) {
    const standIn = storageOver(items, onChange);
    patchProperty(window, name, {get: () => standIn});
  }
  keepCookiesIn(cookies, onChange);
}
