import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {Overlay} from './Overlay';
import {Surface} from './Surface';
import {Text} from './Text';
import {useBack} from './useBack';

interface DialogProps {
  title: string;
  buttons: ReactNode;
  /** Without it, only the buttons close the dialog. */
  onClose?(): void;
  children: ReactNode;
}

export function Dialog({title, buttons, onClose, children}: DialogProps) {
  useBack(onClose);
  return (
    <Overlay
      title={title}
      rise={12}
      maxWidth={480}
      placement={styles.placement}
      onClose={onClose}
    >
      <Surface kind="floating" style={styles.dialog}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
        <View style={styles.buttons}>{buttons}</View>
      </Surface>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  placement: {paddingHorizontal: space.page, paddingVertical: space.s},
  dialog: {flexShrink: 1},
  content: {padding: space.page, gap: space.m},
  buttons: {
    paddingHorizontal: space.page,
    paddingBottom: space.l,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.s,
  },
});
