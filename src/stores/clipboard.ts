import {writeClipboard} from '../native/clipboard';
import {attempt, showToast} from './toasts';

/** `what` starts the toast: "Path copied." */
export const copyText = (what: string, text: string) =>
  attempt('It could not be copied.', async () => {
    await writeClipboard(text);
    showToast(`${what} copied.`);
  });
