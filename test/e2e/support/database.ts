import {expect} from '@playwright/test';
import {openApp} from './app';

/** Leaves the app for an empty page of its origin, where `window.databaseFile` is its file. */
export async function visitDatabaseFile(page) {
  await page.route('**/empty', route =>
    route.fulfill({contentType: 'text/html', body: ''}),
  );
  await page.goto('/empty');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('.tagwren');
    const folder = await pool.getDirectoryHandle('.opaque');
    for await (const handle of folder.values()) {
      const start = await (await handle.getFile()).slice(0, 12).text();
      if (start === '/tagwren.db\0') {
        window.databaseFile = handle;
      }
    }
  });
}

/** Keeps everyone else out of the file, until `window.writer` is closed. */
export const holdDatabaseFile = page =>
  expect(() =>
    page.evaluate(async () => {
      window.writer = await window.databaseFile.createWritable({
        keepExistingData: true,
      });
    }),
  ).toPass();

// Each file of the pool starts with a header of its own.
const POOL_HEADER_BYTES = 4096;

/** The app finds these bytes as its database when it next opens. */
export async function installDatabase(page, bytes) {
  await openApp(page);
  await visitDatabaseFile(page);
  await holdDatabaseFile(page);
  await page.evaluate(
    async ([position, base64]) => {
      const data = Uint8Array.from(window.atob(base64), letter =>
        letter.charCodeAt(0),
      );
      await window.writer.truncate(position);
      await window.writer.write({type: 'write', position, data});
      await window.writer.close();
    },
    [POOL_HEADER_BYTES, bytes.toString('base64')],
  );
}

export async function readDatabase(page) {
  await visitDatabaseFile(page);
  const text = await page.evaluate(async position => {
    const file = await window.databaseFile.getFile();
    const bytes = new Uint8Array(await file.slice(position).arrayBuffer());
    return Array.from(bytes, byte => String.fromCharCode(byte)).join('');
  }, POOL_HEADER_BYTES);
  return Buffer.from(text, 'latin1');
}
