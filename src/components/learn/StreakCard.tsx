import Flame from 'lucide-react-native/icons/flame';
import {StyleSheet, View} from 'react-native';
import {ALL_ITEMS} from '../../content/course';
import {countDone} from '../../domain/learning/progress';
import {streakDays} from '../../domain/learning/streak';
import {useLearning} from '../../stores/learning';
import {space} from '../../theme';
import {IconTile, Surface, Text, useMinute} from '../common';
import {WeekRow} from './WeekRow';

export function StreakCard() {
  const streak = useLearning(state => state.streak);
  const done = useLearning(state => countDone(ALL_ITEMS, state.progress));
  // The tick only redraws: an item finished just after midnight is newer than it.
  useMinute();
  const now = Date.now();
  const days = streakDays(streak, now);

  return (
    <Surface style={styles.card}>
      <View style={styles.summary}>
        <IconTile glyph={Flame} tone={days > 0 ? 'warn' : 'onTint'} />
        <View style={styles.text}>
          <Text variant="display">{days}-day streak</Text>
          <Text variant="small" tone="inkFaint">
            Best {streak.best} · {done} completed
          </Text>
        </View>
      </View>
      <WeekRow now={now} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  // The week sits beside the summary where there is room, and under it on a phone.
  card: {
    padding: 14,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.m,
  },
  summary: {
    flexBasis: 220,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  text: {flex: 1},
});
