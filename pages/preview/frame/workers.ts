import {percentEncode} from '../../../src/domain/references/addresses';
import {resolveInSite, siteUrl} from '../shared/siteAddress';
import {fileUrl, preloaded} from './files';
import {page} from './host';
import {patchConstructor} from './patch';

/** Runs first in a worker, from its source text, so it can use nothing else here. */
function serveWorker(base: string, files: Record<string, string>) {
  const find = (address: unknown) => {
    const {href, origin, pathname} = new URL(String(address), base);
    return files[origin + pathname] ?? href;
  };
  const {fetch: load} = globalThis;
  const run = Reflect.get(globalThis, 'importScripts');
  Object.assign(globalThis, {
    importScripts: (...addresses: unknown[]) => run(...addresses.map(find)),
    fetch: (input: unknown, options?: RequestInit) =>
      load(input instanceof Request ? input : find(input), options),
  });
}

const scriptUrl = (code: string) =>
  `data:text/javascript;charset=utf-8,${percentEncode(code)}`;

function preludeFor(path: string) {
  const files = Object.fromEntries(
    Array.from(preloaded, ([name, url]) => [new URL(siteUrl(name)).href, url]),
  );
  return `(${serveWorker})(...${JSON.stringify([siteUrl(path), files])});`;
}

/** Lets a script of the project run as a worker, and use the other text files. */
export function serveWorkers() {
  patchConstructor('Worker', (create, [address, options]) => {
    const target = resolveInSite(page.path, String(address));
    const url = target.kind === 'file' && fileUrl(target.path, 'asset');
    if (target.kind !== 'file' || typeof url !== 'string') {
      return create(address, options);
    }
    const prelude = preludeFor(target.path);
    const code =
      (options as WorkerOptions | undefined)?.type === 'module'
        ? `import "${scriptUrl(prelude)}";import "${url}";`
        : `${prelude}importScripts("${url}");`;
    return create(scriptUrl(code), options);
  });
}
