// fflate's streaming `Unzip` finds entries by scanning for signatures, which also occur inside
// photos, and cannot seek. The central directory gives each entry's exact position and checksum.
import { strFromU8 } from 'fflate';

import { assertIntact, BackupError } from './backup-error';
import { MAX_BUFFERED_BYTES } from './backup-limits';

export type ByteSource = {
  byteCount: number;
  readBytes: (offset: number, byteCount: number) => Promise<Uint8Array>;
};

export type ZipEntry = {
  name: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  packedByteCount: number;
  unpackedByteCount: number;
  headerOffset: number;
};

export const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const MAX_DEFLATE_RATIO = 1032;

// Record layouts are those of the ZIP specification (APPNOTE.TXT, section 4.3).
const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 1;

export async function readRange(
  source: ByteSource,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  assertIntact(offset + byteCount <= source.byteCount, `offset ${offset} is past the end`);
  const bytes = await source.readBytes(offset, byteCount);
  assertIntact(bytes.length === byteCount, `read ${bytes.length} of ${byteCount} bytes`);
  return bytes;
}

async function readView(source: ByteSource, offset: number, byteCount: number): Promise<DataView> {
  const bytes = await readRange(source, offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function assertNotZip64(fieldValues: number[]): void {
  if (fieldValues.includes(ZIP64_MARKER)) throw new BackupError('unsupportedZip', 'ZIP64 fields');
}

/** Locates the central directory through the end record, which a comment may follow. */
async function readDirectoryView(source: ByteSource): Promise<DataView> {
  assertIntact(source.byteCount > 0, 'the file is empty');
  const tailByteCount = Math.min(source.byteCount, END_RECORD.byteCount + MAX_COMMENT_BYTES);
  const tail = await readView(source, source.byteCount - tailByteCount, tailByteCount);

  for (let offset = tailByteCount - END_RECORD.byteCount; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) !== END_RECORD.signature) continue;
    const byteCount = tail.getUint32(offset + 12, true);
    const directoryOffset = tail.getUint32(offset + 16, true);
    assertNotZip64([byteCount, directoryOffset]);
    assertIntact(byteCount <= MAX_BUFFERED_BYTES, `the directory has ${byteCount} bytes`);
    return readView(source, directoryOffset, byteCount);
  }

  const head = await readRange(source, 0, Math.min(source.byteCount, 4));
  const isTruncatedZip = 'PK\x03\x04'.startsWith(strFromU8(head, true));
  throw new BackupError(isTruncatedZip ? 'damaged' : 'foreignFile', 'no zip end record');
}

export async function listZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  const view = await readDirectoryView(source);
  const entries: ZipEntry[] = [];

  for (let offset = 0; offset < view.byteLength;) {
    const nameOffset = offset + DIRECTORY_HEADER.byteCount;
    assertIntact(
      nameOffset <= view.byteLength && view.getUint32(offset, true) === DIRECTORY_HEADER.signature,
      `no directory header at offset ${offset}`,
    );
    const nameByteCount = view.getUint16(offset + 28, true);
    const extraByteCount = view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
    const nextOffset = nameOffset + nameByteCount + extraByteCount;
    assertIntact(nextOffset <= view.byteLength, `the header at offset ${offset} is truncated`);

    const nameBytes = new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameByteCount);
    const entry = {
      // Windows PowerShell writes backslashes as separators.
      name: strFromU8(nameBytes).replaceAll('\\', '/'),
      isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
      method: view.getUint16(offset + 10, true),
      crc: view.getInt32(offset + 16, true),
      packedByteCount: view.getUint32(offset + 20, true),
      unpackedByteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    assertNotZip64([entry.packedByteCount, entry.unpackedByteCount, entry.headerOffset]);
    assertIntact(
      entry.method !== DEFLATE_METHOD ||
        entry.unpackedByteCount <= entry.packedByteCount * MAX_DEFLATE_RATIO,
      `${entry.name} has an impossible size`,
    );
    entries.push(entry);
    offset = nextOffset;
  }
  return entries;
}

/** The offset of the entry's data, after its local header. Throws if the data cannot be read. */
export async function locateEntryData(source: ByteSource, entry: ZipEntry): Promise<number> {
  const header = await readView(source, entry.headerOffset, LOCAL_HEADER.byteCount);
  assertIntact(
    header.getUint32(0, true) === LOCAL_HEADER.signature &&
      ((header.getUint16(6, true) & ENCRYPTED_FLAG) !== 0) === entry.isEncrypted &&
      header.getUint16(8, true) === entry.method,
    `the local header of ${entry.name} does not match the directory`,
  );
  if (entry.isEncrypted || ![STORED_METHOD, DEFLATE_METHOD].includes(entry.method)) {
    throw new BackupError('unsupportedZip', `${entry.name} is encrypted or not deflated`);
  }
  const variableByteCount = header.getUint16(26, true) + header.getUint16(28, true);
  return entry.headerOffset + LOCAL_HEADER.byteCount + variableByteCount;
}
