import Papa from 'papaparse';

import { countLineBreaks } from './count-line-breaks';
import type { Directives } from './directives';
import { ImportError } from './import-error';
import type { Dialect, Row, RowBatch } from './types';

type Position = { offset: number; line: number; rowIndex: number };

const BATCH_LENGTH = 16_384;
/** The height of an Excel sheet, all of whose blank rows can end up in a CSV file. */
const MAX_ROW_COUNT = 1_048_576;
const DASH_PATTERN = /\s[-–—]\s/;
const MARKDOWN_RULE_PATTERN = /^\s*(?::?-{2,}:?\s*)?$/;

function findEnd(text: string, separator: string, offset: number): number {
  const index = text.indexOf(separator, offset);
  return index === -1 ? text.length : index;
}

/** Reads the complete rows in about `length` characters and advances `position` past them. */
function readQuotedRows(
  { body, isAnki }: Directives,
  separator: string,
  position: Position,
  length: number,
): Row[] {
  const end = findEnd(body, '\n', Math.min(position.offset + length, body.length - 1));
  // Papa Parse drops a leading byte order mark, which would shift its cursor by one.
  const chunk = `${body.slice(position.offset, end)}\n`.replace(/^\uFEFF/, ' ');
  const isLastChunk = end >= body.length - 1;
  const rows: Row[] = [];
  let rowStart = 0;

  Papa.parse<string[]>(chunk, {
    delimiter: separator,
    newline: '\n',
    step({ data, errors: [error], meta }): void {
      const continuesInNextChunk = error?.code === 'MissingQuotes' && !isLastChunk;
      if (continuesInNextChunk || rowStart === chunk.length) return;
      if (error) throw new ImportError({ code: 'malformed_quotes', line: position.line });

      const isComment = isAnki && chunk[rowStart] === '#';
      rows.push({ index: position.rowIndex++, line: position.line, cells: data, isComment });
      position.line += countLineBreaks(chunk.slice(rowStart, meta.cursor));
      rowStart = meta.cursor;
    },
  });
  position.offset += rowStart;
  return rows;
}

/** Word processors turn only some hyphens into dashes, so one spaced dash stands for any other. */
function splitUnquotedRow(text: string, separator: string): string[] {
  const isOtherDash = DASH_PATTERN.test(separator) && !text.includes(separator);
  const dash = isOtherDash ? DASH_PATTERN.exec(text)?.[0] : undefined;
  if (dash === undefined) return text.split(separator);
  const dashIndex = text.indexOf(dash);
  return [text.slice(0, dashIndex), text.slice(dashIndex + dash.length)];
}

/** Reads the rows that start in the next `length` characters and advances `position` past them. */
function readUnquotedRows(
  { body, isAnki }: Directives,
  { separator, rowSeparator }: Dialect,
  position: Position,
  length: number,
): Row[] {
  const rows: Row[] = [];
  const batchEnd = Math.min(position.offset + length, body.length);
  while (position.offset < batchEnd) {
    let end = findEnd(body, rowSeparator, position.offset);
    // With identical separators, every second one ends a row.
    if (separator === rowSeparator) end = findEnd(body, rowSeparator, end + separator.length);

    const text = body.slice(position.offset, end);
    const isTrailingWhitespace = end === body.length && text.trim() === '';
    if (!isTrailingWhitespace) {
      const line = position.line + countLineBreaks(text.slice(0, Math.max(0, text.search(/\S/))));
      const isComment = isAnki && text[0] === '#';
      const cells = splitUnquotedRow(text, separator);
      rows.push({ index: position.rowIndex++, line, cells, isComment });
    }
    position.line += countLineBreaks(text) + countLineBreaks(rowSeparator);
    position.offset = end + rowSeparator.length;
  }
  return rows;
}

export function* readRowBatches(directives: Directives, dialect: Dialect): Generator<RowBatch> {
  const position: Position = { offset: 0, line: directives.lineCount + 1, rowIndex: 0 };
  let length = BATCH_LENGTH;
  while (position.offset < directives.body.length) {
    const rows = dialect.hasQuoting
      ? readQuotedRows(directives, dialect.separator, position, length)
      : readUnquotedRows(directives, dialect, position, length);
    if (position.rowIndex > MAX_ROW_COUNT) throw new ImportError({ code: 'too_many_cards' });
    // Doubling keeps the total work linear when one quoted field is longer than a batch.
    length = rows.length === 0 ? length * 2 : BATCH_LENGTH;
    yield { rows, progress: Math.min(1, position.offset / directives.body.length) };
  }
}

/** The `|---|---|` row below a Markdown table's header holds no content either. */
export function isBlankRow({ cells }: Row): boolean {
  const isMarkdownRule = cells[0] === '' && cells.every((cell) => MARKDOWN_RULE_PATTERN.test(cell));
  return isMarkdownRule || cells.every((cell) => cell.trim() === '');
}
