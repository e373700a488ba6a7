import {execFile} from 'node:child_process';
import {dirname, join} from 'node:path';
import {promisify} from 'node:util';
import {fromRoot} from '../output';

export const packageFolder = (name: string) =>
  dirname(require.resolve(`${name}/package.json`));

/** Gives the program's output. If it fails, the error holds what it said. */
export async function run(program: string, args: string[]) {
  const options = {cwd: fromRoot(), maxBuffer: Infinity};
  return (await promisify(execFile)(program, args, options)).stdout;
}

export const reactNative = (...args: string[]) =>
  run(process.execPath, [
    join(packageFolder('react-native'), 'cli.js'),
    ...args,
  ]);
