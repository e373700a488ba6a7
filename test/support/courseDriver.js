/* eslint-env browser */

// Plays the app's side of the preview page's protocol, so that a sweep need not
// open hundreds of screens. Plain script: any engine's harness can inject it.
window.startCourseDriver = async ({pageHtml, token, media}) => {
  const frame = document.createElement('iframe');
  const listeners = new Set();
  let lastId = 0;

  const send = message =>
    frame.contentWindow.postMessage(token + JSON.stringify(message), '*');

  /** Every message up to and including the first that `isLast` accepts. */
  const messagesUntil = isLast =>
    new Promise(resolve => {
      const heard = [];
      listeners.add(function listen(message) {
        heard.push(message);
        if (isLast(message)) {
          listeners.delete(listen);
          resolve(heard);
        }
      });
    });

  window.addEventListener('message', ({source, data}) => {
    if (source === frame.contentWindow) {
      const message = JSON.parse(data.slice(token.length));
      if (message.type === 'read' || message.type === 'permit') {
        const value = message.type === 'permit' || media[message.path];
        send({type: 'reply', id: message.id, value});
      }
      listeners.forEach(listen => listen(message));
    }
  });

  function openSite(files) {
    const stamp = String(++lastId);
    send({type: 'site', dialogKey: ''});
    send({type: 'view', width: 375, inspecting: false});
    send({
      type: 'files',
      removed: [],
      changed: [
        ...files.map(({name, content}) => ({path: name, stamp, content})),
        ...Object.keys(media).map(path => ({path, stamp, bundled: true})),
      ],
    });
  }

  // As the visible page does in the app, this keeps the sandbox's process alive.
  const resident = document.createElement('iframe');
  resident.setAttribute('sandbox', 'allow-scripts');
  resident.srcdoc = '<p>';

  frame.style.cssText = 'width:375px;height:600px;border:0';
  frame.srcdoc = pageHtml;
  document.body.append(frame, resident);
  await messagesUntil(({type}) => type === 'ready');

  window.courseDriver = {
    /** The checker's verdict on one HTML document. */
    async check({code, checks, previewWidth = 375}) {
      openSite([{name: 'index.html', content: code}]);
      send({type: 'view', width: previewWidth, inspecting: false});
      send({type: 'check', id: lastId, checks});
      const heard = await messagesUntil(({type}) => type === 'reply');
      const {value, error} = heard.pop();
      if (error !== undefined) {
        throw new Error(error);
      }
      return value;
    },

    /** Runs the files, and gives every complaint that the preview makes. */
    async complaints(files) {
      openSite(files);
      const address = {path: 'index.html', query: '', hash: ''};
      send({type: 'render', address, cause: 'change'});
      const heard = await messagesUntil(({settled}) => settled);
      const entries = heard.flatMap(each => each.entries ?? each.notes ?? []);
      const types = heard.map(({type}) => type);
      return [
        ...entries.filter(({level}) => level !== 'log').map(({text}) => text),
        ...types.filter(type => type === 'stopped' || type === 'departure'),
        ...(types.includes('shown') ? [] : ['not shown']),
      ];
    },
  };
};
