// The history gets an entry for each thing that Back can close, as that opens:
// browsers skip entries that are added without a tap. Closing by a button leaves
// its entry for the next thing to use, since going back could move a frame instead.

const closers: (() => void)[] = [];
let screens = {count: 0, goBack() {}};

const depthNow = (): number => history.state?.depth ?? 0;
let depth = depthNow();

function addEntries() {
  while (depth < screens.count + closers.length) {
    history.pushState({depth: ++depth}, '');
  }
}

window.addEventListener('popstate', () => {
  const before = depth;
  depth = depthNow();
  if (depth >= before) {
    return;
  }
  if (screens.count + closers.length === 0) {
    history.back();
    return;
  }
  (closers.at(-1) ?? screens.goBack)();
  // For a dialog that stayed open, or a leap over several entries.
  setTimeout(addEntries);
});

export function onBack(close: () => void): () => void {
  const closer = () => close();
  closers.push(closer);
  addEntries();
  return () => closers.splice(closers.indexOf(closer), 1);
}

export function setScreensBehind(count: number, goBack: () => void) {
  screens = {count, goBack};
  addEntries();
}
