// Runs in the sandboxed frame before the user's page, which it then loads.
import type {FrameQuestion, ToFrame} from '../shared/messages';
import {countElements} from './clock';
import {evaluate} from './console';
import {connectToHost, page, requests, tellHost} from './host';
import {setInspecting} from './inspect';
import {loadPage} from './load';
import {flushLog} from './log';
import {keepPictures} from './pictures';
import {silence} from './sound';
import {readLines} from './sourceLines';
import {flushStorage} from './storage';
import {applyUpdate, planUpdate} from './update';

function answer(question: FrameQuestion): boolean {
  switch (question.type) {
    case 'ping':
      countElements();
      return true;
    case 'flush':
      flushLog();
      flushStorage();
      return true;
    case 'hasSize':
      return innerWidth === question.width && innerHeight === question.height;
    case 'apply':
      return applyUpdate();
  }
}

function obey(message: ToFrame): unknown {
  switch (message.type) {
    case 'load':
      return loadPage(message);
    case 'pictures':
      return keepPictures(message.pictures);
    case 'plan':
      return planUpdate(message.update);
    case 'mode':
      return (page.mode = message.mode);
    case 'silence':
      return silence();
    case 'inspect':
      return setInspecting(message.on);
    case 'evaluate':
      page.mode = 'attended';
      readLines();
      return evaluate(message.code);
    case 'reply':
      return requests.settle(message);
    default:
      return tellHost({type: 'reply', id: message.id, value: answer(message)});
  }
}

window.addEventListener('load', () => connectToHost(obey), {once: true});
