#!/usr/bin/env node
import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {runCommand} from './command';
import {fromRoot} from './output';
import {serveSite} from './siteServer';

// Fixed, because a browser keeps each port's data apart.
const USUAL_PORT = 4747;
const LAST_PORT = 65535;

const USAGE = `Usage: tagwren [--port N]

Serves Tagwren to this computer, on port ${USUAL_PORT} unless another is given.
Your browser keeps your work by port, so use the same one each time.`;

function readPort(text: string) {
  if (!/^\d+$/.test(text) || Number(text) > LAST_PORT) {
    throw new Error(`--port takes a number up to ${LAST_PORT}, not "${text}".`);
  }
  return Number(text);
}

const portTaken = (port: number) =>
  new Error(
    `Port ${port} is in use, perhaps by Tagwren itself. Stop that program, or choose a port with --port N.\n` +
      'Work saved under one port does not show under another.',
  );

runCommand(async () => {
  const {values} = parseArgs({
    options: {
      port: {type: 'string', default: String(USUAL_PORT)},
      help: {type: 'boolean', short: 'h'},
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const port = readPort(values.port);
  const site = fromRoot('dist/web');
  if (!existsSync(join(site, 'index.html'))) {
    throw new Error('There is no build to serve. Run `npm run build:web`.');
  }
  const {url} = await serveSite(site, port).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'EADDRINUSE' ? portTaken(port) : error;
    },
  );
  console.log(`Tagwren is at ${url}\nPress Ctrl+C to stop.`);
});
