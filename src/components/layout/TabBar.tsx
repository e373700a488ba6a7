import {StyleSheet} from 'react-native';
import {useKeyboardUp} from '../../native/keyboard';
import {space} from '../../theme';
import {Bar, Icon, Tappable, Text, type Glyph} from '../common';

interface TabBarProps<Name extends string> {
  tabs: readonly {name: Name; glyph: Glyph}[];
  currentIndex: number;
  onSelect(name: Name): void;
}

export function TabBar<Name extends string>({
  tabs,
  currentIndex,
  onSelect,
}: TabBarProps<Name>) {
  if (useKeyboardUp()) {
    return null;
  }
  return (
    <Bar role="tablist" line="top" style={styles.bar}>
      {tabs.map(({name, glyph}, index) => {
        const current = index === currentIndex;
        const tone = current ? 'onTint' : 'inkFaint';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={current}
            kind={current ? 'selected' : 'bare'}
            radius="large"
            style={styles.tab}
            faceStyle={styles.pill}
            onPress={() => onSelect(name)}
          >
            <Icon glyph={glyph} size={22} tone={tone} />
            <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.4}>
              {name}
            </Text>
          </Tappable>
        );
      })}
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    paddingHorizontal: space.s,
    justifyContent: 'center',
    gap: space.xs,
  },
  tab: {flex: 1, maxWidth: 160},
  pill: {minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 2},
});
