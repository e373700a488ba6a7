import {Buffer} from 'node:buffer';

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

// Strings cross to native code as UTF-8, which has no lone surrogates.
const throughUtf8 = text => Buffer.from(text).toString();

const mapStrings = (values, change) =>
  values.map(value => (typeof value === 'string' ? change(value) : value));

/** SQLite 3.22.0 itself, as on Android 10: this release of sql.js is built from it. */
async function android(bytes) {
  const {Database} = require('sql.js/js/sql-memory-growth');
  const db = new Database(bytes);
  const bindText = text =>
    throughUtf8(text)
      .replace(/^[\ufeff\ufffe]/, '')
      .replace(/[\ufffe\uffff]/g, '\ufffd');

  return {
    close: () => db.close(),
    run(sql, params) {
      const keepsTypes = /^\s*(insert|update|delete)\s/i.test(sql);
      const values = keepsTypes
        ? params
        : params.map(value => String(value ?? ''));
      const statement = db.prepare(sql, mapStrings(values, bindText));
      const rows = [];
      try {
        while (statement.step()) {
          rows.push(statement.getAsObject());
        }
      } finally {
        statement.free();
      }
      const sizeOf = row => Buffer.byteLength(Object.values(row).join(''));
      if (rows.some(row => sizeOf(row) > CURSOR_WINDOW_BYTES)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return rows.length > 0 ? {rows} : {};
    },
  };
}

async function ios(bytes) {
  const db = await globalThis.openWasmDatabase(bytes);
  const bindText = text =>
    throughUtf8(text)
      .split('\0')[0]
      .replace(/^\ufeff/, '') || null;

  return {
    close: () => db.close(),
    run: (sql, params) => ({
      rows: db.exec(sql, {
        bind: mapStrings(params, bindText),
        rowMode: 'object',
        returnValue: 'resultRows',
      }),
    }),
  };
}

/** Real SQLite behind the worst that each system is known to do to values. */
export const phoneEngines = {android, ios};
