import X from 'lucide-react-native/icons/x';
import {ENTRY_PAGE} from '../../domain/project/files';
import {usePreview} from '../../stores/preview';
import {Button, IconButton, Notice} from '../common';
import type {SessionProps} from './props';

/** One line at a time, the most pressing first, to leave the page its room. */
export function PreviewNotices({
  session,
  editedPage,
}: SessionProps & {editedPage?: string}) {
  const notice = usePreview(session, state => state.notice);
  const outdated = usePreview(session, state => state.outdated);
  const shown = usePreview(session, state => state.address.path);
  const hasEntry = usePreview(session, state =>
    state.pages?.includes(ENTRY_PAGE),
  );

  if (notice) {
    const {message, offer} = notice;
    return (
      <Notice message={message}>
        {offer && (
          <Button
            compact
            variant="tinted"
            label="Preview"
            aria-label={`Preview ${offer.path}`}
            onPress={() => session.showPage(offer)}
          />
        )}
        <IconButton
          label="Dismiss"
          glyph={X}
          variant="plain"
          onPress={() => session.store.setState({notice: null})}
        />
      </Notice>
    );
  }
  if (outdated) {
    return (
      <Notice message="Live preview is off. Tap Run to see your changes." />
    );
  }
  if (editedPage && editedPage !== shown && editedPage !== ENTRY_PAGE) {
    return (
      <Notice message={`This is ${shown}. You are editing ${editedPage}.`}>
        <Button
          compact
          variant="tinted"
          label="Show it"
          onPress={() => session.showPage(editedPage)}
        />
      </Notice>
    );
  }
  return shown === ENTRY_PAGE ? null : (
    <Notice message={`Showing ${shown}`}>
      {hasEntry && (
        <Button
          compact
          variant="quiet"
          label={`Back to ${ENTRY_PAGE}`}
          onPress={() => session.showPage(ENTRY_PAGE)}
        />
      )}
    </Notice>
  );
}
