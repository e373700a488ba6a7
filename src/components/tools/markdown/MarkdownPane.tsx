import FileText from 'lucide-react-native/icons/file-text';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {PageView} from '../../../native/PageView';
import type {MarkdownSession} from '../../../stores/documents/MarkdownSession';
import {useTheme} from '../../../theme';
import {EmptyState, Failure, Loaded, Loading, Notice} from '../../common';

const loadPage = async () =>
  (await import('../../../assets/generated/pages/markdown')).default;

export function MarkdownPane({session}: {session: MarkdownSession}) {
  const theme = useTheme();
  const phase = useStore(session.store, state => state.phase);
  const pageKey = useStore(session.store, state => state.pageKey);
  const empty = useStore(session.store, state => state.empty);
  const error = useStore(session.store, state => state.error);

  useEffect(() => session.setTheme(theme), [session, theme]);

  if (phase === 'lost') {
    return (
      <Failure
        title="Preview stopped"
        message="Your text is safe, and you can go on writing."
        verb="Reload"
        onRetry={session.reload}
      />
    );
  }
  return (
    <Loaded load={loadPage} failure="The preview could not be loaded">
      {html => (
        <View style={styles.pane}>
          {error !== undefined && (
            <Notice
              tone="bad"
              message={`This text cannot be shown. ${error}`}
            />
          )}
          <PageView
            key={pageKey}
            ref={session.page}
            name="markdown"
            profile="markdown"
            title="Markdown preview"
            html={html}
            onMessage={session.onMessage}
            onLost={session.onLost}
          />
          {(empty || phase === 'loading') && (
            <View style={StyleSheet.absoluteFill}>
              {empty ? (
                <EmptyState
                  glyph={FileText}
                  title="Nothing to show yet"
                  message="Start a line with # for a heading or - for a list. Put ** around words for bold."
                />
              ) : (
                <Loading />
              )}
            </View>
          )}
        </View>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1},
});
