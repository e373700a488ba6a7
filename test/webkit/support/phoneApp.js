/* eslint-env browser */
// Plays the app for a page that fills the window, over the channel that
// react-native-webview gives it on an iPhone.
{
  const {token} = document.documentElement.dataset;
  const messages = [];
  const workerJobs = [];
  const errors = [];

  function send(message) {
    const data = token + JSON.stringify(message);
    window.dispatchEvent(new MessageEvent('message', {data}));
  }

  async function answer({type, id, name, message}) {
    if (type === 'loadPart') {
      const value = await (await fetch(`/editor-${name}.js`)).text();
      send({type: 'reply', id, value});
    } else if (type === 'beforeFormat') {
      send({type: 'reply', id});
    } else if (message?.type === 'ask') {
      send({
        type,
        message: {type: 'reply', id: message.id, value: null},
      });
    }
  }

  window.ReactNativeWebView = {
    postMessage(data) {
      messages.push(JSON.parse(data.slice(token.length)));
      setTimeout(answer, 0, messages.at(-1));
    },
  };

  // The page falls back on its own thread, which would hide a broken worker.
  window.Worker = class extends Worker {
    postMessage(message) {
      workerJobs.push(message.job);
      super.postMessage(message);
    }
  };

  addEventListener('error', ({message}) => errors.push(message));
  addEventListener('unhandledrejection', ({reason}) =>
    errors.push(`${reason}`),
  );
  console.error = (...values) => errors.push(values.join(' '));

  window.app = {
    send: (...all) => all.forEach(send),
    heard: wanted => messages.filter(({type}) => type === wanted),
    last: wanted => messages.findLast(({type}) => type === wanted),
    workerJobs: () => workerJobs,
    errors: () => errors,
  };
}
