import {openRepository} from '../../../src/storage';
import {faults} from './faults';
import {files} from './files';
import {formats} from './formats';
import {projects} from './projects';
import {records} from './records';
import {stages} from './stages';
import {tables} from './tables';
import {texts} from './texts';
import {versions} from './versions';

/** What every repository does. `open` gives an empty one. */
export function repositoryContract(open) {
  describe('projects', () => projects(open));
  describe('files', () => files(open));
  describe('versions', () => versions(open));
  describe('other records', () => records(open));
  describe('stages', () => stages(open));
  describe('texts', () => texts(open));
}

/** The same over a driver, and what only SQLite can show. `openDriver` may be given a file's bytes. */
export function driverContract(openDriver) {
  repositoryContract(async () => openRepository(await openDriver()));
  describe('tables', () => tables(openDriver));
  describe('formats', () => formats(openDriver));
  describe('faults', () => faults(openDriver));
}
