/** Tells a screen reader which button of a group is the current one. */
export const chosenProps = (selected: boolean) => ({
  accessibilityState: {selected},
  'aria-pressed': selected,
});
