import X from 'lucide-react-native/icons/x';
import {StyleSheet} from 'react-native';
import {Portal, Snackbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardUp} from '../../native/keyboard';
import {useOverlays} from '../../stores/overlays';
import {hideToast, useToast} from '../../stores/toasts';
import {CLEAR, space} from '../../theme';
import {Button} from './Button';
import {IconButton} from './IconButton';
import {Surface} from './Surface';
import {Text} from './Text';

const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 9000;

/** The foot of the screen holds a sheet's fields, and the line being typed. */
function usePlacement() {
  const {top} = useSafeAreaInsets();
  const keyboardUp = useKeyboardUp();
  const overlaid = useOverlays(({open}) => open.length > 0);
  return keyboardUp || overlaid ? [styles.high, {top}] : styles.low;
}

export function Toasts() {
  const placement = usePlacement();
  const toast = useToast(state => state.toast);
  if (!toast) {
    return null;
  }
  const {id, message, action} = toast;
  // A new portal for each toast puts it above whatever sheet is open.
  return (
    <Portal key={id}>
      <Snackbar
        visible
        duration={action ? SHOWN_WITH_ACTION_MS : SHOWN_MS}
        onDismiss={hideToast}
        elevation={0}
        wrapperStyle={[styles.wrapper, placement]}
        style={styles.shell}
        contentStyle={styles.content}
      >
        <Surface
          kind="floating"
          radius="medium"
          border="brand"
          style={styles.toast}
        >
          <Text role="alert" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Button
              compact
              label={action.label}
              variant="tinted"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
          <IconButton
            label="Hide message"
            glyph={X}
            variant="plain"
            onPress={hideToast}
          />
        </Surface>
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: {maxWidth: 560, alignSelf: 'center'},
  // Clear of the bottom tabs, the editor's strips and a lesson's buttons.
  low: {bottom: 78},
  high: {bottom: 'auto'},
  // Paper times and places the toast; the Surface inside gives it the theme's finish.
  shell: {backgroundColor: CLEAR},
  content: {marginHorizontal: 0, marginVertical: 0},
  toast: {
    paddingLeft: space.l,
    paddingRight: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  message: {flex: 1, marginVertical: space.m},
});
