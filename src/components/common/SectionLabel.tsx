import {StyleSheet} from 'react-native';
import {space} from '../../theme';
import {Text} from './Text';

export function SectionLabel({children}: {children: string}) {
  return (
    <Text role="heading" variant="label" tone="inkFaint" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: space.m,
    marginLeft: 2,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
});
