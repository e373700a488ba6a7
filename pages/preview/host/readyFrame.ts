import {PageFrame} from './PageFrame';
import {stage} from './stage';

// Starting a frame is most of a reload's time, so the next one starts ahead,
// once the page that has just loaded has had time to paint.
const PAUSE_MS = 120;

let ready: PageFrame | undefined;
let timer: number | undefined;

export function keepFrameReady() {
  window.clearTimeout(timer);
  timer = window.setTimeout(() => (ready ??= new PageFrame(stage)), PAUSE_MS);
}

export function takeFrame(): PageFrame {
  const frame = ready ?? new PageFrame(stage);
  window.clearTimeout(timer);
  ready = undefined;
  return frame;
}

export function dropReadyFrame() {
  window.clearTimeout(timer);
  ready?.close();
  ready = undefined;
}
