import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { countLineBreaks } from './count-line-breaks';
import { type BinaryKind, ImportError } from './import-error';
import { MAX_IMPORT_BYTES } from './limits';

export const DEFAULT_ENCODING = 'utf-8';

const SIGNATURE_WINDOW_BYTES = 8192;
const ZIP_SIGNATURE = 'PK\x03\x04';
const ZIP_ENTRY_NAMES: [string, BinaryKind][] = [
  ['collection.anki2', 'apkg'],
  ['xl/workbook', 'xlsx'],
  ['xl/worksheets', 'xlsx'],
  ['Index/Document.iwa', 'numbers'],
];
// Signatures are written as Windows-1252 decodes them. UTF-16 text never has three NULs in a row.
const SIGNATURES: [RegExp, BinaryKind][] = [
  [/^ÐÏ\x11à/, 'xls'],
  [/^%PDF-\d/, 'pdf'],
  [/^(?:\{\\rtf|‰PNG|ÿØÿ|GIF8[79]a|\x1f‹)|\0\0\0/, 'other'],
];
// UTF-16 without a byte order mark decodes to a NUL beside each ASCII character.
const MISDECODED_PATTERN = /\uFFFD|\0[^\0]\0|\n\0[^\0]|\0\n[^\0]/;

const EXCERPT_LENGTH = 400;

function findBinaryKind(bytes: Uint8Array): BinaryKind | undefined {
  const head = legacyHookDecode(bytes.subarray(0, SIGNATURE_WINDOW_BYTES), 'windows-1252');
  if (!head.startsWith(ZIP_SIGNATURE)) {
    return SIGNATURES.find(([pattern]) => pattern.test(head))?.[1];
  }
  // A ZIP archive lists its entries at the end.
  const headers = head + legacyHookDecode(bytes.subarray(-SIGNATURE_WINDOW_BYTES), 'windows-1252');
  return ZIP_ENTRY_NAMES.find(([name]) => headers.includes(name))?.[1] ?? 'other';
}

/** Also removes a DOS end-of-file marker, and byte order marks that would hide a field's quote. */
function normalizeLines(text: string): string {
  const normalizedText = text
    .replace(/\r\n?/g, '\n')
    .replace(/^\uFEFF+|(\n)\uFEFF(?="[^"])/g, '$1');
  return normalizedText.endsWith('\x1a') ? normalizedText.slice(0, -1) : normalizedText;
}

function decodeBytes(bytes: Uint8Array, encoding: string): string {
  try {
    return legacyHookDecode(bytes, encoding);
  } catch (cause) {
    throw new ImportError({ code: 'unsupported_encoding', encoding }, { cause });
  }
}

/** Call with a file's size before reading it, so that an oversized file is never loaded. */
export function assertByteCount(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) throw new ImportError({ code: 'too_many_bytes' });
}

/** Returns `source` as text with LF line endings and without NUL, which truncates SQLite strings. */
export function readText(source: Uint8Array | string, encoding: string): string {
  assertByteCount(source.length);
  if (typeof source === 'string') return normalizeLines(source.replace(/\0/g, ''));

  const kind = findBinaryKind(source);
  if (kind) throw new ImportError({ code: 'binary_file', kind });

  const text = normalizeLines(decodeBytes(source, encoding));
  const invalidIndex = text.search(MISDECODED_PATTERN);
  if (invalidIndex !== -1) {
    const line = countLineBreaks(text.slice(0, invalidIndex)) + 1;
    throw new ImportError({ code: 'wrong_encoding', encoding, line });
  }
  return text.replace(/\0/g, '');
}

/** Returns the start of `source` as text, without validating it. */
export function readExcerpt(source: Uint8Array | string, encoding = DEFAULT_ENCODING): string {
  const head = source.slice(0, EXCERPT_LENGTH);
  return (typeof head === 'string' ? head : decodeBytes(head, encoding)).trim();
}
