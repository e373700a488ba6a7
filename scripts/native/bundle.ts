import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {join, relative, resolve, sep} from 'node:path';
import {describeSize} from '../../src/domain/text/wording';
import {fromRoot} from '../output';
import {strayFiles} from './strays';
import {packageFolder, reactNative, run} from './tools';

const HERMESC: Partial<Record<string, string>> = {
  'darwin arm64': 'osx-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'linux x64': 'linux64-bin/hermesc',
  'win32 arm64': 'win64-bin/hermesc.exe',
  'win32 x64': 'win64-bin/hermesc.exe',
};

const sizeOf = (path: string) => describeSize(statSync(path).size);

function filesIn(sourceMap: string) {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMap, 'utf8'),
  );
  return sources.map(source =>
    relative(fromRoot(), resolve(fromRoot(), source)).replaceAll(sep, '/'),
  );
}

async function compile(bundle: string) {
  const computer = `${process.platform} ${process.arch}`;
  const hermesc = HERMESC[computer];
  if (!hermesc) {
    return `NOT compiled, as there is no hermesc for ${computer}`;
  }
  const bytecode = `${bundle}.hbc`;
  await run(join(packageFolder('hermes-compiler'), 'hermesc', hermesc), [
    '-w',
    '-O',
    '-emit-binary',
    '-max-diagnostic-width=80',
    // Moves the debug information out of the bytecode, as Gradle does.
    '-output-source-map',
    `-out=${bytecode}`,
    bundle,
  ]);
  return `${sizeOf(bytecode)} as Hermes bytecode`;
}

/** Bundles and compiles as a release build does, and describes the result. */
export async function checkBundle(platform: string) {
  const folder = fromRoot('.cache/native');
  mkdirSync(folder, {recursive: true});
  const bundle = join(folder, `${platform}.bundle`);
  await reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  );
  const files = filesIn(`${bundle}.map`);
  const strays = strayFiles(files);
  if (strays.length > 0) {
    throw new Error(
      `The ${platform} bundle holds files that are not for phones:\n${strays.join('\n')}`,
    );
  }
  const compiled = await compile(bundle);
  return `${platform}: ${files.length} modules, ${sizeOf(bundle)} of JavaScript, ${compiled}`;
}
