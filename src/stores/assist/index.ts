import type {Site} from '../../domain/site';
import type {
  AssistAnswers,
  AssistTopic,
  FromAssist,
  ToAssist,
} from '../../protocol/assist';
import {replyTo} from '../../protocol/requests';
import {hideToast} from '../toasts';
import {summariseTag} from './tagSummary';

export interface AssistSetup {
  site?: Site | null;
  onOpenTag?(tag: string): void;
}

type Answerers = {
  [Topic in AssistTopic]: (subject: string) => Promise<AssistAnswers[Topic]>;
};

/** Answers what an editor page asks about tags and about the project. */
export function connectAssist(send: (message: ToAssist) => void) {
  let setup: AssistSetup = {};
  let unsubscribe: (() => void) | undefined;

  const answerers: Answerers = {
    files: async () => setup.site?.files() ?? null,
    text: async path => (await setup.site?.read(path)) ?? '',
    tag: summariseTag,
  };

  function close() {
    unsubscribe?.();
    unsubscribe = undefined;
  }

  return {
    close,

    configure(next: AssistSetup) {
      close();
      setup = next;
      unsubscribe = next.site?.subscribe(change => {
        if (change !== 'typing') {
          send({type: 'filesChanged'});
        }
      });
      send({type: 'configured', opensTags: Boolean(next.onOpenTag)});
    },

    receive(message: FromAssist) {
      if (message.type === 'openTag') {
        setup.onOpenTag?.(message.tag);
      } else if (message.type === 'cardShown') {
        // It would cover the card's buttons.
        hideToast();
      } else {
        replyTo(message, () => answerers[message.topic](message.subject)).then(
          send,
        );
      }
    },
  };
}
