import type {FromPreview, ToPreview} from '../../../src/protocol/preview';
import {Requests, type Reply} from '../../../src/protocol/requests';
import {connectToApp} from '../../common/bridge';

export type AppCommand = Exclude<ToPreview, Reply>;

export function linkToApp(onCommand: (command: AppCommand) => void) {
  const requests = new Requests();
  const send = connectToApp<ToPreview, FromPreview>(message =>
    message.type === 'reply' ? requests.settle(message) : onCommand(message),
  );
  return {
    send,
    read: async (path: string) =>
      String(await requests.ask(id => send({type: 'read', id, path}))),
    permit: async (fingerprint: string, forced: boolean) =>
      Boolean(
        await requests.ask(id =>
          send({type: 'permit', id, fingerprint, forced}),
        ),
      ),
  };
}

export type AppLink = ReturnType<typeof linkToApp>;
