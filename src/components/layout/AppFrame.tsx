import {useEffect, useMemo, useState, type PropsWithChildren} from 'react';
import {AccessibilityInfo, StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {chooseLook} from '../../domain/appearance';
import {GestureRoot} from '../../native/GestureRoot';
import {AboveKeyboard} from '../../native/keyboard';
import {useSettings} from '../../stores/settings';
import {useStartup} from '../../stores/startup';
import {
  paperTheme,
  ReducedMotionContext,
  ThemeContext,
  THEMES,
} from '../../theme';
import {QuestionDialog, Toasts} from '../common';
import {BehindOverlays} from './BehindOverlays';
import {useWindowColors} from './useWindowColors';

function useSystemReducedMotion() {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduced,
    );
    return () => subscription.remove();
  }, []);
  return reduced;
}

/** What every screen sits in: theme, safe areas, keyboard room, dialogs, toasts. */
export function AppFrame({children}: PropsWithChildren) {
  const systemIsLight = useColorScheme() === 'light';
  const theme =
    THEMES[useSettings(settings => chooseLook(settings, systemIsLight))];
  useWindowColors();
  const themeKnown = useStartup(({phase}) => phase !== 'opening');
  // Shows behind the keyboard, where the window has the system's colour.
  const ground = themeKnown && {backgroundColor: theme.colors.page};
  const reducedMotion = useSystemReducedMotion();
  const paper = useMemo(
    () => paperTheme(theme, reducedMotion),
    [theme, reducedMotion],
  );

  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics} style={ground}>
        <ThemeContext value={theme}>
          <ReducedMotionContext value={reducedMotion}>
            <StatusBar
              barStyle={theme.dark ? 'light-content' : 'dark-content'}
            />
            <AboveKeyboard>
              <PaperProvider theme={paper}>
                <BehindOverlays>{children}</BehindOverlays>
                <QuestionDialog />
                <Toasts />
              </PaperProvider>
            </AboveKeyboard>
          </ReducedMotionContext>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
