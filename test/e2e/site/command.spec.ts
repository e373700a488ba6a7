import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {expect, test} from '@playwright/test';

const SERVE = ['--import', 'tsx', 'scripts/serve.ts'];

const refusal = (...args) => {
  const {status, stderr} = spawnSync(process.execPath, [...SERVE, ...args], {
    encoding: 'utf8',
    timeout: 60_000,
  });
  expect(status).toBe(1);
  return stderr;
};

test('the command prints a loopback address that serves the build and nothing above it', async ({
  request,
}) => {
  const server = spawn(process.execPath, [...SERVE, '--port', '0']);
  try {
    const [output] = await once(server.stdout, 'data');
    const [url] = /http:\/\/127\.0\.0\.1:\d+\//.exec(output);
    expect(await (await request.get(url)).text()).toContain('<title>Tagwren');
    const headers = {range: 'bytes=5-2'};
    expect((await request.get(url, {headers})).status()).toBe(200);
    for (const path of ['..%2f..%2fpackage.json', '%', '%00', 'gone.js']) {
      expect((await request.get(url + path)).status()).toBe(404);
    }
  } finally {
    server.kill();
  }
});

test('the command refuses a taken or impossible port, and says why', ({
  baseURL,
}) => {
  const {port} = new URL(baseURL);
  expect(refusal('--port', port)).toContain(`Port ${port} is in use`);
  expect(refusal('--port', '70000')).toContain('a number up to 65535');
  expect(refusal('--port=80a')).toContain('not "80a"');
});
