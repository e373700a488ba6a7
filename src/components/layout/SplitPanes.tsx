import {useRef, useState, type ReactNode} from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import {useKeyboardUp} from '../../native/keyboard';
import type {PanesShown} from '../../stores/panes';
import {useTheme} from '../../theme';
import {Reach} from '../common';
import {useLayout} from './useLayout';

const SMALLEST_SHARE = 0.2;
const SCREEN_READER_STEP = 0.1;
const ADJUSTMENTS = [{name: 'increment'}, {name: 'decrement'}];

const FIRST_SHARES = {neither: 0.5, first: 0.8, second: 0.25, narrow: 0.68};

// Around the grip, and clear of a bar's buttons below or of the typing above.
const REACH = {
  upright: {top: 24, bottom: 24, left: 26, right: 14},
  level: {top: 29, bottom: 11, left: 24, right: 24},
  typing: {top: 5, bottom: 35, left: 24, right: 24},
};

const bounded = (share: number) =>
  Math.min(1 - SMALLEST_SHARE, Math.max(SMALLEST_SHARE, share));

interface SplitPanesProps {
  show: PanesShown;
  first: ReactNode;
  second: ReactNode;
  /** The pane that needs more height for now. Each choice keeps its own divider place. */
  favour?: 'neither' | 'first' | 'second';
  /** Side by side there is little width, so the first pane starts with most of it. */
  narrow?: boolean;
}

/** Two panes that stay mounted, stacked or side by side, with a divider that drags. */
export function SplitPanes({
  show,
  first,
  second,
  favour = 'neither',
  narrow,
}: SplitPanesProps) {
  const {colors, radius} = useTheme();
  const across = useLayout().wide;
  const stackedReach = useKeyboardUp() ? REACH.typing : REACH.level;
  const [shares, setShares] = useState(FIRST_SHARES);
  const favouredAcross = narrow ? 'narrow' : 'neither';
  const favoured = across ? favouredAcross : favour;
  const share = shares[favoured];
  const setShare = (next: number) => setShares({...shares, [favoured]: next});
  const [dragging, setDragging] = useState(false);
  const grabOffset = useRef(0);
  const size = useRef({width: 1, height: 1});

  const positionOf = ({nativeEvent}: GestureResponderEvent) =>
    across
      ? nativeEvent.pageX / size.current.width
      : nativeEvent.pageY / size.current.height;

  const pane = (content: ReactNode, hidden: boolean, part: number) => (
    <View
      collapsable={false}
      aria-hidden={hidden}
      style={[
        styles.fill,
        show === 'both' && {flex: part},
        hidden && styles.hidden,
        // A frame under the pointer would swallow the rest of a drag.
        (hidden || dragging) && styles.untouchable,
      ]}
    >
      {content}
    </View>
  );

  return (
    <View
      style={[styles.fill, across && styles.across]}
      onLayout={({nativeEvent}) => (size.current = nativeEvent.layout)}
    >
      {pane(first, show === 'second', share)}
      {show === 'both' && (
        <View
          accessible
          role="slider"
          aria-label="Divider"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(share * 100)}
          accessibilityActions={ADJUSTMENTS}
          onAccessibilityAction={({nativeEvent}) => {
            const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
            setShare(bounded(share + sign * SCREEN_READER_STEP));
          }}
          // Unless it can take focus, Chromium hands its touches to a nearby button.
          tabIndex={-1}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={event => {
            grabOffset.current = share - positionOf(event);
            setDragging(true);
          }}
          onResponderMove={event =>
            setShare(bounded(grabOffset.current + positionOf(event)))
          }
          onResponderRelease={() => setDragging(false)}
          onResponderTerminate={() => setDragging(false)}
          style={[
            styles.divider,
            across ? styles.upright : styles.level,
            {backgroundColor: colors.panel, borderColor: colors.line},
          ]}
        >
          <View
            style={[
              across ? styles.uprightGrip : styles.levelGrip,
              {
                backgroundColor: dragging ? colors.brand : colors.edge,
                borderRadius: radius.small,
              },
            ]}
          >
            <Reach {...(across ? REACH.upright : stackedReach)} />
          </View>
        </View>
      )}
      {pane(second, show === 'first', 1 - share)}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, overflow: 'hidden'},
  across: {flexDirection: 'row'},
  // `display: 'none'` would make iOS destroy the native views inside.
  hidden: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0,
    ...Platform.select({web: {visibility: 'hidden'}}),
  },
  // iOS would end the typing in such a pane, and never touches an unseen one anyway.
  untouchable: {pointerEvents: Platform.OS === 'ios' ? 'auto' : 'none'},
  divider: {
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    ...Platform.select({
      web: {touchAction: 'none', userSelect: 'none' as const},
    }),
  },
  level: {height: 14, borderTopWidth: 1},
  upright: {width: 14, borderLeftWidth: 1, borderRightWidth: 1},
  levelGrip: {width: 38, height: 4},
  uprightGrip: {width: 4, height: 38},
});
