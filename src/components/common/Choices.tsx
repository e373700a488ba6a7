import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {chosenProps} from './chosen';
import {Icon, type Glyph} from './Icon';
import {Tappable} from './Tappable';
import {Text} from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  glyph?: Glyph;
}

interface ChoicesProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row of chips of which one is chosen. */
export function Choices<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoicesProps<Value>) {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      {choices.map(choice => {
        const chosen = choice.value === value;
        const tone = chosen ? 'onTint' : 'inkSoft';
        return (
          <Tappable
            key={choice.label}
            {...chosenProps(chosen)}
            kind={chosen ? 'selected' : 'chip'}
            radius="small"
            faceStyle={styles.chip}
            onPress={() => onChange(choice.value)}
          >
            {choice.glyph && (
              <Icon glyph={choice.glyph} size={14} tone={tone} />
            )}
            <Text variant="label" tone={tone}>
              {choice.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: space.xs,
  },
  chip: {
    minHeight: 30,
    paddingHorizontal: space.m,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
