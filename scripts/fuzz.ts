import {spawnSync} from 'node:child_process';
import {parseArgs} from 'node:util';

const {values} = parseArgs({
  options: {seconds: {type: 'string', default: '5'}},
});
const seconds = Number(values.seconds);
if (!(seconds > 0 && seconds <= 100)) {
  console.error('--seconds is the time for each property: from 1 to 100.');
  process.exit(2);
}

const PROPERTY_TESTS = [
  'test/fuzz',
  'test/faults',
  'test/domain/checks/properties',
  'test/domain/references',
  'test/domain/tree',
  'test/pages/preview',
  'test/stores/transfer/(backup|refusals)',
];

const passes = (...command: string[]) =>
  spawnSync(process.execPath, command, {
    stdio: 'inherit',
    env: {...process.env, FUZZ_SECONDS: String(seconds)},
  }).status === 0;

const results = [
  passes(require.resolve('jest/bin/jest'), '--runInBand', ...PROPERTY_TESTS),
  passes('--import', 'tsx', 'test/fuzz/growth.ts', String(seconds * 10)),
];
process.exitCode = results.every(Boolean) ? 0 : 1;
