import { Inflate, ZipPassThrough } from 'fflate';

import type { AdvanceProgress } from '@/lib/async/create-progress-tracker';

import { assertIntact, decodeEntry } from './backup-error';
import { MAX_BUFFERED_BYTES, MAX_LINE_BYTES } from './backup-limits';
import { concatBytes } from './concat-bytes';
import {
  type ByteSource,
  locateEntryData,
  readRange,
  STORED_METHOD,
  type ZipEntry,
} from './zip-directory';

const CHUNK_BYTES = 64 * 1024;
// Deflated data can expand a thousandfold, so it is read in smaller chunks.
const DEFLATED_CHUNK_BYTES = 16 * 1024;
const LINE_FEED = 0x0a;

/** Passes the entry's unpacked bytes to `onChunk`, then verifies their size and checksum. */
async function streamEntry(
  source: ByteSource,
  entry: ZipEntry,
  onChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const dataOffset = await locateEntryData(source, entry);
  const { name, packedByteCount, unpackedByteCount } = entry;
  const isDeflated = entry.method !== STORED_METHOD;
  const readByteCount = isDeflated ? DEFLATED_CHUNK_BYTES : CHUNK_BYTES;
  const inflatedChunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => inflatedChunks.push(chunk));
  // fflate exposes its CRC-32 only through the stream that writes an entry.
  const checksum = new ZipPassThrough(name);
  checksum.ondata = () => undefined;

  for (let offset = 0; offset < packedByteCount; offset += readByteCount) {
    const byteCount = Math.min(readByteCount, packedByteCount - offset);
    let bytes = await readRange(source, dataOffset + offset, byteCount);
    if (isDeflated) {
      decodeEntry(name, () => inflater.push(bytes, offset + byteCount === packedByteCount));
      bytes = concatBytes(inflatedChunks.splice(0));
    }
    assertIntact(checksum.size + bytes.length <= unpackedByteCount, `${name} exceeds its size`);

    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      const chunk = bytes.subarray(start, start + CHUNK_BYTES);
      checksum.push(chunk);
      await onChunk(chunk);
    }
  }

  checksum.push(new Uint8Array(), true);
  assertIntact(
    checksum.size === unpackedByteCount && checksum.crc === entry.crc,
    `${name} does not match its checksum`,
  );
}

export async function readEntryBytes(
  source: ByteSource,
  entry: ZipEntry,
  advanceProgress?: AdvanceProgress,
): Promise<Uint8Array> {
  const { name, unpackedByteCount } = entry;
  assertIntact(unpackedByteCount <= MAX_BUFFERED_BYTES, `${name} has ${unpackedByteCount} bytes`);
  const chunks: Uint8Array[] = [];
  await streamEntry(source, entry, async (chunk) => {
    chunks.push(chunk);
    await advanceProgress?.(chunk.length);
  });
  return concatBytes(chunks);
}

function decodeText(bytes: Uint8Array): string {
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}

export async function readEntryJson(source: ByteSource, entry: ZipEntry): Promise<unknown> {
  const bytes = await readEntryBytes(source, entry);
  return decodeEntry(entry.name, () => JSON.parse(decodeText(bytes)));
}

/** Passes the values of a JSON Lines entry to `onValues` in batches. */
export async function streamEntryJsonLines(
  source: ByteSource,
  entry: ZipEntry,
  onValues: (values: unknown[]) => Promise<void>,
  advanceProgress?: AdvanceProgress,
): Promise<void> {
  let partialLine: Uint8Array = new Uint8Array();

  async function parseLines(bytes: Uint8Array): Promise<void> {
    const values = decodeEntry(entry.name, () =>
      decodeText(bytes)
        .split('\n')
        .filter((line) => line.trim() !== '')
        .map((line): unknown => JSON.parse(line)),
    );
    if (values.length > 0) await onValues(values);
  }

  await streamEntry(source, entry, async (chunk) => {
    // A line feed byte never occurs inside a UTF-8 sequence, so whole lines decode on their own.
    const bytes = concatBytes([partialLine, chunk]);
    const completeByteCount = bytes.lastIndexOf(LINE_FEED) + 1;
    partialLine = bytes.subarray(completeByteCount);
    assertIntact(partialLine.length <= MAX_LINE_BYTES, `${entry.name} has an overlong line`);
    await parseLines(bytes.subarray(0, completeByteCount));
    await advanceProgress?.(chunk.length);
  });
  await parseLines(partialLine);
}
