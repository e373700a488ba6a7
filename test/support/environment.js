const {TestEnvironment} = require('jest-environment-node');

let loading;

// sqlite-wasm is an ES module that Jest's own loader cannot run.
const loadSqlite = () =>
  (loading ??= import('@sqlite.org/sqlite-wasm').then(sqlite =>
    sqlite.default(),
  ));

module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.loadSqlite = loadSqlite;
  }
};
