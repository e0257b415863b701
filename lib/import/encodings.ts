import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

export const ENCODING_CHOICES: readonly { value: string; label: string }[] = [
  { value: 'utf-8', label: 'Unicode (UTF-8)' },
  { value: 'windows-1252', label: 'Western European (Windows)' },
  { value: 'macintosh', label: 'Western European (Mac)' },
  { value: 'windows-1250', label: 'Central European' },
  { value: 'windows-1251', label: 'Cyrillic' },
  { value: 'windows-1253', label: 'Greek' },
  { value: 'windows-1254', label: 'Turkish' },
  { value: 'windows-1255', label: 'Hebrew' },
  { value: 'windows-1256', label: 'Arabic' },
  { value: 'windows-1257', label: 'Baltic' },
  { value: 'windows-1258', label: 'Vietnamese' },
  { value: 'windows-874', label: 'Thai' },
  { value: 'utf-16le', label: 'Unicode (UTF-16 LE)' },
  { value: 'utf-16be', label: 'Unicode (UTF-16 BE)' },
];

const MAX_ASCII_BYTE = 0x7f;
const SAMPLE_BYTES_BEFORE = 12;
const SAMPLE_BYTE_COUNT = 48;

/** Returns the bytes around the first one that is not ASCII, where encodings start to differ. */
export function findEncodingSample(bytes: Uint8Array): Uint8Array {
  const firstIndex = bytes.findIndex((byte) => byte > MAX_ASCII_BYTE);
  // An even offset keeps UTF-16 aligned.
  const start = Math.max(0, firstIndex - SAMPLE_BYTES_BEFORE - (firstIndex % 2));
  return bytes.subarray(start, start + SAMPLE_BYTE_COUNT);
}

/** Shows `sample` on one line, so that the user can recognise the right `encoding`. */
export function decodeSample(sample: Uint8Array, encoding: string): string {
  // The end of the sample may fall inside a character.
  return legacyHookDecode(sample, encoding)
    .replace(/\uFFFD$/, '')
    .replace(/[\s\0]+/g, ' ')
    .trim();
}
