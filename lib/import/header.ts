import { listClozeNumbers } from './cloze';
import { listNameMeanings } from './column-names';
import type { Row } from './types';

/** The rows above the first card. */
export type Heading = { titleRows: Row[]; headerRow?: Row };

const MAX_TITLE_ROWS = 5;
const MAX_HEADER_CELLS = 100;

function countFilledCells({ cells }: Row): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

function isHeaderRow(row: Row): boolean {
  const meanings = row.cells
    .slice(0, MAX_HEADER_CELLS)
    .map((cell) => listNameMeanings(cell).join())
    .filter(Boolean);
  const namesBothSides = meanings.includes('front') && meanings.includes('back');
  return (
    new Set(meanings).size >= 2 && (namesBothSides || meanings.length * 2 >= countFilledCells(row))
  );
}

/** In Google Translate's export, each row starts with the names of the two languages. */
function repeatsInNextRow(rows: Row[], index: number): boolean {
  const [cells = [], nextCells = []] = rows.slice(index, index + 2).map((row) => row.cells);
  return cells.length > 2 && cells[0] === nextCells[0] && cells[1] === nextCells[1];
}

function isLoneCell(row: Row): boolean {
  return countFilledCells(row) === 1 && listClozeNumbers(row.cells.join('')).length === 0;
}

/** Whether each separator of `row` is followed by a space, as in `Spanish, week 3`. */
function isSentence({ cells }: Row): boolean {
  return cells.every((cell, index) => index === 0 || cell.startsWith(' '));
}

function precedesGap(rows: Row[], index: number): boolean {
  const [row, nextRow] = rows.slice(index, index + 2);
  return row !== undefined && nextRow !== undefined && nextRow.index > row.index + 1;
}

/** Whether the rows above `rows[index]` differ from it in shape or are set apart by a blank row. */
function followsTitles(rows: Row[], index: number): boolean {
  const row = rows[index];
  if (!row) return false;
  const isSetApart = index > 0 && precedesGap(rows, index - 1) && !precedesGap(rows, index);
  return (
    isSetApart ||
    rows
      .slice(0, index)
      .every((title) => isLoneCell(title) || (isSentence(title) && !isSentence(row)))
  );
}

/** `rows` are the first non-blank rows. An undefined `hasHeaderRow` is detected. */
export function findHeading(rows: Row[], hasHeaderRow: boolean | undefined): Heading {
  const candidates = rows.slice(0, MAX_TITLE_ROWS + 1);
  const headerIndex = candidates.findIndex(
    (row, index) =>
      hasHeaderRow !== false &&
      isHeaderRow(row) &&
      !repeatsInNextRow(rows, index) &&
      followsTitles(rows, index),
  );
  if (headerIndex !== -1) {
    return { titleRows: rows.slice(0, headerIndex), headerRow: rows[headerIndex] };
  }

  const hasSentenceTitle = precedesGap(rows, 0) && !precedesGap(rows, 1);
  const tableIndex = candidates.findIndex(
    (row, index) =>
      !isLoneCell(row) &&
      !(index === 0 && hasSentenceTitle && isSentence(row) && !rows.slice(1).some(isSentence)),
  );
  const titleRows = rows.slice(0, Math.max(0, tableIndex));
  if (hasHeaderRow) return { titleRows, headerRow: rows[titleRows.length] };
  // Without a header below it, `word,` is more likely a card with an empty side than a title.
  return { titleRows: titleRows.filter(isSentence) };
}
