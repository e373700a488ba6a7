import {memo, useEffect, useState} from 'react';
import {describeError} from '../../domain/text/wording';
import {PageView} from '../../native/PageView';
import type {SessionProps} from './props';

/** One web view. The pane gives it a new key when the session wants another. */
export const PreviewView = memo(function ({session}: SessionProps) {
  const {link, store} = session;
  const [html, setHtml] = useState<string>();
  const [profile] = useState(link.profile);

  useEffect(() => {
    import('../../assets/generated/pages/preview').then(
      page => setHtml(page.default),
      error => {
        link.discard();
        store.setState({failure: describeError(error)});
      },
    );
    return link.detach;
  }, [link, store]);

  return html === undefined ? null : (
    <PageView
      ref={link.attach}
      name="preview"
      title="Preview"
      html={html}
      profile={profile}
      onMessage={link.receive}
      onUnsealed={link.receiveUnsealed}
      onLost={session.onViewLost}
    />
  );
});
