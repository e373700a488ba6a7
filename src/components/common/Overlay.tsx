import {useEffect, useState, type ReactNode} from 'react';
import {
  Animated,
  Easing,
  Platform,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useReducedMotion} from '../../theme';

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
  return (
    <Portal>
      <Modal
        visible
        dismissable={onClose !== undefined}
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={placement}
        contentContainerStyle={[styles.container, {maxWidth}]}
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
    width: '100%',
    maxHeight: '100%',
    alignSelf: 'center',
    shadowOpacity: 0,
  },
  shrinks: {flexShrink: 1},
});
