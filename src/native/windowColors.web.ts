const KEY = 'tagwren.windowColors';

function paint(light: string, dark: string) {
  for (const [scheme, color] of Object.entries({light, dark})) {
    document.documentElement.style.setProperty(`--window-${scheme}`, color);
    document
      .querySelector(`meta[name="theme-color"][media*="${scheme}"]`)
      ?.setAttribute('content', color);
  }
}

/** Storage can be blocked or full, which costs only the first paint's colour. */
function withStorage<Result>(action: (storage: Storage) => Result) {
  try {
    return action(localStorage);
  } catch {
    return null;
  }
}

/** Colours the page behind the app and the browser's bars, for a light and a dark system. */
export function setWindowColors(light: string, dark: string) {
  paint(light, dark);
  withStorage(storage => storage.setItem(KEY, `${light} ${dark}`));
}

/** Shows the last visit's colours, long before the database can tell the theme. */
export function restoreWindowColors(firstLight: string, firstDark: string) {
  const [light = firstLight, dark = firstDark] =
    withStorage(storage => storage.getItem(KEY))?.split(' ') ?? [];
  paint(light, dark);
}
