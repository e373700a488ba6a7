import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePreview} from '../../stores/preview';
import {InspectCard} from './InspectCard';
import {PreviewBar} from './PreviewBar';
import {PreviewCover, useCover} from './PreviewCover';
import {PreviewNotices} from './PreviewNotices';
import {PreviewView} from './PreviewView';
import type {SessionProps} from './props';

interface PreviewPaneProps extends SessionProps {
  /** A hidden pane keeps its page, and refreshes when it is next shown. */
  visible: boolean;
  /** It has the screen to itself, so the page's dialogs are real. */
  alone?: boolean;
  /** Without the bar, the page stays at Phone width. */
  bar?: boolean;
  /** Runs the page unseen, for its console. It takes room only to say that it stopped. */
  offstage?: boolean;
  /** The file being edited is PHP. */
  php?: boolean;
  /** The path of the page being edited, to offer if another is showing. */
  editedPage?: string;
}

export function PreviewPane({
  session,
  visible,
  alone,
  bar = true,
  offstage,
  php,
  editedPage,
  onJump,
}: PreviewPaneProps) {
  const viewNumber = usePreview(session, state => state.viewNumber);
  const cover = useCover(session, php);
  const shownAs = alone ? 'alone' : 'beside';
  const presence = visible && !php ? shownAs : 'hidden';

  useEffect(() => session.setPresence(presence), [session, presence]);
  useEffect(() => () => session.setPresence('hidden'), [session]);

  return (
    <View style={offstage ? undefined : styles.fill}>
      {bar && !offstage && <PreviewBar session={session} />}
      {!cover && !offstage && (
        <PreviewNotices session={session} editedPage={editedPage} />
      )}
      <View style={offstage ? cover && styles.coverRoom : styles.fill}>
        <View
          aria-hidden={Boolean(cover) || offstage}
          style={offstage ? styles.offstage : styles.fill}
        >
          {viewNumber > 0 && <PreviewView key={viewNumber} session={session} />}
        </View>
        {!cover && <InspectCard session={session} onJump={onJump} />}
        {cover && (
          <PreviewCover session={session} cover={cover} onJump={onJump} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, overflow: 'hidden'},
  coverRoom: {height: 150},
  // A web view with no size at all is put to sleep.
  offstage: {width: 1, height: 1, marginBottom: -1, opacity: 0.02},
});
