import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {thisWeek} from '../../domain/learning/streak';
import {useLearning} from '../../stores/learning';
import {Icon, Surface, Text} from '../common';

export function WeekRow({now}: {now: number}) {
  const activeDates = useLearning(state => state.activeDates);
  return (
    <View style={styles.week}>
      {thisWeek(activeDates, now).map(({name, active, today}) => (
        <Surface
          key={name}
          accessible
          role="img"
          aria-label={`${name}: ${active ? 'practised' : 'no practice'}`}
          kind={active ? 'selected' : 'chip'}
          border={today ? 'brand' : undefined}
          radius="full"
          style={styles.day}
        >
          {active ? (
            <Icon glyph={Check} size={14} tone="onTint" />
          ) : (
            <Text variant="caption" tone={today ? 'ink' : 'inkFaint'}>
              {name[0]}
            </Text>
          )}
        </Surface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {
    flexBasis: 250,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  day: {width: 30, height: 30, alignItems: 'center', justifyContent: 'center'},
});
