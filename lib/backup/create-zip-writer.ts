import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { assertWithinLimits } from './backup-error';
import { concatBytes } from './concat-bytes';

export type AppendBytes = (bytes: Uint8Array) => Promise<void>;

export type ZipWriter = {
  /** Adds an entry with the bytes that `writeContent` appends. Calls must not overlap. */
  addEntry: (
    name: string,
    compression: 'deflated' | 'stored',
    writeContent: (appendBytes: AppendBytes) => Promise<void>,
  ) => Promise<void>;
  finish: () => Promise<void>;
};

// Higher levels save little on rows of random ids, and Hermes runs the compressor interpreted.
const DEFLATE_LEVEL = 1;

/** Streams a zip to `appendOutput`. It rejects rather than write one too large to restore. */
export function createZipWriter(appendOutput: AppendBytes): ZipWriter {
  const outputChunks: Uint8Array[] = [];
  let streamError: Error | null = null;
  let fileByteCount = 0;
  let unpackedByteCount = 0;

  const zip = new Zip((error, chunk) => {
    if (error) streamError = error;
    else outputChunks.push(chunk);
  });

  async function flushOutput(): Promise<void> {
    if (streamError) throw streamError;
    const bytes = concatBytes(outputChunks.splice(0));
    fileByteCount += bytes.length;
    assertWithinLimits(fileByteCount, unpackedByteCount);
    if (bytes.length > 0) await appendOutput(bytes);
  }

  return {
    addEntry: async (name, compression, writeContent) => {
      const stream =
        compression === 'stored'
          ? new ZipPassThrough(name)
          : new ZipDeflate(name, { level: DEFLATE_LEVEL });
      zip.add(stream);
      await writeContent((bytes) => {
        unpackedByteCount += bytes.length;
        stream.push(bytes);
        return flushOutput();
      });
      stream.push(new Uint8Array(), true);
      await flushOutput();
    },
    finish: () => {
      zip.end();
      return flushOutput();
    },
  };
}
