import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import {memo, useEffect, useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import type {TextType} from '../../domain/project/fileTypes';
import {useEditorState, type EditorSession} from '../../stores/editor';
import {TOUCH_TARGET, useTheme} from '../../theme';
import {Bar, Icon, IconButton, Tappable, Text} from '../common';
import {KEEP_FOCUS} from './keepFocus';
import {keysFor, type RowKey} from './keys';

const HOLD_MS = 300;
const REPEAT_MS = 60;

/** The keys that phones bury. It shows itself while the code has the focus. */
export function KeyRow({session}: {session: EditorSession}) {
  const {colors} = useTheme();
  const language = useEditorState(session, state =>
    state.focused && state.phase === 'ready' && !state.readOnly
      ? state.language
      : null,
  );
  return (
    language && (
      <Bar line="top" role="toolbar" aria-label="Key row" {...KEEP_FOCUS}>
        <Keys key={language} session={session} language={language} />
        <View style={[styles.pinned, {borderColor: colors.line}]}>
          <IconButton
            label="Hide keyboard"
            glyph={KeyboardOff}
            variant="plain"
            onPress={() => session.run('blur')}
          />
        </View>
      </Bar>
    )
  );
}

function Keys({
  session,
  language,
}: {
  session: EditorSession;
  language: TextType;
}) {
  const keys = useMemo(() => keysFor(language), [language]);
  return (
    <FlatList
      horizontal
      data={keys}
      keyExtractor={({label}) => label}
      renderItem={({item}) => <Key session={session} {...item} />}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.keys}
    />
  );
}

const Key = memo(
  ({
    session,
    label,
    glyph,
    command,
    press,
    repeats,
  }: RowKey & {session: EditorSession}) => {
    const [held, setHeld] = useState(false);

    useEffect(() => {
      if (held && press) {
        session.pressKey(press);
        const timer = setInterval(() => session.pressKey(press), REPEAT_MS);
        return () => clearInterval(timer);
      }
    }, [session, held, press]);

    function act() {
      if (command) {
        session.run(command);
      } else if (press) {
        session.pressKey(press);
      } else {
        session.typeText(label);
      }
    }

    return (
      <Tappable
        aria-label={label}
        kind="control"
        radius="small"
        faceStyle={styles.key}
        onPress={act}
        {...(repeats && {
          delayLongPress: HOLD_MS,
          onLongPress: () => setHeld(true),
          onPressOut: () => setHeld(false),
        })}
      >
        {glyph ? (
          <Icon glyph={glyph} size={16} tone="ink" />
        ) : (
          <Text
            variant="code"
            maxFontSizeMultiplier={1.4}
            style={styles.symbol}
          >
            {label}
          </Text>
        )}
      </Tappable>
    );
  },
);

const styles = StyleSheet.create({
  keys: {paddingHorizontal: 3, paddingVertical: 1},
  key: {
    width: TOUCH_TARGET - 5,
    height: 36,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  symbol: {fontSize: 16},
  pinned: {borderLeftWidth: 1},
});
