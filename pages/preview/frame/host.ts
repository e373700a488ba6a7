import {Requests} from '../../../src/protocol/requests';
import type {FromFrame, PageMode, ToFrame} from '../shared/messages';

/** What all the parts of the prelude know about the page that they serve. */
export const page: {path: string; mode: PageMode} = {path: '', mode: 'quiet'};

// A port, unlike the parent window, delivers while a dialog blocks this frame.
const {port1, port2} = new MessageChannel();

export const requests = new Requests();
export const tellHost: (message: FromFrame) => void =
  port1.postMessage.bind(port1);

export function connectToHost(onMessage: (message: ToFrame) => void) {
  port1.onmessage = ({data}) => onMessage(data);
  window.parent.postMessage(null, '*', [port2]);
}
