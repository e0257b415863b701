import { listClozeNumbers } from './cloze';
import { listNameMeanings } from './column-names';
import type { Directives } from './directives';
import { findHeading, type Heading } from './header';
import { detectHtml } from './html';
import { isTableSeparator } from './separators';
import type { ColumnPreview, Dialect, ParseOptions, Row } from './types';

/** How the cells of a row become a card. Columns are 1-based. */
export type Layout = Heading & {
  frontColumn: number;
  backColumn: number;
  deckColumn?: number;
  noteTypeColumn?: number;
  isHtml: boolean;
  /** Each row is one term and one definition, either of which may contain the separator. */
  isFreeText: boolean;
  columns: ColumnPreview[];
};

const MAX_COLUMN_COUNT = 100;
const MAX_SAMPLE_LENGTH = 80;
const MIN_UNIFORM_ROW_COUNT = 3;

export function getCell(cells: string[], column: number | undefined): string {
  return column === undefined ? '' : (cells[column - 1] ?? '').trim();
}

/** Whether `cells[index]` is the `000` of `1,000`. */
function isThousandsGroup(cells: string[], index: number): boolean {
  return /\d$/.test(cells[index - 1] ?? '') && /^\d{3}\b/.test(cells[index] ?? '');
}

/** Splits a free-text row at its first separator that no space follows, or else at its first. */
export function joinFreeText(cells: string[], separator: string): string[] {
  if (cells.length <= 2) return cells;
  const unspacedIndex = cells.findIndex(
    (cell, index) => index > 0 && /^\S/.test(cell) && !isThousandsGroup(cells, index),
  );
  const backIndex = isTableSeparator(separator) ? Math.max(1, unspacedIndex) : 1;
  return [cells.slice(0, backIndex).join(separator), cells.slice(backIndex).join(separator)];
}

function detectFreeText(rows: Row[], { separator, hasQuoting }: Dialect): boolean {
  const splitRows = rows.filter(({ cells }) => cells.length > 1);
  const widths = new Set(splitRows.map(({ cells }) => cells.length));
  const isUniform = widths.size === 1 && !widths.has(2);
  if (!isTableSeparator(separator)) {
    return !hasQuoting && !(isUniform && splitRows.length >= MIN_UNIFORM_ROW_COUNT);
  }
  if (separator === '\t' || separator === '|') return false;

  const unspacedCounts = splitRows.map(
    ({ cells }) => cells.slice(1).filter((cell) => !cell.startsWith(' ')).length,
  );
  const isSpacedTable = isUniform && splitRows.length > 1 && !unspacedCounts.includes(1);
  const tableRowCount = unspacedCounts.filter((count) => count > 1).length;
  // One `1,000` among definitions such as `a pet, loyal` does not make a third column.
  const sentenceRowCount = isUniform
    ? 0
    : splitRows.filter(({ cells }, index) => cells.length > 2 && unspacedCounts[index] === 1)
        .length;
  const hasPairs = widths.has(2);
  return !isSpacedTable && tableRowCount <= (hasPairs ? sentenceRowCount : 0);
}

function isNumbering(rows: Row[], column: number): boolean {
  const values = rows.map(({ cells }) => getCell(cells, column)).filter(Boolean);
  const numbers = values.map((value) => (/^\d+[.)]?$/.test(value) ? parseInt(value, 10) : NaN));
  const stepCount = numbers.filter((number, index) => number - 1 === numbers[index - 1]).length;
  // Consecutive years are fronts; row numbers start at 0 or 1.
  const [firstNumber = 0] = numbers;
  return firstNumber <= 1 && !numbers.includes(NaN) && stepCount * 2 >= numbers.length;
}

/** Whether every column up to `column` repeats one value, such as a topic or a language. */
function isConstantPrefix(rows: Row[], column: number): boolean {
  const prefixes = new Set(rows.map(({ cells }) => cells.slice(0, column).join()));
  return rows.length >= MIN_UNIFORM_ROW_COUNT && prefixes.size === 1;
}

/** Returns the columns that can be a side, without unnamed empty columns and leading labels. */
function listSideColumns(rows: Row[], columns: ColumnPreview[], meanings: string[][]): number[] {
  const filledColumns = columns.flatMap(({ sample }, index) =>
    sample || /front|back/.test(meanings[index]?.join() ?? '') ? [index + 1] : [],
  );
  const [firstColumn = 1] = filledColumns;
  const hasCloze = rows.some(({ cells }) => listClozeNumbers(getCell(cells, firstColumn)).length);
  if (hasCloze) return [firstColumn, firstColumn + 1];

  const sideColumns = filledColumns.filter(
    (column) =>
      !['index', 'deck', 'extra'].includes(meanings[column - 1]?.join() ?? '') &&
      !(column === firstColumn && isNumbering(rows, column)) &&
      (meanings[column - 1]?.includes('front') || !isConstantPrefix(rows, column)),
  );
  return [sideColumns, filledColumns].find(({ length }) => length >= 2) ?? [1, 2];
}

function listNoteFieldColumns({ metadataColumns }: Directives): number[] {
  const excludedColumns = [...metadataColumns.values()];
  return Array.from({ length: excludedColumns.length + 2 }, (_, index) => index + 1).filter(
    (column) => !excludedColumns.includes(column),
  );
}

function describeColumns(rows: Row[], names: string[]): ColumnPreview[] {
  const columnCount = rows.reduce(
    (count, { cells }) => Math.max(count, cells.length),
    names.length,
  );
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => {
    const cells = rows.find((row) => getCell(row.cells, index + 1))?.cells ?? [];
    const sample = getCell(cells, index + 1).slice(0, MAX_SAMPLE_LENGTH);
    return { name: getCell(names, index + 1) || null, sample };
  });
}

/** `sampleRows` are the first non-blank rows of the source. */
export function detectLayout(
  sampleRows: Row[],
  directives: Directives,
  dialect: Dialect,
  options: ParseOptions,
): Layout {
  const { isAnki, metadataColumns } = directives;
  // Anki names its columns in a directive, so its first row is a card.
  const heading: Heading =
    isAnki && !options.hasHeaderRow
      ? { titleRows: [] }
      : findHeading(sampleRows, options.hasHeaderRow);
  const dataRows = sampleRows.filter(
    (row) => row !== heading.headerRow && !heading.titleRows.includes(row),
  );
  const names = heading.headerRow?.cells ?? directives.columnNames?.split(dialect.separator) ?? [];

  const usesThirdColumn = Math.max(options.frontColumn ?? 0, options.backColumn ?? 0) > 2;
  const isFreeText =
    !isAnki && !usesThirdColumn && names.length <= 2 && detectFreeText(dataRows, dialect);
  const rows = isFreeText
    ? dataRows.map((row) => ({ ...row, cells: joinFreeText(row.cells, dialect.separator) }))
    : dataRows;

  const columns = describeColumns(rows, names);
  const meanings = isAnki ? [] : columns.map(({ name }) => listNameMeanings(name ?? ''));
  const sideColumns = isAnki
    ? listNoteFieldColumns(directives)
    : listSideColumns(rows, columns, meanings);

  function chooseColumn(meaning: string, excludedColumn: number | undefined): number {
    const candidates = sideColumns.filter((column) => column !== excludedColumn);
    const namedColumns = candidates.filter((column) => meanings[column - 1]?.includes(meaning));
    // Beside `Answer`, a column named `A` is an option of a multiple-choice question.
    const wordColumn = namedColumns.find((column) => getCell(names, column).length > 1);
    return wordColumn ?? namedColumns[0] ?? candidates[0] ?? 1;
  }

  const frontColumn = options.frontColumn ?? chooseColumn('front', options.backColumn);
  const backColumn = options.backColumn ?? chooseColumn('back', frontColumn);
  const namedDeckColumn = meanings.findIndex((list) => list.join() === 'deck') + 1 || undefined;
  const sides = rows.flatMap(({ cells }) => [
    getCell(cells, frontColumn),
    getCell(cells, backColumn),
  ]);
  return {
    ...heading,
    frontColumn,
    backColumn,
    deckColumn: metadataColumns.get('deck') ?? namedDeckColumn,
    noteTypeColumn: metadataColumns.get('notetype'),
    isHtml: options.isHtml ?? directives.isHtml ?? detectHtml(sides),
    isFreeText,
    columns,
  };
}
