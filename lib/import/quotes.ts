import type { Row } from './types';

// The repetition is bounded because each one takes space on the backtracking stack.
export const QUOTED_FIELD_PATTERN = /(^|[\t,;|] ?)"[^"]*(?:""[^"]*){0,1000}"(?= *(?:[\t,;|]|$))/gm;

function* listQuotedFields(text: string): Generator<string> {
  for (const [match, prefix = ''] of text.matchAll(QUOTED_FIELD_PATTERN)) {
    yield match.slice(prefix.length + 1, -1);
  }
}

/** Detects Quizlet's `"Carpe diem"<tab>seize the day`: quotes that no CSV writer would have added. */
export function hasOnlyQuotations(text: string, rows: string[]): boolean {
  const hasUnquotedWords = rows.some((row) => /[^\s\d".,-]/.test(row));
  if (!hasUnquotedWords || !text.includes('"') || text.includes('"\t"')) return false;
  let hasQuotation = false;
  for (const field of listQuotedFields(text)) {
    if (/[\t\n",;#]|^ | $|^$/.test(field)) return false;
    hasQuotation = true;
  }
  return hasQuotation;
}

/**
 * Decides whether the malformed quotes on `line` are card text, as in Quizlet's unquoted export.
 * They are not when the source also has fields that only a CSV writer would have quoted.
 */
export function hasLiteralQuotes(text: string, line: number, separator: string): boolean {
  if (text.includes(`"${separator}"`)) return false;
  for (const field of listQuotedFields(text)) {
    // A field with both a line break and a separator may span two unrelated quote marks.
    if (field.includes('""') || field.includes(separator) !== field.includes('\n')) return false;
  }
  const quoteCount = (text.split('\n', line).pop() ?? '').split('"').length - 1;
  return separator === '\t' || quoteCount % 2 === 0;
}

/**
 * Two stray quote marks in unquoted text make one valid field of all the cards between them. Each
 * line of such a row has two sides, with no space after the separator.
 */
export function spansCardLines({ cells }: Row, separator: string): boolean {
  if (cells.length > 2 || !cells.some((cell) => cell.includes('\n'))) return false;
  const lines = cells.join(separator).split('\n');
  // A genuine second line often has a comma, but hardly ever a tab.
  const minLineCount = separator === '\t' ? 2 : 3;
  return (
    lines.length >= minLineCount &&
    lines.every((line) => {
      const [front = '', back = '', ...otherCells] = line.split(separator, 3);
      return front.trim() !== '' && /^\S/.test(back) && otherCells.length === 0;
    })
  );
}
