// Looks for text whose reading time grows faster than its length. It goes by
// the clock, so it belongs to `npm run fuzz` and not to the tests.
import fc from 'fast-check';
import {READERS} from './readers';
import {jumble} from './scraps';

const LENGTH = 20_000;
const SUSPECT_MS = 12;
const TIMES_LONGER = 4;
// Linear work takes 4 times as long, and quadratic work 16.
const MOST_TIMES_SLOWER = 10;
const HARMLESS_MS = 150;

async function processorTime(work) {
  const start = process.cpuUsage();
  await work();
  return process.cpuUsage(start).user / 1000;
}

async function probe(read, type, [head, unit, tail]) {
  const time = length => {
    const text = head + unit.repeat(length / unit.length) + tail;
    return processorTime(() => read(type, text));
  };
  let short = await time(LENGTH);
  if (short < SUSPECT_MS) {
    return undefined;
  }
  let long = Infinity;
  for (let round = 0; round < 2; round++) {
    short = Math.min(short, await time(LENGTH));
    long = Math.min(long, await time(LENGTH * TIMES_LONGER));
    if (long < Math.max(HARMLESS_MS, short * MOST_TIMES_SLOWER)) {
      return undefined;
    }
  }
  return `${Math.round(short)} ms grew to ${Math.round(long)} ms`;
}

async function search(seconds) {
  const end = Date.now() + seconds * 1000;
  let texts = 0;
  while (Date.now() < end) {
    for (const [type, readers] of Object.entries(READERS)) {
      const around = jumble(type, 0, 2);
      const shapes = fc.tuple(around, jumble(type, 1, 2), around);
      const [shape] = fc.sample(fc.noBias(shapes), 1);
      texts++;
      for (const read of readers) {
        const fault = await probe(read, type, shape).catch(String);
        if (fault) {
          console.log(
            `${read.name}, ${type} ${JSON.stringify(shape)}: ${fault}`,
          );
          process.exitCode = 1;
        }
      }
    }
  }
  console.log(`Timed ${texts} texts of the form [head, repeated part, tail].`);
}

search(Number(process.argv[2]));
