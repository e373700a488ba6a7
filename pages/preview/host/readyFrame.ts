import {PageFrame} from './PageFrame';
import {stage} from './stage';

// Starting a frame is most of a reload's time, so the next one starts ahead,
// once the page that has just loaded has had time to paint.
const PAUSE_MS = 120;

let ready: PageFrame | undefined;
let timer: number | undefined;

export function startFrame() {
  ready ??= new PageFrame(stage);
}

export function keepFrameReady() {
  window.clearTimeout(timer);
  timer = window.setTimeout(startFrame, PAUSE_MS);
}

export function takeReadyFrame(): PageFrame | undefined {
  const frame = ready;
  window.clearTimeout(timer);
  ready = undefined;
  return frame;
}

export const takeFrame = () => takeReadyFrame() ?? new PageFrame(stage);

export const dropReadyFrame = () => takeReadyFrame()?.close();
