import {memo, useLayoutEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePinchGesture} from 'react-native-gesture-handler';
import {LIMITS} from '../../domain/limits';
import {describeSize} from '../../domain/text/wording';
import {PageView} from '../../native/PageView';
import {
  followPinches,
  loadEditorPage,
  useEditorState,
  type EditorDocument,
  type EditorSession,
  type Surroundings,
} from '../../stores/editor';
import {useTheme} from '../../theme';
import {Loading, Notice, useLoaded} from '../common';
import {FindBar} from './FindBar';
import {GoToLineDialog} from './GoToLineDialog';
import {PlainEditor} from './PlainEditor';

interface CodeEditorProps extends Surroundings {
  session: EditorSession;
  /** Left out by a screen that calls `session.show` itself. */
  document?: EditorDocument | null;
}

const TOO_LARGE = `This file is larger than ${describeSize(LIMITS.editableBytes)}, so it is read-only.`;

/** The code itself. Its bars are separate, for each screen to place. */
export function CodeEditor({
  session,
  document,
  site,
  onOpenTag,
  onRun,
  onFormat,
}: CodeEditorProps) {
  const theme = useTheme();
  const phase = useEditorState(session, state => state.phase);
  const starts = useEditorState(session, state => state.starts);
  const ready = phase === 'ready';
  const empty = useEditorState(session, state => state.document === null);
  const tooLarge = useEditorState(session, state => state.document?.tooLarge);
  const waiting = useEditorState(session, state =>
    ready ? null : state.document,
  );
  const askingForLine = useEditorState(session, state => state.askingForLine);
  const {id, name, type, draft, text = ''} = document ?? {};
  const given = document !== undefined;

  useLayoutEffect(() => session.connect(), [session]);
  useLayoutEffect(() => session.briefing.wear(theme), [session, theme]);
  useLayoutEffect(
    () => session.briefing.surround({site, onOpenTag, onRun, onFormat}),
    [session, site, onOpenTag, onRun, onFormat],
  );
  useLayoutEffect(() => {
    const named = id !== undefined &&
      name !== undefined &&
      type && {id, name, type};
    if (given) {
      session.show(named ? {...named, ...(draft ? {draft} : {text})} : null);
    }
  }, [session, given, id, name, type, draft, text]);

  return (
    <View style={styles.fill}>
      {tooLarge && <Notice tone="warn" message={TOO_LARGE} />}
      {ready && !empty && <FindBar session={session} />}
      <View style={styles.fill}>
        <View collapsable={false} aria-hidden={!ready} style={styles.fill}>
          {phase !== 'failed' && <Page key={starts} session={session} />}
        </View>
        {waiting && (
          <View style={StyleSheet.absoluteFill}>
            {phase === 'loading' ? (
              <Loading />
            ) : (
              <PlainEditor session={session} document={waiting} />
            )}
          </View>
        )}
      </View>
      {askingForLine && <GoToLineDialog session={session} />}
    </View>
  );
}

const Page = memo(function ({session}: {session: EditorSession}) {
  const {value: html, error} = useLoaded(loadEditorPage);
  const [follow] = useState(followPinches);
  const pinch = usePinchGesture({
    onActivate: ({scale}) => follow(scale, true),
    onUpdate: ({scale}) => follow(scale, false),
  });

  useLayoutEffect(() => {
    if (error !== undefined) {
      session.lost();
    }
  }, [session, error]);

  return (
    <GestureDetector gesture={pinch} touchAction="manipulation">
      <View collapsable={false} style={styles.fill}>
        {html !== undefined && (
          <PageView
            ref={session.page.view}
            name="editor"
            title="Code editor"
            html={html}
            isField
            onMessage={session.receive}
            onLost={session.lost}
          />
        )}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
});
