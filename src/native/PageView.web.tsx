import {useImperativeHandle, useLayoutEffect, useRef} from 'react';
import type {PageViewProps} from './pageViewProps';
import {usePageEnvelope} from './usePageEnvelope';

export function PageView({title, html, onMessage, ref}: PageViewProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const envelope = usePageEnvelope(html);

  useImperativeHandle(ref, () => ({
    send: message =>
      frame.current?.contentWindow?.postMessage(envelope.seal(message), '/'),
    focus: () => frame.current?.focus(),
  }));

  useLayoutEffect(() => {
    const listener = (event: MessageEvent) => {
      if (event.source === frame.current?.contentWindow) {
        envelope.deliver(event.data, onMessage);
      }
    };
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, [envelope, onMessage]);

  return (
    <iframe ref={frame} title={title} srcDoc={envelope.html} style={fill} />
  );
}

const fill = {flex: '1 1 0', width: '100%', minHeight: 0, border: 0};
