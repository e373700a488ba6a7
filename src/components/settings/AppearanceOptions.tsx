import {StyleSheet, useColorScheme, View} from 'react-native';
import {chooseLook} from '../../domain/appearance';
import type {DarkMode, ThemeId} from '../../domain/settings';
import {changeSettings, useSettings} from '../../stores/settings';
import {space, THEMES, useTheme} from '../../theme';
import {
  Choices,
  chosenProps,
  namedByTitle,
  SectionLabel,
  Surface,
  Tappable,
  Text,
  type Choice,
} from '../common';
import {ControlRow} from './OptionRows';
import {ThemeMiniature} from './ThemeMiniature';

const THEME_ROWS: Choice<ThemeId>[][] = [
  [
    {value: 'dark', label: 'Dark'},
    {value: 'glass', label: 'Glassmorphism'},
  ],
  [
    {value: 'neon', label: 'Neon'},
    {value: 'terminal', label: 'Terminal'},
    {value: 'doodle', label: 'Doodle'},
  ],
];

const DARK_MODE_CHOICES: Choice<DarkMode>[] = [
  {value: 'system', label: 'Follow system'},
  {value: 'on', label: 'On'},
  {value: 'off', label: 'Off'},
];

function ThemeOption({value, label}: Choice<ThemeId>) {
  const {radius} = useTheme();
  const systemIsLight = useColorScheme() === 'light';
  const chosen = useSettings(settings => settings.theme === value);
  const look = useSettings(({darkMode}) =>
    chooseLook({theme: value, darkMode}, systemIsLight),
  );
  const naming = namedByTitle(label, undefined, chosenProps(chosen));
  return (
    <Tappable
      {...naming.control}
      kind={chosen ? 'selected' : 'card'}
      border={chosen ? 'brand' : 'line'}
      radius="large"
      style={styles.option}
      faceStyle={styles.face}
      onPress={() => changeSettings({theme: value})}
    >
      <ThemeMiniature theme={THEMES[look]} radius={radius.medium} />
      <Text
        variant="label"
        tone={chosen ? 'onTint' : 'inkSoft'}
        {...naming.title}
        style={[naming.title.style, styles.label]}
      >
        {label}
      </Text>
    </Tappable>
  );
}

export function AppearanceOptions() {
  const isDark = useSettings(settings => settings.theme === 'dark');
  const darkMode = useSettings(settings => settings.darkMode);
  return (
    <>
      <SectionLabel>Theme</SectionLabel>
      {THEME_ROWS.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(choice => (
            <ThemeOption key={choice.value} {...choice} />
          ))}
        </View>
      ))}
      {isDark && (
        <Surface>
          <ControlRow label="Dark mode">
            <Choices
              label="Dark mode"
              choices={DARK_MODE_CHOICES}
              value={darkMode}
              onChange={mode => changeSettings({darkMode: mode})}
            />
          </ControlRow>
        </Surface>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.s},
  option: {flex: 1},
  face: {padding: 5, paddingBottom: 7, gap: 6},
  label: {textAlign: 'center'},
});
