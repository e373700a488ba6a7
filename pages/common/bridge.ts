import {seal, unseal} from '../../src/protocol/envelope';

declare global {
  interface Window {
    ReactNativeWebView?: {postMessage(data: string): void};
  }
}

/** Starts listening to the app, and returns the way to speak to it. */
export function connectToApp<Incoming, Outgoing>(
  onMessage: (message: Incoming) => void,
): (message: Outgoing) => void {
  const {token} = document.documentElement.dataset;
  if (!token) {
    throw new Error('This page runs only inside Tagwren.');
  }

  // Android dispatches on the document and iOS on the window; capture hears both.
  window.addEventListener(
    'message',
    event => {
      const message = unseal(token, event.data);
      if (message !== undefined) {
        onMessage(message as Incoming);
      }
    },
    true,
  );

  return message => {
    const data = seal(token, message);
    if (window.ReactNativeWebView) {
      window.ReactNativeWebView.postMessage(data);
    } else {
      window.parent.postMessage(data, '/');
    }
  };
}
