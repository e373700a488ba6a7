import {describeError} from '../../src/domain/text/wording';
import type {FromMarkdown, ToMarkdown} from '../../src/protocol/markdown';
import {applyTheme} from '../common/applyTheme';
import {connectToApp} from '../common/bridge';
import {exportPage} from './exportPage';
import {holdLinks} from './links';
import {contentPolicy} from './policy';
import './preview.css';
import {PROSE_STYLE} from './proseStyle';
import {MarkdownRenderer} from './render';
import {blockView} from './showBlocks';

/** About what fills a screen. */
const FIRST_CHARACTERS = 2000;
const MORE_CHARACTERS = 30_000;
const PAINT_WAIT_MS = 20;

document.head.prepend(
  Object.assign(document.createElement('meta'), {
    httpEquiv: 'Content-Security-Policy',
    content: contentPolicy('https: data:'),
  }),
  Object.assign(document.createElement('style'), {textContent: PROSE_STYLE}),
);
const renderer = new MarkdownRenderer();
const showBlocks = blockView(
  document.body.appendChild(document.createElement('main')),
);

// marked recurses into quotes and lists, so thousands of levels overflow the stack.
const explain = (error: unknown) =>
  error instanceof RangeError
    ? 'Its quotes or lists are nested too deeply.'
    : describeError(error);

let opened = false;

/** A document opens from its top, and the rest follows without a long freeze. */
async function show(text: string) {
  let enough = opened ? Infinity : FIRST_CHARACTERS;
  opened = true;
  for (; enough < text.length; enough += MORE_CHARACTERS) {
    showBlocks(renderer.render(text, enough));
    await new Promise(resolve => setTimeout(resolve, PAINT_WAIT_MS));
  }
  showBlocks(renderer.render(text));
}

const send = connectToApp<ToMarkdown, FromMarkdown>(async message => {
  try {
    if (message.type === 'theme') {
      applyTheme(message.theme);
    } else if (message.type === 'show') {
      await show(message.text);
      send({type: 'shown'});
    } else {
      send({type: 'exported', id: message.id, html: exportPage(message)});
    }
  } catch (failure) {
    const error = explain(failure);
    send(
      message.type === 'export'
        ? {type: 'refused', id: message.id, error}
        : {type: 'shown', error},
    );
  }
});

holdLinks(address => send({type: 'link', address}));
send({type: 'ready'});
