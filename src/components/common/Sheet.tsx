import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {Animated, Platform, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardUp, useWindowSize} from '../../native/keyboard';
import {space} from '../../theme';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';
import {Surface} from './Surface';
import {Text} from './Text';
import {useBack} from './useBack';
import {usePullDown} from './usePullDown';

interface SheetProps {
  title: string;
  /** Tall, unpadded and not scrolling: for a child that is its own list. */
  holdsList?: boolean;
  /** That list stays as it is, so the sheet need be no taller. */
  snug?: boolean;
  actions?: ReactNode;
  /** Stays in sight while the rest scrolls. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({
  title,
  holdsList,
  snug,
  actions,
  footer,
  onClose,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const keyboardUp = useKeyboardUp();
  const paddingBottom = (keyboardUp ? 0 : insets.bottom) + HIDDEN_FOOT;
  const listHeight = useWindowSize().height * 0.65;
  const {pull, grip} = usePullDown(onClose);
  useBack(onClose);

  return (
    <Overlay
      title={title}
      rise={120}
      maxWidth={560}
      placement={styles.placement}
      onClose={onClose}
    >
      <Animated.View
        style={[styles.shrinks, {transform: [{translateY: pull}]}]}
      >
        <Surface
          kind="floating"
          radius="sheet"
          style={[styles.shrinks, {paddingBottom}]}
        >
          {!keyboardUp && (
            <View {...grip} style={styles.grip}>
              <Surface kind="field" radius="full" style={styles.handle} />
            </View>
          )}
          <View style={styles.header}>
            <View {...grip} style={[styles.grip, styles.title]}>
              <Text role="heading" variant="heading" numberOfLines={1}>
                {title}
              </Text>
            </View>
            {actions}
            <IconButton
              label="Close"
              glyph={X}
              variant="plain"
              onPress={onClose}
            />
          </View>
          {holdsList ? (
            <View
              style={[
                styles.shrinks,
                snug ? {maxHeight: listHeight} : {height: listHeight},
              ]}
            >
              {children}
            </View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.content}>{footer}</View>}
        </Surface>
      </Animated.View>
    </Overlay>
  );
}

// The lower corners sit below the screen's edge.
const HIDDEN_FOOT = 28;

const styles = StyleSheet.create({
  placement: {
    justifyContent: 'flex-end',
    marginBottom: -HIDDEN_FOOT,
    paddingTop: space.s,
  },
  shrinks: {flexShrink: 1},
  handle: {width: 38, borderWidth: 2, marginTop: space.s, alignSelf: 'center'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.page,
    paddingRight: space.s,
  },
  grip: {
    justifyContent: 'center',
    ...Platform.select({
      web: {touchAction: 'none', userSelect: 'none' as const},
    }),
  },
  title: {flex: 1, alignSelf: 'stretch'},
  content: {
    paddingHorizontal: space.page,
    paddingTop: space.xs,
    paddingBottom: space.m,
    gap: space.s,
  },
});
