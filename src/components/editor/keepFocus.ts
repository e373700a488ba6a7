/**
 * Spread on a button that acts on the code. A browser would move the focus to
 * the button, and so close the keyboard; phones leave it where it is.
 */
export const KEEP_FOCUS: object = {
  onMouseDown: (event: {preventDefault(): void}) => event.preventDefault(),
};
