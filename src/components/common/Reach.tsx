import {StyleSheet, View, type Insets} from 'react-native';

/** Widens the touch target that it is in. Unlike `hitSlop`, it works in browsers too. */
export function Reach({top = 0, right = 0, bottom = 0, left = 0}: Insets) {
  const beyond = {top: -top, right: -right, bottom: -bottom, left: -left};
  return <View collapsable={false} style={[styles.over, beyond]} />;
}

const styles = StyleSheet.create({
  over: {position: 'absolute'},
});
