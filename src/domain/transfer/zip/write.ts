import {Zip, ZipDeflate, ZipPassThrough} from 'fflate';
import {isBinaryFile} from '../../project/fileTypes';
import {inPieces, type Slices} from '../../slices';
import {joinBytes, PIECE_BYTES, type ByteSink} from '../bytes';

const DEFLATE_PIECE_BYTES = 32 * 1024;
// A hash table of 64 KB, as zlib's. Left to itself, fflate makes one of 2 MB for each file.
const MEMORY_LEVEL = 3;

// Marked as made on Unix, since some tools take any DOS name for a code page.
const UNIX = 3;
const FILE_ATTRIBUTES = 0o100644 * 0x10000;
const FOLDER_ATTRIBUTES = 0o40755 * 0x10000 + 0x10;

/** A zip holds no year outside these, and a phone's clock can say anything. */
const zipTime = (time: string) =>
  Math.min(Date.UTC(2099, 1), Math.max(Date.UTC(1980, 1), Date.parse(time)));

/** Writes a zip as it goes, holding one file at a time. Await each call. */
export class ZipWriter {
  private waiting: Uint8Array[] = [];
  private waitingBytes = 0;
  private failure: Error | null = null;
  private readonly zip = new Zip((error, piece) => {
    if (error) {
      this.failure = error;
    } else {
      this.waiting.push(piece);
      this.waitingBytes += piece.length;
    }
  });

  constructor(private readonly sink: ByteSink) {}

  async addFile(path: string, bytes: Uint8Array, time: string, slices: Slices) {
    // Pictures, fonts and media are compressed already.
    const level = isBinaryFile(path) ? 0 : 3;
    const entry = new ZipDeflate(path, {level, mem: MEMORY_LEVEL});
    this.begin(entry, FILE_ATTRIBUTES, time);
    await inPieces(bytes.length, DEFLATE_PIECE_BYTES, slices, (start, end) => {
      entry.push(bytes.subarray(start, end));
      return this.flush(PIECE_BYTES);
    });
    entry.push(new Uint8Array(), true);
  }

  addFolder(path: string, time: string) {
    const entry = new ZipPassThrough(`${path}/`);
    this.begin(entry, FOLDER_ATTRIBUTES, time);
    entry.push(new Uint8Array(), true);
  }

  async finish() {
    this.zip.end();
    await this.flush(0);
  }

  private begin(
    entry: ZipDeflate | ZipPassThrough,
    attrs: number,
    time: string,
  ) {
    this.zip.add(Object.assign(entry, {os: UNIX, attrs, mtime: zipTime(time)}));
  }

  private async flush(least: number) {
    if (this.failure) {
      throw this.failure;
    }
    if (this.waitingBytes >= least) {
      const bytes = joinBytes(this.waiting);
      this.waiting = [];
      this.waitingBytes = 0;
      await this.sink(bytes);
    }
  }
}
