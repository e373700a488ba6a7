import {describeError} from '../../src/domain/text/wording';
import type {FromMarkdown, ToMarkdown} from '../../src/protocol/markdown';
import {applyTheme} from '../common/applyTheme';
import {connectToApp} from '../common/bridge';
import {exportPage} from './exportPage';
import {holdLinks} from './links';
import {contentPolicy} from './policy';
import './preview.css';
import {PROSE_STYLE} from './proseStyle';
import {renderMarkdown} from './render';
import {blockView} from './showBlocks';

document.head.prepend(
  Object.assign(document.createElement('meta'), {
    httpEquiv: 'Content-Security-Policy',
    content: contentPolicy('https: data:'),
  }),
  Object.assign(document.createElement('style'), {textContent: PROSE_STYLE}),
);
const show = blockView(
  document.body.appendChild(document.createElement('main')),
);

// marked recurses into quotes and lists, so thousands of levels overflow the stack.
const explain = (error: unknown) =>
  error instanceof RangeError
    ? 'Its quotes or lists are nested too deeply.'
    : describeError(error);

const send = connectToApp<ToMarkdown, FromMarkdown>(message => {
  try {
    if (message.type === 'theme') {
      applyTheme(message.theme);
    } else if (message.type === 'show') {
      show(renderMarkdown(message.text));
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
