import {ScrollView, StyleSheet, View} from 'react-native';
import {usePreview} from '../../stores/preview';
import {space, TOUCH_TARGET} from '../../theme';
import {Bar, Text} from '../common';
import {BoxModel, describeArea} from './BoxModel';
import {PlaceLink} from './PlaceLink';
import type {SessionProps} from './props';

export function InspectCard({session, onJump}: SessionProps) {
  const inspecting = usePreview(session, state => state.inspecting);
  const element = usePreview(session, state => state.inspected);
  if (!inspecting) {
    return null;
  }
  if (!element) {
    return (
      <Bar line="top" style={styles.heading}>
        <Text role="alert" variant="small" tone="inkSoft">
          Tap anything in the page to inspect it.
        </Text>
      </Bar>
    );
  }

  const {label, box, place, written} = element;
  return (
    <View role="region" aria-label="Inspected element" style={styles.card}>
      <Bar line="top" style={styles.heading}>
        <Text
          variant="code"
          tone="keyword"
          numberOfLines={1}
          style={styles.shrink}
        >
          {label}
        </Text>
        <Text variant="caption" tone="inkFaint" style={styles.size}>
          {describeArea(box.width, box.height)}
        </Text>
        {place && !written && (
          <Text variant="caption" tone="inkFaint">
            inside
          </Text>
        )}
        {place && <PlaceLink place={place} onJump={onJump} />}
      </Bar>
      <ScrollView tabIndex={0} contentContainerStyle={styles.facts}>
        <BoxModel box={box} />
        <View style={styles.rules}>
          {element.styles.map(([name, value]) => (
            <Text key={name} selectable variant="code" tone="attribute">
              {name}: <Text variant="code">{value}</Text>
            </Text>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {height: 290, maxHeight: '68%'},
  heading: {
    minHeight: TOUCH_TARGET,
    paddingLeft: space.m,
    paddingRight: space.xs,
  },
  shrink: {flexShrink: 1},
  size: {flexGrow: 1, marginHorizontal: space.s},
  facts: {
    padding: space.m,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.m,
  },
  rules: {flexGrow: 1, flexShrink: 1, flexBasis: 260},
});
