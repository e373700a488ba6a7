/* eslint-env browser */
// Plays the app's part for the real preview page, so that many pages can be
// tried in little time, in any engine that can run a script.

const TOKEN = 'rig';
const preview = document.querySelector('[title=Preview]');

let files = {};
let messages = [];
let stamp = 0;

const send = message =>
  preview.contentWindow.postMessage(TOKEN + JSON.stringify(message), '/');

addEventListener('message', ({data}) => {
  const message = data.startsWith?.(TOKEN)
    ? JSON.parse(data.slice(TOKEN.length))
    : data;
  messages.push(message);
  if (message.type === 'read' || message.type === 'permit') {
    send({type: 'reply', id: message.id, value: files[message.path] ?? true});
  }
});

async function until(wanted) {
  for (let tries = 0; tries < 3000; tries++) {
    const found = messages.find(wanted);
    if (found) {
      return found;
    }
    await new Promise(resolve => setTimeout(resolve, 5));
  }
  throw new Error(`No message for ${wanted} in ${JSON.stringify(messages)}`);
}

const next = (...types) => until(({type}) => types.includes(type));

const consoleLines = () =>
  messages
    .flatMap(message => message.entries ?? message.notes ?? [])
    .flatMap(({level, text, count, place}) =>
      Array(count).fill(`${level} ${place?.path}:${place?.line} ${text}`),
    );

function sendFiles(changed) {
  messages = [];
  Object.assign(files, changed);
  const stamped = Object.keys(changed).map(name => ({
    path: name,
    stamp: `${++stamp}`,
  }));
  send({type: 'files', changed: stamped, removed: []});
}

function prepare(changed) {
  sendFiles(changed);
  send({type: 'prepare', id: 1, path: 'index.html'});
  return next('reply');
}

/** Gives the message that ended the refresh. */
function edit(changed, cause = 'change', path = 'index.html') {
  sendFiles(changed);
  send({type: 'render', address: {path, query: '', hash: ''}, cause});
  return next('shown', 'overran', 'failed');
}

const ready = next('ready');
preview.src = '/rig/preview';

async function show(site, cause = 'run') {
  await ready;
  files = {};
  send({type: 'site', dialogKey: ''});
  return edit(site, cause);
}

function servePlainly() {
  messages = [];
  document.querySelector('[title=Plain]')?.remove();
  document.body.insertAdjacentHTML(
    'beforeend',
    '<iframe title="Plain" src="/index.html"></iframe>',
  );
}

window.rig = {
  show,
  prepare,
  edit,
  next,
  consoleLines,
  servePlainly,
  inspect() {
    messages = [];
    send({type: 'view', width: 375, inspecting: true});
    send({type: 'ping'});
    return next('beat');
  },
  filesRead: () =>
    messages.flatMap(({type, path}) => (type === 'read' ? path : [])),

  /** What the probe finds in the preview, and in the same files served plainly. */
  async probeBoth(site) {
    await show(site);
    const {elements} = await next('probe');
    await until(({entries}) => entries?.some(({text}) => text === 'probed'));
    const previewed = {elements, lines: consoleLines().slice(0, -1)};
    servePlainly();
    const plain = await next('probe');
    return {previewed, plain: {elements: plain.elements, lines: plain.lines}};
  },
};
