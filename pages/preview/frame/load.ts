import {PARSER_BREAK, type GuardHooks} from '../shared/injected';
import type {PageLoad} from '../shared/messages';
import {serveAssets} from './assets';
import {
  allowElements,
  checkCall,
  checkLoop,
  currentRun,
  onStop,
  stopPage,
} from './clock';
import {captureConsole} from './console';
import {manageDialogs} from './dialogs';
import {disguiseChanges, forgetScriptUrl} from './disguise';
import {captureErrors, failLate, rethrow} from './errors';
import {keepPreloaded} from './files';
import {capFloods} from './floods';
import {guardFocus} from './focus';
import {page, tellHost} from './host';
import {offerInspection} from './inspect';
import {
  assignLocation,
  goTo,
  locationFor,
  standInForLocation,
} from './location';
import {flushLog} from './log';
import {
  evaluateGlobally,
  listenFirst,
  nextFrame,
  startTimer,
  stopTimer,
} from './natives';
import {blockNavigation} from './navigation';
import {withPictures} from './pictures';
import {logFrom, watchHandlers} from './places';
import {moduleSpecifier, serveRequests} from './requests';
import {watchLinks} from './restyle';
import {keepScroll, restoreScroll} from './scroll';
import {watchSound} from './sound';
import {
  collectLines,
  collectLinesLater,
  collectLinesWhileParsing,
  needsLiveParser,
  withoutLines,
} from './sourceLines';
import {flushStorage, standInForStorage} from './storage';

declare const __tw: GuardHooks;

/** A slow network holds back the `load` event, but not the sight of the page. */
const LONGEST_WAIT_MS = 800;
const LONGEST_HIDDEN_WAIT_MS = 5000;
/** A frame that is out of sight is never painted. */
const LONGEST_PAINT_MS = 50;

/** Inlined, each of a check's rare branches would have the user's loop compiled again. */
const neverInlined = <Check extends object>(check: Check) =>
  new Proxy(check, {});

function connectGuards() {
  Object.assign(__tw, {
    begin(site) {
      collectLines();
      forgetScriptUrl(document.currentScript);
      currentRun().halted = false;
      checkCall(site);
    },
    loop: neverInlined(checkLoop),
    call: neverInlined(checkCall),
    code: (site, code) =>
      typeof code === 'string' ? (__tw.guardText?.(code, site) ?? code) : code,
    failLate,
    logFrom,
    rethrow,
    specifier: moduleSpecifier,
    location: locationFor,
    assign: assignLocation,
  } satisfies GuardHooks);
  onStop(() => (__tw.ended = new Promise(() => {})));
}

/** The map stays in force for the window after its element is gone. */
function registerImportMap(json: string) {
  const script = document.createElement('script');
  document.head.append(Object.assign(script, {type: 'importmap', text: json}));
}

/**
 * Chromium would run the page's scripts inside `document.write`, where promises
 * cannot settle between them. A script that takes a moment to load prevents that.
 */
function withParserBreak(html: string): string {
  return html.replace(PARSER_BREAK, () => {
    const url = URL.createObjectURL(new Blob([], {type: 'text/javascript'}));
    return `<script src="${url}" onload="this.remove()" onerror="this.remove()"></script>`;
  });
}

function announceWhenLoaded({address, scroll, mode}: PageLoad) {
  let announced = false;
  const announce = () => {
    if (!announced) {
      announced = true;
      flushLog();
      flushStorage();
      tellHost({type: 'loaded'});
    }
  };
  const settle = () => {
    if (address.hash && !announced) {
      goTo(address.hash, 'link', true);
    }
    if (scroll?.size) {
      restoreScroll();
    }
    nextFrame(announce);
    startTimer(announce, mode === 'hidden' ? 0 : LONGEST_PAINT_MS);
  };
  const patience = startTimer(
    settle,
    mode === 'hidden' ? LONGEST_HIDDEN_WAIT_MS : LONGEST_WAIT_MS,
  );
  listenFirst('load', () => {
    stopTimer(patience);
    // The page's own listeners come first.
    startTimer(settle);
  });
}

/** Replaces the blank document with the user's, of which the prelude is no part. */
export function loadPage(load: PageLoad) {
  Object.assign(page, {path: load.address.path, mode: load.mode});
  if (load.importMap) {
    registerImportMap(withPictures(load.importMap));
  }
  // This removes every listener, so they are all added after it.
  document.open();

  connectGuards();
  allowElements(load.html.split('<').length);
  capFloods();
  keepPreloaded(load.preloaded);
  standInForLocation(load.address);
  standInForStorage(load.storage);
  watchSound();
  serveAssets();
  serveRequests();
  disguiseChanges();
  captureConsole();
  captureErrors();
  watchHandlers(load.handledEvents);
  manageDialogs(load.dialogKey);
  offerInspection();
  guardFocus();
  blockNavigation();
  keepScroll(load.scroll);
  watchLinks();
  announceWhenLoaded(load);
  listenFirst('pagehide', ({isTrusted}) => isTrusted && stopPage('left'));
  // No policy covers these, and they could send packets to any address.
  Reflect.deleteProperty(window, 'RTCPeerConnection');
  Reflect.deleteProperty(window, 'webkitRTCPeerConnection');
  load.helpers?.forEach(helper => evaluateGlobally(helper));

  const html = withPictures(load.html);
  if (load.scripted || needsLiveParser(html)) {
    collectLinesWhileParsing();
    document.write(withParserBreak(html));
  } else {
    collectLinesLater(html);
    document.write(withoutLines(html));
  }
  document.close();
}
