import {
  Cancelled,
  inPieces,
  inTurn,
  startSlices,
} from '../../src/domain/slices';

let now;
beforeEach(() => {
  now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
});
afterEach(() => jest.restoreAllMocks());

test('other work gets a turn only once the slice is used up', async () => {
  const slices = startSlices();
  const other = jest.fn();
  setTimeout(other, 0);
  await slices.breathe();
  expect(other).not.toHaveBeenCalled();
  now += 20;
  await slices.breathe();
  expect(other).toHaveBeenCalled();
});

test('nested steps report their share of the whole, by weight', async () => {
  const reports = new Set();
  const slices = startSlices(done => reports.add(done));
  await inTurn(
    [100, 300],
    slices,
    (size, part) => inPieces(size, 100, part, () => (now += 250)),
    size => size,
  );
  expect([...reports]).toEqual([0.25, 0.5, 0.75, 1]);
});

test('progress is reported a few times a second, not after every slice', async () => {
  const reports = [];
  const slices = startSlices(done => reports.push(done));
  await inPieces(20, 1, slices, () => (now += 25));
  expect(reports).toEqual([0.5, 1]);
});

test('a cancel during a pause stops the work before its next step', async () => {
  const slices = startSlices();
  const step = jest.fn(() => (now += 20));
  setTimeout(slices.cancel, 0);
  await expect(inPieces(10, 1, slices, step)).rejects.toThrow(Cancelled);
  expect(step).toHaveBeenCalledTimes(1);
});
