import {useMemo} from 'react';
import {newId} from '../domain/ids';
import {pageWithToken, seal, unseal} from '../protocol/envelope';

type Listener = (data: unknown) => void;

export function usePageEnvelope(html: string) {
  return useMemo(() => {
    const token = newId();
    return {
      html: pageWithToken(html, token),
      seal: (message: unknown) => seal(token, message),
      deliver(data: unknown, onMessage: Listener, onUnsealed?: Listener) {
        const message = unseal(token, data);
        if (message === undefined) {
          onUnsealed?.(data);
        } else {
          onMessage(message);
        }
      },
    };
  }, [html]);
}
