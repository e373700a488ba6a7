function spread({touches}: TouchEvent) {
  const [a, b] = [touches[0], touches[1]];
  return a && b ? Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY) : 0;
}

/** The app's own recogniser does not always see touches that land on a web view. */
export function watchPinches(report: (scale: number, first: boolean) => void) {
  let pinch: AbortController | undefined;

  function start(first: TouchEvent) {
    pinch?.abort();
    const startingSpread = spread(first);
    if (startingSpread === 0) {
      return;
    }
    const move = (event: Event) => {
      const scale = spread(event as TouchEvent) / startingSpread;
      if (scale > 0) {
        report(scale, false);
      }
    };
    pinch = new AbortController();
    // A line that is redrawn under a finger keeps its moves, which no longer bubble.
    for (const {target} of Array.from(first.touches)) {
      target.addEventListener('touchmove', move, {
        passive: true,
        signal: pinch.signal,
      });
    }
    report(1, true);
  }

  document.addEventListener('touchstart', start, {passive: true});
}
