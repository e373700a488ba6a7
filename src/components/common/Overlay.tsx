import {
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  Animated,
  Easing,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {
  focusOverlay,
  onEscape,
  outOfReach,
  rememberFocus,
} from '../../native/focus';
import {hideKeyboard, useWindowSize} from '../../native/keyboard';
import {stackOverlay, useOverlays} from '../../stores/overlays';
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
  const id = useId();
  const covered = useOverlays(({open}) => open.slice(0, -1).includes(id));
  // Runs before the portal mounts, so a field in here can still take the focus.
  useLayoutEffect(() => {
    rememberFocus();
    hideKeyboard();
    return stackOverlay(id);
  }, [id]);
  useEffect(
    () => (covered ? undefined : onClose && onEscape(onClose)),
    [covered, onClose],
  );

  return (
    <Portal>
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        {...outOfReach(covered)}
      >
        <Modal
          visible
          dismissable={onClose !== undefined}
          onDismiss={onClose}
          overlayAccessibilityLabel="Dismiss"
          style={placement}
          contentContainerStyle={[styles.container, {width}]}
        >
          <Rising title={title} rise={rise} covered={covered}>
            {children}
          </Rising>
        </Modal>
      </View>
    </Portal>
  );
}

function Rising({
  title,
  rise,
  covered,
  children,
}: Pick<OverlayProps, 'title' | 'rise' | 'children'> & {covered: boolean}) {
  const view = useRef<View>(null);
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

  useEffect(() => {
    if (view.current && !covered) {
      focusOverlay(view.current);
    }
  }, [covered]);

  return (
    <Animated.View
      ref={view}
      tabIndex={-1}
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.panel, {transform: [{translateY}]}]}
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
  // It takes the focus only to be read from its start, so it needs no ring.
  panel: {flexShrink: 1, outlineStyle: 'solid', outlineWidth: 0},
});
