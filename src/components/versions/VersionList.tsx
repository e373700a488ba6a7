import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {FlatList, StyleSheet} from 'react-native';
import {LIMITS} from '../../domain/limits';
import type {VersionInfo} from '../../domain/project/files';
import {describeAge} from '../../domain/text/times';
import {
  describeMoment,
  REASON_TITLES,
} from '../../domain/versions/snapshotWording';
import {space} from '../../theme';
import {EmptyState, ListRow, Text, useMinute} from '../common';
import {PAGE_LIST} from '../layout';

const GLYPHS = {autosave: Clock, format: WandSparkles, restore: RotateCcw};

interface VersionListProps {
  versions: VersionInfo[];
  onOpen(version: VersionInfo): void;
}

export function VersionList({versions, onOpen}: VersionListProps) {
  const now = useMinute();
  if (versions.length === 0) {
    return (
      <EmptyState
        glyph={RotateCcwClock}
        title="No versions yet"
        message="Edit the file, and Tagwren keeps a copy as you start, every five minutes, and before Format or Restore."
      />
    );
  }
  return (
    <FlatList
      {...PAGE_LIST}
      data={versions}
      ListFooterComponent={
        <Text variant="small" tone="inkFaint" style={styles.note}>
          The newest {LIMITS.versionsPerFile} versions of each file are kept.
        </Text>
      }
      renderItem={({item}) => (
        <ListRow
          glyph={GLYPHS[item.reason]}
          title={describeMoment(item.createdAt, now)}
          detail={`${REASON_TITLES[item.reason]} · ${describeAge(item.createdAt, now)}`}
          onPress={() => onOpen(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  note: {marginTop: space.s, textAlign: 'center'},
});
