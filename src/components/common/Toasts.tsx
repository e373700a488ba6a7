import {StyleSheet} from 'react-native';
import {Portal, Snackbar} from 'react-native-paper';
import {hideToast, useToast} from '../../stores/toasts';
import {useTheme} from '../../theme';
import {Text, textStyle} from './Text';

const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 9000;

export function Toasts() {
  const toast = useToast(state => state.toast);
  const theme = useTheme();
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
        action={
          action && {...action, labelStyle: textStyle(theme, 'title', 'onTint')}
        }
        elevation={0}
        wrapperStyle={styles.placement}
        style={[styles.toast, {borderColor: theme.colors.edge}]}
      >
        <Text role="alert">{message}</Text>
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // Clear of the bottom tabs, the key row and a lesson's buttons.
  placement: {bottom: 68, maxWidth: 560, alignSelf: 'center'},
  toast: {borderWidth: 1},
});
