import {
  filesOf,
  freshInstall,
  importFiles,
  sharedBy,
  toast,
} from '../../support/transfer';
import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';
import {Buffer} from 'node:buffer';
import {execFileSync, spawnSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createProject} from '../../../src/stores/projects';
import {discardDraft, holdDraft} from '../../../src/stores/drafts';
import {repository} from '../../../src/stores/repository';
import {exportFile, exportPage, exportZip} from '../../../src/stores/transfer';
import {fileHome} from '../../../src/stores/workspace/fileHome';
import {anyFiles} from '../../support/arbitraryFiles';
import {propertyRuns} from '../../support/property';

const noise = outputLength => createHash('shake128', {outputLength}).digest();

const projectOf = files =>
  createProject(
    'Demo',
    'blank',
    Object.entries(files).map(([name, content]) => ({name, content})),
  );

const zipped = project => sharedBy(() => exportZip(project));
const unzipped = async project =>
  unzipSync(new Uint8Array((await zipped(project)).bytes));

async function thereAndBack(project) {
  const {name, bytes} = await zipped(project);
  const [copy] = await importFiles({[name]: bytes});
  return filesOf(copy);
}

const singlePage = async project =>
  (await sharedBy(() => exportPage(project, 'index.html'))).bytes.toString();

let driver;
beforeEach(async () => {
  driver = await freshInstall();
});

test('export then import gives back the same files', () =>
  fc.assert(
    fc.asyncProperty(anyFiles, async files => {
      await freshInstall();
      const project = await createProject('Demo', 'blank', files);
      expect(await thereAndBack(project)).toEqual(
        Object.fromEntries(files.map(({name, content}) => [name, content])),
      );
    }),
    propertyRuns(),
  ));

test('files of many pieces come back whole', async () => {
  const files = {
    'a.txt': noise(300_000).toString('hex').replace(/a/g, 'é'),
    'b.json': '[1, 2]'.repeat(400_000),
    'c.png': noise(700_001).toString('base64'),
    'd.png': noise(65_536).toString('base64'),
  };
  expect(await thereAndBack(await projectOf(files))).toEqual(files);
});

// Windows has no unzip. CI installs it, and must never pass without it.
const withUnzip =
  spawnSync('unzip', ['-v']).error && !process.env.CI ? test.skip : test;

withUnzip('unzip unpacks an export', async () => {
  const picture = noise(200_000);
  const project = await projectOf({
    'é/文.css': 'p{}',
    'empty.js': '',
    'a.png': picture.toString('base64'),
  });
  await repository().files.change(
    project.id,
    {addFolders: ['spare']},
    project.updatedAt,
  );
  const cwd = mkdtempSync(join(tmpdir(), 'tagwren-'));
  try {
    writeFileSync(join(cwd, 'a.zip'), (await zipped(project)).bytes);
    execFileSync('unzip', ['-q', 'a.zip'], {
      cwd,
      env: {...process.env, LC_ALL: 'C.UTF-8'},
    });
    expect(readFileSync(join(cwd, 'é/文.css'), 'utf8')).toBe('p{}');
    expect(readFileSync(join(cwd, 'empty.js'), 'utf8')).toBe('');
    expect(readFileSync(join(cwd, 'a.png')).equals(picture)).toBe(true);
    expect(statSync(join(cwd, 'spare')).isDirectory()).toBe(true);
  } finally {
    rmSync(cwd, {recursive: true});
  }
});

test('Bootstrap and its licence go out where used, and are not stored on the way back', async () => {
  const project = await createProject('Shop', 'bootstrap');
  const files = await unzipped(project);
  expect(strFromU8(files['bootstrap/bootstrap.min.css'])).toContain(
    '.btn-primary',
  );
  expect(strFromU8(files['bootstrap/bootstrap.bundle.min.js'])).toContain(
    'Modal',
  );
  expect(strFromU8(files['bootstrap/LICENSE.txt'])).toContain('MIT License');
  expect(await singlePage(project)).toContain('Permission is hereby granted');
  expect(await thereAndBack(project)).toEqual(await filesOf(project));

  const plain = await createProject('Plain', 'landing');
  expect(Object.keys(await unzipped(plain))).toEqual([
    'index.html',
    'style.css',
    'script.js',
  ]);
  expect(await singlePage(plain)).not.toContain('Bootstrap');
});

test('a single file holds the user’s code and nothing else', async () => {
  const script =
    'console.log("a.png"); note.textContent = "a.png"; go("b.html", `${x}/${y}`);';
  const project = await projectOf({
    'index.html':
      '<link rel="stylesheet" href="a.css"><script src="a.js"></script>',
    'a.css': 'p { color: red }',
    'a.js': script,
    'a.png': 'AAAA',
    'b.html': 'Other',
    'private/notes.txt': 'Unrelated',
  });
  expect(await singlePage(project)).toBe(
    `<style>\np { color: red }\n</style><script>\n${script}\n</script>`,
  );
});

test('a single file names what is missing, and refuses to outgrow its limit', async () => {
  await singlePage(
    await projectOf({'index.html': '<img src="me.jpg"><img src="b.png">'}),
  );
  expect(toast()).toBe(
    'The page refers to me.jpg and 1 other file, which the project lacks.',
  );
  const repeats = await projectOf({
    'index.html': '<img src="a.png">'.repeat(1000),
    'a.png': Buffer.alloc(100_000).toString('base64'),
  });
  await expect(singlePage(repeats)).rejects.toThrow(
    'over 100 MB. Export a zip instead.',
  );
});

test('text that cannot be saved is exported all the same', async () => {
  const project = await projectOf({'css/a.css': 'old', 'b.js': ''});
  const [file] = await repository().files.list(project.id);
  const {draft} = await holdDraft(file.id, fileHome(file));
  driver.batch = () => Promise.reject(new Error('database or disk is full'));
  draft.replace('new');
  try {
    expect(await sharedBy(() => exportFile(file))).toEqual({
      name: 'a.css',
      mediaType: 'text/css',
      bytes: Buffer.from('new'),
    });
    expect(strFromU8((await unzipped(project))['css/a.css'])).toBe('new');
  } finally {
    discardDraft(file.id);
  }
});
