const {randomUUID} = require('node:crypto');
const {TestEnvironment} = require('jest-environment-node');

let loading;

async function loadSqlite() {
  // Each failing statement throws; a warning on top would only fill the log.
  global.sqlite3ApiConfig = {warn() {}};
  return (await import('@sqlite.org/sqlite-wasm')).default();
}

/** A database in memory: a new one, or one whose file has these bytes. */
async function openWasmDatabase(bytes) {
  const {capi, oo1} = await (loading ??= loadSqlite());
  if (!bytes) {
    return new oo1.DB();
  }
  const path = `/${randomUUID()}.db`;
  capi.sqlite3_js_posix_create_file(path, new Uint8Array(bytes));
  return new oo1.DB(path);
}

// sqlite-wasm is an ES module that Jest's own loader cannot run.
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.openWasmDatabase = openWasmDatabase;
  }
};
