import {useCallback, useMemo, useRef, useState} from 'react';
import {FlatList, StyleSheet, View, type NativeScrollEvent} from 'react-native';
import {consoleRows, type ConsoleRow} from '../../stores/preview';
import {space} from '../../theme';
import {Text, TreeRow} from '../common';
import {ConsoleInput} from './ConsoleInput';
import {ConsoleLine} from './ConsoleLine';
import type {SessionProps} from './props';
import {useConsoleEntries} from './useConsoleEntries';

/** Keeps the newest line in sight, until the user scrolls up or opens one. */
function useFollowEnd() {
  const list = useRef<FlatList<ConsoleRow>>(null);
  return useMemo(() => {
    let following = true;
    let lastOffset = 0;
    return {
      list,
      stopFollowing: () => (following = false),
      onGrow(_width: number, height: number) {
        if (following) {
          list.current?.scrollToOffset({offset: height, animated: false});
        }
      },
      onScroll({nativeEvent}: {nativeEvent: NativeScrollEvent}) {
        const {contentOffset, contentSize, layoutMeasurement} = nativeEvent;
        const below =
          contentSize.height - layoutMeasurement.height - contentOffset.y;
        following =
          below < space.xl || (following && contentOffset.y >= lastOffset);
        lastOffset = contentOffset.y;
      },
    };
  }, []);
}

interface ConsolePanelProps extends SessionProps {
  /** False leaves all the room to the output. */
  input?: boolean;
}

export function ConsolePanel({
  session,
  input = true,
  onJump,
}: ConsolePanelProps) {
  const entries = useConsoleEntries(session);
  const [open, setOpen] = useState<ReadonlySet<string>>(new Set());
  const rows = useMemo(() => consoleRows(entries, open), [entries, open]);
  const {list, stopFollowing, onGrow, onScroll} = useFollowEnd();

  const toggle = useCallback(
    (key: string) => {
      stopFollowing();
      setOpen(before => {
        const after = new Set(before);
        return after.delete(key) ? after : after.add(key);
      });
    },
    [stopFollowing],
  );

  const renderRow = ({item: row}: {item: ConsoleRow}) =>
    'entry' in row ? (
      <ConsoleLine
        entry={row.entry}
        expanded={row.expanded}
        onToggle={toggle}
        onJump={onJump}
      />
    ) : (
      <View role="listitem">
        <TreeRow
          depth={row.depth + 1}
          expanded={row.expanded}
          onPress={() => toggle(row.key)}
        >
          <Text
            variant="code"
            tone="inkSoft"
            numberOfLines={2}
            style={styles.detail}
          >
            {row.text}
          </Text>
        </TreeRow>
      </View>
    );

  return (
    <View style={styles.fill}>
      {rows.length > 0 ? (
        <FlatList
          ref={list}
          role="list"
          aria-label="Console output"
          tabIndex={0}
          data={rows}
          renderItem={renderRow}
          windowSize={5}
          keyboardShouldPersistTaps="always"
          onContentSizeChange={onGrow}
          onScroll={onScroll}
        />
      ) : (
        <Text variant="small" tone="inkFaint" style={styles.empty}>
          Errors and console.log() messages appear here.
        </Text>
      )}
      {input && <ConsoleInput session={session} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  detail: {flex: 1, fontSize: 12, lineHeight: 16},
  empty: {flex: 1, padding: space.m},
});
