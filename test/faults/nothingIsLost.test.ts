import fc from 'fast-check';
import {propertyRuns} from '../support/property';
import {ACTIONS, anyStep} from './actions';
import {pass, World} from './World';

jest.mock('../../src/native/files', () => ({}));
jest.useFakeTimers();

async function play(steps, seen) {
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
    jest.clearAllTimers();
    world.disk.db.close();
  }
}

test('under any faults, what was Saved or due is stored, and only in its own file', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.array(anyStep, {maxLength: 200, size: 'max'})),
      steps => play(steps, seen),
    ),
    propertyRuns(40),
  );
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
