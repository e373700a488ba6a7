/** On a phone the screens cover the whole window, system bars included. */
export const setWindowColors: (light: string, dark: string) => void = () => {};
