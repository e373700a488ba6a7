import {StyleSheet} from 'react-native';
import version from '../../assets/generated/version';
import {space} from '../../theme';
import {Surface, Text} from '../common';
import {Mark} from '../layout';

export function AboutCard() {
  return (
    <Surface style={styles.card}>
      <Mark size={60} />
      <Text variant="display">Tagwren</Text>
      <Text variant="small" tone="inkFaint">
        Version {version}
      </Text>
      <Text tone="inkSoft" style={styles.promise}>
        Write, preview and learn HTML, CSS and JavaScript. There is no account,
        and your work stays on this device until you share it.
      </Text>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.xl,
    marginBottom: space.s,
    alignItems: 'center',
    gap: space.xs,
  },
  promise: {marginTop: space.s, textAlign: 'center'},
});
