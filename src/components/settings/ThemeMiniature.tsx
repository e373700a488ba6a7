import {StyleSheet, View} from 'react-native';
import type {ColorName, Theme} from '../../domain/appearance';
import {space, ThemeContext} from '../../theme';
import {Backdrop, Surface, Text} from '../common';

const CODE_LINES: {tone: ColorName; width: `${number}%`}[] = [
  {tone: 'keyword', width: '55%'},
  {tone: 'string', width: '85%'},
  {tone: 'attribute', width: '40%'},
];

/** A tiny screen drawn with the real surfaces of another theme. */
export function ThemeMiniature({
  theme,
  radius,
}: {
  theme: Theme;
  radius: number;
}) {
  const {colors} = theme;
  return (
    <ThemeContext value={theme}>
      <View
        aria-hidden
        style={[
          styles.screen,
          {backgroundColor: colors.page, borderRadius: radius},
        ]}
      >
        <Backdrop />
        <View style={styles.top}>
          <Text variant="title" allowFontScaling={false}>
            Aa
          </Text>
          <Surface kind="button" radius="small" style={styles.button} />
        </View>
        <Surface radius="small" style={styles.card}>
          {CODE_LINES.map(({tone, width}) => (
            <View
              key={tone}
              style={[styles.line, {width, backgroundColor: colors[tone]}]}
            />
          ))}
        </Surface>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {padding: space.s, gap: 6, overflow: 'hidden'},
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  button: {width: 24, height: 14},
  card: {padding: space.s, gap: space.xs},
  line: {height: 3},
});
