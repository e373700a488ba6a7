import {useWindowSize} from '../../native/keyboard';

/** Half of a phone's screen can be wider than tall, yet too narrow for two panes. */
const NARROWEST_LANDSCAPE = 520;

export function useLayout() {
  const {width, height} = useWindowSize();
  const tablet = width >= 900 && height >= 600;
  const landscape = width > height && width >= NARROWEST_LANDSCAPE;
  return {
    tablet,
    landscape,
    /** Panes go side by side. */
    wide: tablet || landscape,
  };
}
