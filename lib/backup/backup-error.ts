import { RuleError } from '@/lib/errors';

import {
  MAX_FILE_BYTES,
  MAX_FILE_GIGABYTES,
  MAX_UNPACKED_BYTES,
  MAX_UNPACKED_GIGABYTES,
} from './backup-limits';

const PROBLEM_TEXTS = {
  damaged: {
    title: 'This export is damaged',
    message:
      'Part of the file is missing or has been altered. Copy or download it again, or choose another export.',
  },
  foreignFile: {
    title: 'This isn’t a Switchback export',
    message:
      'Choose the .zip file that Export data made. Spreadsheets and other apps’ files can’t be restored.',
  },
  newerVersion: {
    title: 'Update Switchback first',
    message: 'A newer version of Switchback made this export. Update the app, then try again.',
  },
  fileTooLarge: {
    title: 'This file is too large',
    message: `An export can be up to ${MAX_FILE_GIGABYTES} GB.`,
  },
  contentTooLarge: {
    title: 'This file holds too much',
    message: `An export can hold up to ${MAX_UNPACKED_GIGABYTES} GB once unzipped.`,
  },
  unsupportedZip: {
    title: 'This zip can’t be opened',
    message:
      'It has a password, or uses a kind of compression that Switchback can’t read. Choose the original export.',
  },
  multipleBackups: {
    title: 'This zip holds several exports',
    message: 'Choose one of the original exports instead.',
  },
};

type BackupProblem = keyof typeof PROBLEM_TEXTS;

/** A file that cannot be restored. */
export class BackupError extends RuleError {
  readonly problem: BackupProblem;
  readonly userTitle: string;

  constructor(problem: BackupProblem, detail: string) {
    super(`${problem}: ${detail}`, PROBLEM_TEXTS[problem].message);
    this.name = 'BackupError';
    this.problem = problem;
    this.userTitle = PROBLEM_TEXTS[problem].title;
  }
}

export function assertIntact(condition: boolean, detail: string): asserts condition {
  if (!condition) throw new BackupError('damaged', detail);
}

/** Runs a decoder or validator over the bytes of `entryName`, and reports its failure as damage. */
export function decodeEntry<Result>(entryName: string, decode: () => Result): Result {
  try {
    return decode();
  } catch (error) {
    throw new BackupError('damaged', `${entryName} cannot be decoded: ${String(error)}`);
  }
}

export function assertWithinLimits(fileByteCount: number, unpackedByteCount = 0): void {
  if (fileByteCount > MAX_FILE_BYTES) {
    throw new BackupError('fileTooLarge', `fileByteCount is ${fileByteCount}`);
  }
  if (unpackedByteCount > MAX_UNPACKED_BYTES) {
    throw new BackupError('contentTooLarge', `unpackedByteCount is ${unpackedByteCount}`);
  }
}
