export type BinaryKind = 'xlsx' | 'xls' | 'numbers' | 'apkg' | 'pdf' | 'other';

export type ImportProblem =
  | { code: 'too_many_bytes' }
  | { code: 'too_many_cards' }
  | { code: 'binary_file'; kind: BinaryKind }
  | { code: 'unsupported_encoding'; encoding: string }
  | { code: 'wrong_encoding'; encoding: string; line: number }
  | { code: 'link' }
  | { code: 'unknown_separator' }
  | { code: 'malformed_quotes'; line: number }
  | { code: 'ambiguous_quotes'; line: number };

/** Input that cannot be imported. `getImportErrorMessage` turns `problem` into text for users. */
export class ImportError extends Error {
  readonly problem: ImportProblem;

  constructor(problem: ImportProblem, options?: ErrorOptions) {
    super(`Cannot import cards: ${JSON.stringify(problem)}`, options);
    this.name = 'ImportError';
    this.problem = problem;
  }
}
