import type {Memo} from '../../../src/domain/preview/Memo';
import {LIMITS} from '../../../src/domain/limits';
import {ENTRY_PAGE} from '../../../src/domain/project/files';
import type {PageStorage} from '../../../src/protocol/previewReports';
import {describeStop} from '../../../src/protocol/previewStops';
import {assemble} from '../assembly/assemble';
import {PageFrame} from './PageFrame';
import {keepFrameReady, takeReadyFrame} from './readyFrame';
import {RunningPage} from './RunningPage';
import type {SiteFiles} from './SiteFiles';

export interface HiddenPageOptions {
  width: number;
  /** Runs in the frame before any of the page. */
  script: string;
  storage?: PageStorage;
  rewrite?(html: string): string;
}

export interface HiddenPage {
  window: Window;
  /** Waits until all that the page has done so far is known here. */
  flush(): Promise<void>;
  /** The lines given to `console.log`. */
  logs(): string[];
  /** The first uncaught error, or why a guard stopped the page. */
  failure(): {message: string; line?: number} | null;
  storage(): PageStorage | undefined;
  close(): void;
}

export type OpenHiddenPage = (
  options: HiddenPageOptions,
) => Promise<HiddenPage>;

const HEIGHT = 640;

function hide(frame: PageFrame, width: number) {
  frame.element.className = 'unseen';
  frame.element.style.cssText = `width:${width}px;height:${HEIGHT}px`;
  return frame;
}

/** A ready frame in another process learns of a new size too late, and is no use. */
async function takeHiddenFrame(width: number) {
  const ready = takeReadyFrame();
  if (ready) {
    await hide(ready, width).started;
    if (await ready.ask({type: 'hasSize', width, height: HEIGHT})) {
      return ready;
    }
    ready.close();
  }
  return hide(new PageFrame(document.body), width);
}

/** Loads the site unseen, with its own storage and console. */
export async function openHiddenPage(
  {files, memo}: {files: SiteFiles; memo: Memo},
  {width, script, storage, rewrite}: HiddenPageOptions,
): Promise<HiddenPage> {
  const assembly = await assemble(ENTRY_PAGE, files, memo, rewrite);
  const frame = await takeHiddenFrame(width);

  let logs: string[] = [];
  let failure: ReturnType<HiddenPage['failure']> = null;
  const page = new RunningPage(frame, files, assembly, news => {
    if (news.type === 'storage') {
      storage = news.storage;
    } else if (news.type === 'stopped') {
      const {reason, place} = news.stop;
      failure ??= {message: describeStop({reason}), line: place?.line};
    } else if (news.type === 'console') {
      for (const {level, text, count, place, uncaught} of news.entries) {
        if (uncaught) {
          failure ??= {message: text, line: place?.line};
        } else if (level === 'log') {
          logs.push(
            ...Array(Math.min(count, LIMITS.consoleEntries)).fill(text),
          );
        }
      }
      logs = logs.slice(-LIMITS.consoleEntries);
    }
  });
  await page.start({
    address: {path: ENTRY_PAGE, query: '', hash: ''},
    mode: 'hidden',
    storage,
    helpers: [script],
  });
  return {
    window: frame.window!,
    async flush() {
      await frame.ask({type: 'flush'});
    },
    logs: () => logs,
    failure: () => failure,
    storage: () => storage,
    close() {
      page.close('soon');
      keepFrameReady();
    },
  };
}
