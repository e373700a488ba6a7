import {useEffect} from 'react';
import {chooseLook} from '../../domain/appearance';
import {setWindowColors} from '../../native/windowColors';
import {useSettings} from '../../stores/settings';
import {useStartup} from '../../stores/startup';
import {THEMES} from '../../theme';

const usePageColor = (systemIsLight: boolean) =>
  useSettings(
    settings => THEMES[chooseLook(settings, systemIsLight)].colors.page,
  );

/** Keeps what surrounds the app in the theme's colour, once the stored theme is known. */
export function useWindowColors() {
  const known = useStartup(startup => startup.phase === 'ready');
  const light = usePageColor(true);
  const dark = usePageColor(false);
  useEffect(() => {
    if (known) {
      setWindowColors(light, dark);
    }
  }, [known, light, dark]);
}
