import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {StyleSheet} from 'react-native';
import {space} from '../../../theme';
import {Bar, IconButton, Text} from '../../common';

const STEPS = [
  {step: -1, word: 'Previous', glyph: ChevronUp},
  {step: 1, word: 'Next', glyph: ChevronDown},
];

interface StepperProps {
  status: string;
  /** Completes the buttons' names: "Next match". */
  noun: string;
  line: 'top' | 'bottom';
  disabled?: boolean;
  onStep(step: number): void;
}

export function Stepper({status, noun, line, disabled, onStep}: StepperProps) {
  return (
    <Bar line={line} style={styles.bar}>
      <Text role="status" variant="small" tone="inkSoft" style={styles.status}>
        {status}
      </Text>
      {STEPS.map(({step, word, glyph}) => (
        <IconButton
          key={word}
          label={`${word} ${noun}`}
          glyph={glyph}
          variant="plain"
          disabled={disabled}
          onPress={() => onStep(step)}
        />
      ))}
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: {paddingLeft: space.m, paddingRight: space.xs},
  status: {flex: 1},
});
