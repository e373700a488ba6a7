import {AccessibilityInfo, type View, type ViewProps} from 'react-native';

/** Props that keep screen readers and the Tab key out of a view. */
export const outOfReach = (covered: boolean): ViewProps => ({
  'aria-hidden': covered,
});

/** Moves a screen reader to a sheet or dialog that has just opened. */
export function focusOverlay(view: View) {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

// A phone's screen reader finds its own way back, and Paper handles Back and the escape gesture.
export function rememberFocus() {}

export function returnFocus() {}

export const onEscape = (_listener: () => void) => () => {};
