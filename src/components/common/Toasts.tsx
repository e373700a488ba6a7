import {StyleSheet} from 'react-native';
import {Portal, Snackbar} from 'react-native-paper';
import {hideToast, useToast} from '../../stores/toasts';
import {CLEAR, space} from '../../theme';
import {Button} from './Button';
import {Surface} from './Surface';
import {Text} from './Text';

const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 9000;

export function Toasts() {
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
        wrapperStyle={styles.placement}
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
        </Surface>
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // Clear of the bottom tabs, the key row and a lesson's buttons.
  placement: {bottom: 68, maxWidth: 560, alignSelf: 'center'},
  // Paper times and places the toast; the Surface inside gives it the theme's finish.
  shell: {backgroundColor: CLEAR},
  content: {marginHorizontal: 0, marginVertical: 0},
  toast: {
    paddingLeft: space.l,
    paddingRight: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  message: {flex: 1, marginVertical: space.m},
});
