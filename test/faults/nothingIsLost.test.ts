import fc from 'fast-check';
import {propertyRuns} from '../support/property';
import {ACTIONS, anyStep} from './actions';
import {pass, World} from './World';

async function play(steps, seen) {
  // Only meanwhile, since fast-check's time limit needs the real clock.
  jest.useFakeTimers();
  const world = await World.create(seen);
  try {
    await pass(20);
    for (const [name, choice, pause] of steps) {
      await ACTIONS[name](world, choice);
      await pass(pause);
      world.check();
    }
    await world.settle();
  } finally {
    jest.useRealTimers();
    world.disk.db.close();
  }
}

test('under any faults, what was Saved or due is stored, and only in its own file', async () => {
  const seen = new Set();
  const runs = propertyRuns(40);
  let playing;
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.array(anyStep, {maxLength: 200, size: 'max'})),
      steps => (playing = play(steps, seen)),
    ),
    runs,
  );
  await playing;
  // A short fuzz may not get round to everything, but the seeded sessions must.
  if (!runs.seed) {
    return;
  }
  expect([...seen].sort()).toEqual([
    'brought back',
    'failed',
    'formatted',
    'killed before a save',
    'restored',
    'typed',
    'typed plainly',
    'waiting',
  ]);
});
