import {Platform} from 'react-native';

/** Marks the current button of a group: "pressed" in ARIA, "selected" on phones. */
export const chosenProps = (chosen: boolean) =>
  Platform.OS === 'web' ? {'aria-pressed': chosen} : {'aria-selected': chosen};
