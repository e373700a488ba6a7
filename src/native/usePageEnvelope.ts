import {useMemo} from 'react';
import {newId} from '../domain/ids';
import {pageWithToken, seal, unseal} from '../protocol/envelope';

export function usePageEnvelope(html: string) {
  return useMemo(() => {
    const token = newId();
    return {
      html: pageWithToken(html, token),
      seal: (message: unknown) => seal(token, message),
      deliver(data: unknown, onMessage: (message: unknown) => void) {
        const message = unseal(token, data);
        if (message !== undefined) {
          onMessage(message);
        }
      },
    };
  }, [html]);
}
