import {history} from '@codemirror/commands';
import {bracketMatching} from '@codemirror/language';
import {EditorState} from '@codemirror/state';
import {EditorView, type ViewUpdate} from '@codemirror/view';
import type {Theme} from '../../src/domain/appearance';
import {DEFAULT_SETTINGS} from '../../src/domain/settings';
import {nextTask} from '../../src/domain/slices';
import type {
  EditorPart,
  FindQuery,
  FromEditor,
  ToEditor,
} from '../../src/protocol/editor';
import {replyTo, Requests} from '../../src/protocol/requests';
import {applyTheme} from '../common/applyTheme';
import {connectToApp} from '../common/bridge';
import {createAssist} from './assist';
import {ChangeReports} from './changeReports';
import {colouring} from './colouring';
import {COMMANDS, indent, insert, reveal} from './commands';
import {keepCursorInSight} from './cursor';
import {finding, markMatches, selectNearestMatch, textToFind} from './find';
import {folding, numberedLines} from './gutters';
import {indenting} from './indenting';
import {loadLanguage} from './languages';
import {OpenFiles} from './openFiles';
import {watchPinches} from './pinch';
import {preferred, type Preferences} from './preferences';
import {shortcuts} from './shortcuts';
import {statusOf, watchFocus} from './status';
import {
  createView,
  finishWord,
  literalTyping,
  pressKey,
  typeText,
} from './typing';
import './editor.css';

// A screen that already has a file to show sends it sooner than this.
const IDLE_MS = 300;

const INTERRUPTIONS: ToEditor['type'][] = [
  'setContent',
  'show',
  'format',
  'command',
  'typeText',
  'pressKey',
  'insert',
  'reveal',
];

const send = connectToApp<ToEditor, FromEditor>(receive);
const requests = new Requests();
const reports = new ChangeReports(send);
const view = createView(document.body);

const preferences: Preferences = {
  ...DEFAULT_SETTINGS,
  look: 'dark',
  dark: true,
};
let preferredExtension = preferred(preferences);
let query: FindQuery | null = null;
let lastStatus = '';

const loadPart = (name: EditorPart) =>
  requests.ask<string>(id => send({type: 'loadPart', id, name}));

const assist = createAssist({
  loadPart,
  send: message => send({type: 'assist', message}),
  onProblems(problems) {
    if (files.shown) {
      send({type: 'lintResult', fileId: files.shown.fileId, problems});
    }
  },
});

const commands = {...COMMANDS, find: openFind, showProblem: assist.showProblem};

const format = () =>
  assist.format(view, text =>
    requests.ask(id => send({type: 'beforeFormat', id, text})),
  );

const numbers = numberedLines();
const editing = [
  folding(),
  colouring(),
  history({minDepth: Infinity}),
  indenting(),
  bracketMatching(),
  literalTyping(),
  finding(matches => send({type: 'matches', matches})),
  shortcuts({
    tab: () => assist.tab(view) || indent(view),
    openFind,
    askApp: command => send({type: 'shortcut', command}),
  }),
  EditorView.updateListener.of(report),
];

const files = new OpenFiles(view, {
  preferred: () => preferredExtension,
  // Gutters are drawn in this order: numbers, problem markers, fold arrows.
  common: ofFile => [numbers, ofFile, editing],
  ofFile: ({name, fileType, readOnly}) => [
    assist.extension({name, type: fileType}),
    EditorState.readOnly.of(readOnly),
    EditorView.editable.of(!readOnly),
    EditorView.contentAttributes.of({
      'aria-label': `Code of ${name}`,
      tabindex: '0',
    }),
  ],
});

function report({state, changes, docChanged}: ViewUpdate) {
  const file = files.shown;
  if (!file) {
    return;
  }
  if (docChanged) {
    reports.add(file, changes, state.doc);
  }
  const status = statusOf(state, file.fileType);
  const summary = JSON.stringify(status);
  if (summary !== lastStatus) {
    lastStatus = summary;
    send({type: 'status', fileId: file.fileId, status, typing: docChanged});
  }
}

function prefer(changes: Partial<Preferences>) {
  preferredExtension = preferred(Object.assign(preferences, changes));
  files.refresh();
}

function wear(theme: Theme) {
  applyTheme(theme);
  document.fonts.load(`1em '${theme.fonts.code}'`);
  // CSS cannot thin a colour in the oldest web views that the app runs in.
  document.documentElement.style.setProperty(
    '--selection',
    `${theme.colors.brand}4d`,
  );
  prefer({look: theme.look, dark: theme.dark});
}

async function switchFile(change: () => void) {
  reports.flush();
  lastStatus = '';
  change();
  if (!files.shown) {
    return;
  }
  markMatches(view, query);
  await loadLanguage(files.shown.fileType, loadAfterPaint);
  files.refresh();
}

/** Starting a parser is slow, so the plain text shows first. */
async function loadAfterPaint(name: EditorPart) {
  const painted = new Promise(requestAnimationFrame).then(nextTask);
  const [source] = await Promise.all([loadPart(name), painted]);
  return source;
}

async function warmUp() {
  if (!files.shown) {
    await loadLanguage('html', loadPart);
    await nextTask();
    files.warmUp();
  }
}

function openFind() {
  send({type: 'openFind', selected: textToFind(view.state)});
}

function find(next: FindQuery | null) {
  const looksForOther =
    next?.search !== query?.search ||
    next?.caseSensitive !== query?.caseSensitive;
  query = next;
  if (files.shown) {
    markMatches(view, query);
    if (looksForOther) {
      selectNearestMatch(view);
    }
  }
}

function receive(message: ToEditor): unknown {
  if (INTERRUPTIONS.includes(message.type)) {
    finishWord(view);
  }
  switch (message.type) {
    case 'theme':
      return wear(message.theme);
    case 'settings':
      return prefer(message.settings);
    case 'fontSize':
      return prefer({fontSize: message.size});
    case 'setContent':
      return switchFile(() => files.setContent(message));
    case 'show':
      return switchFile(() => files.show(message.file));
    case 'forget':
      return files.forgetOthers();
    case 'flush':
      return replyTo(message, () => reports.flush()).then(send);
    case 'format':
      return replyTo(message, format).then(send);
    case 'command':
      return commands[message.command](view);
    case 'typeText':
      return typeText(view, message.text);
    case 'pressKey':
      return pressKey(view, message.key);
    case 'insert':
      return insert(view, message.text);
    case 'reveal':
      return reveal(view, message.place);
    case 'search':
      return find(message.query);
    case 'assist':
      return assist.receive(message.message);
    case 'reply':
      return requests.settle(message);
  }
}

keepCursorInSight(view);
watchPinches((scale, first) => send({type: 'pinch', scale, first}));
watchFocus(view, focused => send({type: 'focus', focused}));
view.contentDOM.addEventListener('blur', () => reports.flush());
document.fonts.addEventListener('loadingdone', () => view.requestMeasure());
send({type: 'ready'});
setTimeout(warmUp, IDLE_MS);
