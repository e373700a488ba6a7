function spread({touches}: TouchEvent) {
  const [a, b] = [touches[0], touches[1]];
  return a && b ? Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY) : 0;
}

/** The app's own recogniser does not always see touches that land on a web view. */
export function watchPinches(report: (scale: number, first: boolean) => void) {
  let startingSpread = 0;
  const passive = {passive: true};
  document.addEventListener(
    'touchstart',
    event => {
      startingSpread = spread(event);
      if (startingSpread > 0) {
        report(1, true);
      }
    },
    passive,
  );
  document.addEventListener(
    'touchmove',
    event => {
      if (startingSpread > 0 && event.touches.length > 1) {
        report(spread(event) / startingSpread, false);
      }
    },
    passive,
  );
}
