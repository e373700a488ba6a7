import {expect, test} from '@playwright/test';
import {unzipSync} from 'fflate';
import {readFileSync} from 'node:fs';
import {zipOf} from '../../support/zips';
import {
  button,
  createProject,
  dialog,
  field,
  openApp,
  row,
  tap,
} from '../support/app';
import {setCode} from '../support/editor';
import {consoleLines, openConsole, previewPage} from '../support/preview';
import {exportAs, servePlainly} from '../support/transfer';
import {
  addFile,
  chooseFromMore,
  expectOpenFile,
  openFile,
  pickWith,
} from '../support/workspace';

const PHOTO = readFileSync('src/content/media/hills.jpg');

const importFiles = (page, files) =>
  pickWith(page, button(page, 'Import project').first(), files);

/** What a visitor sees, the widths of the photo and the backdrop included. */
const appearance = scope =>
  scope.locator('body').evaluate(async body => {
    const view = body.ownerDocument.defaultView;
    const {color, backgroundImage} = view.getComputedStyle(body);
    const backdrop = Object.assign(new view.Image(), {
      src: backgroundImage.slice(5, -2),
    });
    const pictures = [...body.querySelectorAll('img'), backdrop];
    await Promise.allSettled(pictures.map(picture => picture.decode()));
    return {
      text: body.innerText,
      color,
      widths: pictures.map(picture => picture.naturalWidth),
    };
  });

async function addPhotoTo(page, folder) {
  await chooseFromMore(page, 'Files');
  await tap(page, 'New folder');
  await field(page, 'Folder name').fill(folder);
  await field(page, 'Folder name').press('Enter');
  await tap(page, `Options for ${folder}`);
  await pickWith(page, button(dialog(page), 'Add from device'), {
    'me.jpg': PHOTO,
  });
}

test.beforeEach(({page}) => openApp(page));

test('a three-page site with a photo is the same once exported and served plainly', async ({
  page,
  context,
}) => {
  const pages = [
    ['index.html', 'Home', 'about.html'],
    ['about.html', 'Café', 'blog/post.html'],
    ['blog/post.html', 'Post', '../index.html'],
  ];
  await createProject(page, 'Hills');
  await addFile(page, 'css/site.css');
  await setCode(page, 'body { color: teal; background: url(../img/me.jpg) }');
  for (const [path, title, next] of pages) {
    const up = path.includes('/') ? '../' : '';
    await (path === 'index.html' ? openFile : addFile)(page, path);
    await setCode(
      page,
      `<link rel="stylesheet" href="${up}css/site.css"><h1>${title}</h1>
<a href="${next}">Next</a><img src="${up}img/me.jpg" width="99">`,
    );
  }
  await tap(page, 'Preview view');
  await openConsole(page);
  await expect(
    consoleLines(page).filter({hasText: 'img/me.jpg'}).first(),
  ).toBeVisible();

  await addPhotoTo(page, 'img');
  await expect(page.getByRole('dialog', {name: /me\.jpg/})).toBeVisible();
  await tap(dialog(page), 'Close');
  await tap(page.getByRole('dialog', {name: 'Files'}), 'Close');

  const previewed = [];
  for (const [path, title] of pages) {
    if (path !== 'index.html') {
      await previewPage(page).getByRole('link').tap();
      await page.getByRole('button', {name: /^Preview (?!view)/}).tap();
    }
    await expect(async () => {
      const seen = await appearance(previewPage(page));
      expect(seen.text).toContain(title);
      expect(seen.widths).not.toContain(0);
      previewed.push(seen);
    }).toPass();
  }

  const {name, bytes} = await exportAs(page, 'Zip');
  expect(name).toBe('Hills.zip');
  await servePlainly(unzipSync(bytes), async address => {
    const visitor = await context.newPage();
    await visitor.goto(`${address}index.html`);
    for (const [index, [path]] of pages.entries()) {
      await visitor.waitForURL(address + path);
      expect(await appearance(visitor)).toEqual(previewed[index]);
      await visitor.getByRole('link').click();
    }
  });
});

test('a zip from a Mac opens with its picture, and gets a new name the second time', async ({
  page,
}) => {
  const zip = zipOf({
    'site/index.html': '<img src="img/a.png">',
    'site/img/a.png': readFileSync('src/content/media/lemon.png'),
    '__MACOSX/._x': 'junk',
  });
  await importFiles(page, {'site.zip': zip});
  await expect(page.getByText('Skipped 1 system file.')).toBeVisible();
  await expectOpenFile(page, 'index.html');
  await tap(page, 'Preview view');
  await expect(previewPage(page).locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await tap(page, 'Back');

  await importFiles(page, {
    'site.zip': zip,
    'Poster.zip': zipOf({'poster.html': '<h1>Poster</h1>', 'plan.psd': ''}),
    'Late.zip': zip.subarray(0, 99),
  });
  await expect(dialog(page)).toContainText(
    /Imported 2 projects.*Late\.zip.*damaged.*Poster: plan\.psd.*cannot hold \.psd/,
  );
  await tap(page, 'Done');
  await expect(row(page, 'site 2')).toBeVisible();
  await row(page, 'Poster').tap();
  await tap(page, 'Preview view');
  await expect(page.getByText('Add index.html to preview.')).toBeVisible();
});
