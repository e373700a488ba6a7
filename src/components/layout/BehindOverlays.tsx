import {useEffect, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {outOfReach, returnFocus} from '../../native/focus';
import {useOverlays} from '../../stores/overlays';

/** The screens, which are out of reach while a sheet or dialog is open. */
export function BehindOverlays({children}: PropsWithChildren) {
  const covered = useOverlays(({open}) => open.length > 0);
  useEffect(() => (covered ? returnFocus : undefined), [covered]);
  return (
    // Were it flattened while uncovered, each sheet would re-parent the native views.
    <View collapsable={false} style={styles.fill} {...outOfReach(covered)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
