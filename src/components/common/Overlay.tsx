import {useEffect, useLayoutEffect, useState, type ReactNode} from 'react';
import {
  Animated,
  Easing,
  Platform,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {hideKeyboard, useWindowSize} from '../../native/keyboard';
import {space, useReducedMotion} from '../../theme';

interface OverlayProps {
  title: string;
  /** How far it slides up as it appears. */
  rise: number;
  placement: StyleProp<ViewStyle>;
  maxWidth: number;
  onClose?(): void;
  children: ReactNode;
}

/** What sheets and dialogs share. Mount it to show it. */
export function Overlay({
  title,
  rise,
  placement,
  maxWidth,
  onClose,
  children,
}: OverlayProps) {
  // On iOS Paper centres one view and would give `maxWidth` to another.
  const roomy = useWindowSize().width > maxWidth + 2 * space.page;
  const width = roomy ? maxWidth : '100%';
  // Runs before the portal mounts, so a field in here can still take the focus.
  useLayoutEffect(() => hideKeyboard(), []);

  return (
    <Portal>
      <Modal
        visible
        dismissable={onClose !== undefined}
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={placement}
        contentContainerStyle={[styles.container, {width}]}
      >
        <Rising title={title} rise={rise}>
          {children}
        </Rising>
      </Modal>
    </Portal>
  );
}

function Rising({
  title,
  rise,
  children,
}: Pick<OverlayProps, 'title' | 'rise' | 'children'>) {
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : rise));

  useEffect(() => {
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return slide.stop;
  }, [translateY]);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.shrinks, {transform: [{translateY}]}]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    maxHeight: '100%',
    alignSelf: 'center',
    shadowOpacity: 0,
  },
  shrinks: {flexShrink: 1},
});
