import type {FromPreview, ToPreview} from '../../../src/protocol/preview';
import {Replies, type Reply} from '../../../src/protocol/replies';
import {connectToApp} from '../../common/bridge';

export type AppCommand = Exclude<ToPreview, Reply>;

export function linkToApp(onCommand: (command: AppCommand) => void) {
  const replies = new Replies();
  const send = connectToApp<ToPreview, FromPreview>(message =>
    message.type === 'reply' ? replies.settle(message) : onCommand(message),
  );
  return {
    send,
    read: async (path: string) =>
      String(await replies.ask(id => send({type: 'read', id, path}))),
    permit: async (fingerprint: string, forced: boolean) =>
      Boolean(
        await replies.ask(id =>
          send({type: 'permit', id, fingerprint, forced}),
        ),
      ),
  };
}

export type AppLink = ReturnType<typeof linkToApp>;
