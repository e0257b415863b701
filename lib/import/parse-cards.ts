import { buildCards } from './build-cards';
import { type Directives, readDirectives } from './directives';
import { BASIC_NOTE_TYPE } from './format-deck';
import { ImportError } from './import-error';
import { joinExtraLines } from './join-extra-lines';
import { detectLayout, getCell, joinFreeText, type Layout } from './layout';
import { MAX_IMPORT_CARDS } from './limits';
import { hasLiteralQuotes, spansCardLines } from './quotes';
import { isBlankRow, readRowBatches } from './read-rows';
import { DEFAULT_ENCODING, readText } from './read-text';
import { runSteps, type Steps } from './run-steps';
import { detectDialect } from './separators';
import type { Dialect, ParseOptions, ParseResult, Row, SkipReason } from './types';

const MAX_EXCERPT_LENGTH = 100;
const SAMPLE_ROW_COUNT = 1000;
/** A spreadsheet can append a million blank rows; listing all of them would exhaust memory. */
const MAX_LISTED_BLANK_ROWS = 10_000;

function* readSampleRows(directives: Directives, dialect: Dialect): Steps<Row[]> {
  const sampleRows: Row[] = [];
  for (const { rows } of readRowBatches(directives, dialect)) {
    for (const row of rows) {
      if (!row.isComment && !isBlankRow(row)) sampleRows.push(row);
      if (sampleRows.length === SAMPLE_ROW_COUNT) return sampleRows;
    }
    yield 0;
  }
  return sampleRows;
}

function findNonCardReason(row: Row, { headerRow, titleRows }: Layout): SkipReason | undefined {
  if (row.isComment) return 'comment';
  if (isBlankRow(row)) return 'blank_row';
  if (row.index === headerRow?.index) return 'header_row';
  return titleRows.some(({ index }) => index === row.index) ? 'title_row' : undefined;
}

function* parseRows(
  directives: Directives,
  dialect: Dialect,
  options: ParseOptions,
): Steps<ParseResult> {
  const sampleRows = yield* readSampleRows(directives, dialect);
  const layout = detectLayout(sampleRows, directives, dialect, options);
  const { frontColumn, backColumn, isHtml } = layout;
  const { joinsExtraLines = false } = options;
  const result: ParseResult = {
    cards: [],
    cardLines: [],
    cardDeckNames: [],
    skippedRows: [],
    skippedRowExcerpts: [],
    extraLineCount: 0,
    appliedOptions: {
      ...dialect,
      encoding: options.encoding ?? DEFAULT_ENCODING,
      frontColumn,
      backColumn,
      hasHeaderRow: layout.headerRow !== undefined,
      isHtml,
      joinsExtraLines,
    },
    columns: layout.columns,
    droppedMedia: { imageCount: 0, soundCount: 0 },
    droppedText: null,
  };
  const usedColumns = [
    frontColumn,
    backColumn,
    layout.deckColumn,
    ...directives.metadataColumns.values(),
  ];
  const mayBeUnquoted =
    dialect.hasQuoting &&
    options.hasQuoting === undefined &&
    !directives.isAnki &&
    !joinsExtraLines;

  function skipRow({ line, cells }: Row, reason: SkipReason): void {
    const sides = [getCell(cells, frontColumn), getCell(cells, backColumn)];
    const text = sides.filter(Boolean).join(' · ') || cells.join(' ').trim();
    result.skippedRows.push({ line, reason });
    result.skippedRowExcerpts.push(text.slice(0, MAX_EXCERPT_LENGTH));
    if (reason === 'empty_back' && cells.length === 1 && result.cards.length > 0) {
      result.extraLineCount += 1;
    }
  }

  function countDroppedText(line: number, cells: string[]): void {
    const text = cells.find((cell, index) => !usedColumns.includes(index + 1) && cell.trim());
    if (text === undefined) return;
    result.droppedText ??= { rowCount: 0, line, excerpt: text.trim().slice(0, MAX_EXCERPT_LENGTH) };
    result.droppedText.rowCount += 1;
  }

  function addCards(row: Row): void {
    const { line } = row;
    if (mayBeUnquoted && spansCardLines(row, dialect.separator)) {
      throw new ImportError({ code: 'ambiguous_quotes', line });
    }
    const cells = layout.isFreeText ? joinFreeText(row.cells, dialect.separator) : row.cells;
    const noteType = getCell(cells, layout.noteTypeColumn) || directives.noteType;
    const { outcomes, imageCount, soundCount } = buildCards(
      { front: getCell(cells, frontColumn), back: getCell(cells, backColumn) },
      { isHtml, allowsCloze: noteType !== BASIC_NOTE_TYPE },
    );
    const previousCardCount = result.cards.length;
    for (const outcome of outcomes) {
      if (typeof outcome === 'string') {
        skipRow(row, outcome);
      } else {
        result.cards.push(outcome);
        result.cardLines.push(line);
        result.cardDeckNames.push(getCell(cells, layout.deckColumn) || directives.deckName || null);
      }
    }
    if (result.cards.length > previousCardCount) {
      result.droppedMedia.imageCount += imageCount;
      result.droppedMedia.soundCount += soundCount;
      countDroppedText(line, cells);
    }
  }

  const batches = readRowBatches(directives, dialect);
  for (const { rows, progress } of joinsExtraLines ? joinExtraLines(batches) : batches) {
    for (const row of rows) {
      const reason = findNonCardReason(row, layout);
      if (!reason) {
        addCards(row);
      } else if (reason !== 'blank_row' || result.skippedRows.length < MAX_LISTED_BLANK_ROWS) {
        skipRow(row, reason);
      }
    }
    const skippedCardCount = result.skippedRows.length - MAX_LISTED_BLANK_ROWS;
    if (Math.max(result.cards.length, skippedCardCount) > MAX_IMPORT_CARDS) {
      throw new ImportError({ code: 'too_many_cards' });
    }
    yield progress;
  }
  return result;
}

/**
 * Parses a file's bytes or pasted text step by step, so that a screen can draw between steps and
 * cancel by not resuming. Throws `ImportError` from `next()`.
 */
export function* parseCardsInSteps(
  source: Uint8Array | string,
  options: ParseOptions = {},
): Steps<ParseResult> {
  const directives = readDirectives(readText(source, options.encoding ?? DEFAULT_ENCODING));
  const dialect = detectDialect(directives, options);
  try {
    return yield* parseRows(directives, dialect, options);
  } catch (error) {
    const isUnquotedText =
      error instanceof ImportError &&
      error.problem.code === 'malformed_quotes' &&
      options.hasQuoting === undefined &&
      directives.lineCount === 0 &&
      hasLiteralQuotes(directives.body, error.problem.line, dialect.separator);
    if (!isUnquotedText) throw error;
    return yield* parseRows(directives, { ...dialect, hasQuoting: false }, options);
  }
}

/** Runs `parseCardsInSteps` to its end. Duplicates are kept. Throws `ImportError`. */
export function parseCards(source: Uint8Array | string, options?: ParseOptions): ParseResult {
  return runSteps(parseCardsInSteps(source, options));
}
