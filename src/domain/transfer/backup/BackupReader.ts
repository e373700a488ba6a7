import {utf8toString} from '@exodus/bytes/utf8.js';
import {getDotPath, safeParse, type GenericSchema} from 'valibot';
import {isBinaryFile} from '../../project/fileTypes';
import {Cancelled, type Slices} from '../../slices';
import {describeSize} from '../../text/wording';
import type {ByteSource} from '../bytes';
import {bytesToBase64} from '../fileContent';
import {refuseFor} from '../refusals';
import type {ZipEntry} from '../zip/directory';
import {entryProblem, openZip, type OpenZip} from '../zip/read';
import {damaged} from '../zip/source';
import {
  AnyIndex,
  BACKUP_FORMAT,
  BackupIndex,
  MOST_PROJECT_BYTES,
  ProjectListing,
} from './format';
import {BACKUP_PATHS} from './paths';

function valid<Value>(schema: GenericSchema<Value>, data: unknown): Value {
  const result = safeParse(schema, data, {abortEarly: true});
  if (!result.success) {
    const place = getDotPath(result.issues[0]) ?? 'a list';
    throw new Error(`It is damaged: ${place} is not valid.`);
  }
  return result.output;
}

export function checkBackupSize(name: string, bytes: number) {
  if (bytes > MOST_PROJECT_BYTES) {
    throw new Error(
      `“${name}” is over ${describeSize(MOST_PROJECT_BYTES)}, the most that a backup holds of one project.`,
    );
  }
}

/** Reads a backup one part at a time, trusting none of it. */
export class BackupReader {
  private constructor(
    private readonly zip: OpenZip,
    private readonly entries: Map<string, ZipEntry>,
  ) {}

  static async open(source: ByteSource, slices: Slices) {
    const zip = await openZip(source);
    const entries = await zip.list(slices);
    entries.forEach(entry => refuseFor(entryProblem(entry)));
    const byName = new Map(entries.map(entry => [entry.name, entry]));
    if (!byName.has(BACKUP_PATHS.index)) {
      throw new Error(
        'It is not a Tagwren backup. For a zipped site, use Import project.',
      );
    }
    return new BackupReader(zip, byName);
  }

  async index(slices: Slices): Promise<BackupIndex> {
    const data = await this.json(BACKUP_PATHS.index, slices);
    if (valid(AnyIndex, data).format > BACKUP_FORMAT) {
      throw new Error('A newer Tagwren made it. Update the app to restore it.');
    }
    return valid(BackupIndex, data);
  }

  async listing(project: number, slices: Slices): Promise<ProjectListing> {
    return valid(
      ProjectListing,
      await this.json(BACKUP_PATHS.project(project), slices),
    );
  }

  size = (path: string) => this.entry(path).size;

  /** Exactly as it was stored: unlike an import, nothing is tidied. */
  async content(path: string, slices: Slices): Promise<string> {
    checkBackupSize(path, this.size(path));
    const bytes = await this.zip.read(this.entry(path), slices.part(0, 2, 3));
    try {
      return isBinaryFile(path)
        ? await bytesToBase64(bytes, slices.part(2, 1, 3))
        : utf8toString(bytes);
    } catch (error) {
      throw error instanceof Cancelled ? error : damaged();
    }
  }

  private entry(path: string): ZipEntry {
    const entry = this.entries.get(path);
    if (!entry) {
      throw damaged();
    }
    return entry;
  }

  private async json(path: string, slices: Slices): Promise<unknown> {
    const text = await this.content(path, slices.part(0, 0, 1));
    try {
      return JSON.parse(text);
    } catch {
      throw damaged();
    }
  }
}
