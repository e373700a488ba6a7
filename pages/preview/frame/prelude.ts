// Runs in the sandboxed frame before the user's page, which it then loads.
import type {FrameQuestion, ToFrame} from '../shared/messages';
import {countElements} from './clock';
import {evaluate} from './console';
import {connectToHost, page, requests, tellHost} from './host';
import {reportInspected, setInspecting} from './inspect';
import {loadPage} from './load';
import {flushLog} from './log';
import {restoreScroll} from './scroll';
import {silence} from './sound';
import {flushStorage} from './storage';
import {morphPage, restylePage, skipTransitions} from './update';

function update(change: () => boolean): boolean {
  try {
    const done = change();
    skipTransitions();
    restoreScroll();
    reportInspected();
    return done;
  } catch {
    // A field named "attributes", say, hides its form's own. A reload copes.
    return false;
  }
}

function answer(question: FrameQuestion): boolean {
  switch (question.type) {
    case 'ping':
      countElements();
      return true;
    case 'flush':
      flushLog();
      flushStorage();
      return true;
    case 'morph':
      return update(() => morphPage(question.html));
    case 'restyle':
      return update(() => restylePage(question.swaps));
  }
}

function obey(message: ToFrame): unknown {
  switch (message.type) {
    case 'load':
      return loadPage(message);
    case 'mode':
      return (page.mode = message.mode);
    case 'silence':
      return silence();
    case 'inspect':
      return setInspecting(message.on);
    case 'evaluate':
      page.mode = 'attended';
      return evaluate(message.code);
    case 'reply':
      return requests.settle(message);
    default:
      return tellHost({type: 'reply', id: message.id, value: answer(message)});
  }
}

window.addEventListener('load', () => connectToHost(obey), {once: true});
