import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Terminal from 'lucide-react-native/icons/terminal';
import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useKeyboardUp} from '../../native/keyboard';
import {tally, usePreview} from '../../stores/preview';
import {space, TOUCH_TARGET, useTheme} from '../../theme';
import {Bar, Icon, namedByTitle, Text} from '../common';
import {ConsolePanel} from './ConsolePanel';
import type {SessionProps} from './props';
import {useConsoleEntries} from './useConsoleEntries';

/** Goes under a preview, in the same column. */
export const ConsoleStrip = memo(function ({session, onJump}: SessionProps) {
  const {colors} = useTheme();
  const open = usePreview(session, state => state.consoleOpen);
  const minHeight = useKeyboardUp() ? 36 : TOUCH_TARGET;
  const entries = useConsoleEntries(session);
  const summary = tally(entries);
  const glimpse =
    entries.find(({level}) => level === 'error') ?? entries[entries.length - 1];
  const naming = namedByTitle('Console', summary?.text, {
    'aria-expanded': open,
  });

  return (
    <View style={open && styles.open}>
      <Pressable
        {...naming.control}
        onPress={() => session.store.setState({consoleOpen: !open})}
      >
        {({pressed}) => (
          <Bar
            line="top"
            style={[
              styles.bar,
              {minHeight},
              pressed && {backgroundColor: colors.pressed},
            ]}
          >
            <Icon glyph={Terminal} size={14} tone="inkFaint" />
            <Text variant="small" tone="inkSoft" {...naming.title}>
              Console
            </Text>
            <Text
              variant="small"
              tone={glimpse?.level === 'error' ? 'bad' : 'inkFaint'}
              numberOfLines={1}
              style={styles.glimpse}
            >
              {!open && glimpse?.text.slice(0, 200)}
            </Text>
            {summary && (
              <Text variant="small" tone={summary.tone}>
                {summary.text}
              </Text>
            )}
            <Icon
              glyph={open ? ChevronDown : ChevronUp}
              size={14}
              tone="inkFaint"
            />
          </Bar>
        )}
      </Pressable>
      {open && <ConsolePanel session={session} onJump={onJump} />}
    </View>
  );
});

const styles = StyleSheet.create({
  open: {height: 280, maxHeight: '65%'},
  bar: {paddingHorizontal: space.m, gap: space.s},
  glimpse: {flex: 1},
});
