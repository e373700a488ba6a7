import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardUp} from '../../native/keyboard';
import {CONTENT_WIDTH, space, useTheme} from '../../theme';
import {Backdrop} from '../common';

/** The theme's backdrop, with the content clear of notches and system bars. */
export function Screen({children}: PropsWithChildren) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const frame = {
    backgroundColor: colors.page,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: useKeyboardUp() ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, frame]}>
      <Backdrop />
      {children}
    </View>
  );
}

export function ScrollPage({children}: PropsWithChildren) {
  return <ScrollView {...PAGE_LIST}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    padding: space.page,
    gap: space.s,
  },
});

/** Spread on a FlatList to lay it out like a ScrollPage. */
export const PAGE_LIST = {
  contentContainerStyle: styles.column,
  keyboardShouldPersistTaps: 'handled',
} as const;
