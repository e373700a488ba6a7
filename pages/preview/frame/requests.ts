import {
  isImportAddress,
  moduleName,
} from '../../../src/domain/references/addresses';
import {resolveInSite} from '../shared/siteAddress';
import {throwIfHalted} from './clock';
import {fileUrl, type FileUrl} from './files';
import {countQueued} from './floods';
import {page} from './host';
import {absolute} from './location';
import {patchConstructor, patchMethod, patchProperty} from './patch';

const REQUEST_WEIGHT = 40;
const NOT_FOUND = {status: 404, statusText: 'Not Found'};

function projectPath(url: string): string | undefined {
  const target = resolveInSite(page.path, url);
  return target.kind === 'file' ? target.path : undefined;
}

/** A large picture's `blob:` URL refuses every method but GET. */
async function fetchFile(load: typeof fetch, url: string, asked?: RequestInit) {
  const response = await load(url, {...asked, method: 'GET', body: null});
  return /^head$/i.test(asked?.method ?? '')
    ? new Response(null, response)
    : response;
}

function serveFetch() {
  patchConstructor('Request', (create, [input, ...rest]) =>
    create(typeof input === 'string' ? absolute(input) : input, ...rest),
  );
  patchMethod(window, 'fetch', (load, [input, options]) => {
    countQueued(REQUEST_WEIGHT);
    const url = input instanceof Request ? input.url : absolute(String(input));
    const path = projectPath(url);
    if (path === undefined) {
      return load(input instanceof Request ? input : url, options);
    }
    const respond = async () => {
      const file = await fileUrl(path, 'asset');
      throwIfHalted();
      const response = file
        ? await fetchFile(load as typeof fetch, file, options as RequestInit)
        : new Response(NOT_FOUND.statusText, NOT_FOUND);
      return Object.defineProperty(response, 'url', {value: url});
    };
    return respond();
  });
}

interface Opened {
  path: string;
  reopen(file: string): void;
  missing?: boolean;
}

function serveXhr() {
  const {prototype} = XMLHttpRequest;
  const requests = new WeakMap<XMLHttpRequest, Opened>();

  patchMethod(
    prototype,
    'open',
    (open, [method, address, ...rest], request) => {
      const url = absolute(String(address));
      const path = projectPath(url);
      requests.delete(request);
      if (path !== undefined) {
        requests.set(request, {
          path,
          reopen: file => open('GET', file, ...rest),
        });
      }
      open(method, url, ...rest);
    },
  );
  patchMethod(prototype, 'send', (send, args, request) => {
    countQueued(REQUEST_WEIGHT);
    const opened = requests.get(request);
    if (!opened) {
      send(...args);
      return;
    }
    const load = (file: FileUrl) => {
      if (requests.get(request) === opened) {
        opened.missing = !file;
        opened.reopen(file ?? `data:,${NOT_FOUND.statusText}`);
        send();
      }
    };
    const file = fileUrl(opened.path, 'asset');
    if (file instanceof Promise) {
      file.then(load);
    } else {
      load(file);
    }
  });
  patchMethod(prototype, 'abort', (abort, _args, request) => {
    requests.delete(request);
    abort();
  });
  for (const name of ['status', 'statusText'] as const) {
    patchProperty(prototype, name, {
      get: (read, request) =>
        requests.get(request)?.missing ? NOT_FOUND[name] : read(),
    });
  }
}

/** Answers `fetch` and XMLHttpRequest for project files as a web server would. */
export function serveRequests() {
  serveFetch();
  serveXhr();
}

/** For an `import()` whose address is only known as the script runs. */
export function moduleSpecifier(fromPath: string, specifier: unknown) {
  const address = String(specifier);
  const target = resolveInSite(fromPath || page.path, address);
  return isImportAddress(address) && target.kind === 'file'
    ? moduleName(target.path)
    : address;
}
