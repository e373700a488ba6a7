import FileCode from 'lucide-react-native/icons/file-code';
import OctagonPause from 'lucide-react-native/icons/octagon-pause';
import ServerOff from 'lucide-react-native/icons/server-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {ColorName} from '../../domain/appearance';
import type {Stop} from '../../protocol/previewReports';
import {describeStop} from '../../protocol/previewStops';
import {usePreview, type PreviewSession} from '../../stores/preview';
import {space, useTheme} from '../../theme';
import {Button, Icon, Text, type Glyph} from '../common';
import type {SessionProps} from './props';

const MOST_PAGES_OFFERED = 6;

type Cover =
  | {kind: 'php'}
  | {kind: 'no page'; pages: string[]}
  | {kind: 'stopped'; stop: Stop}
  | {kind: 'failed'; failure: string};

/** What shows in place of the page, if anything. */
export function useCover(
  session: PreviewSession,
  php?: boolean,
): Cover | undefined {
  const pages = usePreview(session, state => state.pages);
  const path = usePreview(session, state => state.address.path);
  const stop = usePreview(session, state => state.stop);
  const failure = usePreview(session, state => state.failure);
  if (php) {
    return {kind: 'php'};
  }
  if (pages && !pages.includes(path)) {
    return {kind: 'no page', pages};
  }
  if (failure !== null) {
    return {kind: 'failed', failure};
  }
  return stop ? {kind: 'stopped', stop} : undefined;
}

interface MessageProps {
  glyph: Glyph;
  tone?: ColorName;
  title: string;
  detail: string;
  children?: ReactNode;
}

/** Smaller than an empty state, since half a phone's screen must hold it. */
function Message({
  glyph,
  tone = 'onTint',
  title,
  detail,
  children,
}: MessageProps) {
  const {colors} = useTheme();
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={[StyleSheet.absoluteFill, {backgroundColor: colors.floating}]}
      contentContainerStyle={styles.centre}
    >
      <View role="alert" style={styles.row}>
        <Icon glyph={glyph} size={20} tone={tone} />
        <Text variant="heading" style={styles.text}>
          {title}
        </Text>
      </View>
      <Text variant="small" tone="inkSoft" style={styles.text}>
        {detail}
      </Text>
      <View style={styles.row}>{children}</View>
    </ScrollView>
  );
}

export function PreviewCover({
  session,
  cover,
  onJump,
}: SessionProps & {cover: Cover}) {
  const reload = <Button label="Reload" onPress={session.run} />;
  switch (cover.kind) {
    case 'php':
      return (
        <Message
          glyph={ServerOff}
          title="PHP is not run in preview."
          detail="PHP needs a web server. Open another file to see your page."
        />
      );
    case 'no page':
      return (
        <Message
          glyph={FileCode}
          title="Add index.html to preview."
          detail={
            cover.pages.length > 0
              ? 'A site opens on that page. You can also preview another:'
              : 'A site opens on that page.'
          }
        >
          {cover.pages.slice(0, MOST_PAGES_OFFERED).map(page => (
            <Button
              key={page}
              compact
              variant="tinted"
              label={`Preview ${page}`}
              onPress={() => session.showPage(page)}
            />
          ))}
        </Message>
      );
    case 'failed':
      return (
        <Message
          glyph={TriangleAlert}
          tone="warn"
          title="The page could not be shown"
          detail={cover.failure}
        >
          {reload}
        </Message>
      );
    case 'stopped': {
      const {place} = cover.stop;
      return (
        <Message
          glyph={OctagonPause}
          tone="warn"
          title="Preview stopped"
          detail={describeStop(cover.stop)}
        >
          {place && onJump && (
            <Button
              variant="secondary"
              label={`Go to line ${place.line}`}
              onPress={() => onJump(place)}
            />
          )}
          {reload}
        </Message>
      );
    }
  }
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    padding: space.m,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.s,
  },
  text: {maxWidth: 290, textAlign: 'center'},
});
