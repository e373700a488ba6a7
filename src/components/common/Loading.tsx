import {useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme';

// Most loads end sooner, and a spinner that flashes makes them feel slower.
const QUIET_MS = 250;

export function Loading() {
  const {colors} = useTheme();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), QUIET_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.centre}>
      {slow && <ActivityIndicator aria-label="Loading" color={colors.brand} />}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
