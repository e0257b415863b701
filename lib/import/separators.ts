import { MAX_CARD_SIDE_LENGTH } from '@/lib/cards/card';

import type { Directives } from './directives';
import { ImportError } from './import-error';
import { hasOnlyQuotations, QUOTED_FIELD_PATTERN } from './quotes';
import type { Dialect, ParseOptions } from './types';

/** Each list is in order of preference. */
const TABLE_SEPARATORS = ['\t', ';', '|', ','];
const TYPED_SEPARATORS = [
  ' - ',
  ' – ',
  ' — ',
  ' = ',
  ' :: ',
  ' → ',
  ' -> ',
  ' => ',
  ': ',
  '- ',
  '—',
  '::',
  '=',
  ':',
  '：',
  '，',
];
const CLOZE_MARKER_PATTERN = /\{\{c\d[^{}"\n]*\}\}/g;
const LINK_PATTERN = /^\s*https?:\/\/[^\s,;|]+\s*$/;
const SAMPLE_LENGTH = 32_768;
const SAMPLE_LINE_COUNT = 200;
/** A lone line with more cells than this holds many cards, not one card with extra columns. */
const MAX_SINGLE_LINE_CELLS = 12;

export function isTableSeparator(separator: string): boolean {
  return TABLE_SEPARATORS.includes(separator);
}

function unescapeSeparator(separator: string | undefined): string | undefined {
  return separator?.replace(/\\t/g, '\t').replace(/(?:\\r)?\\n|\r\n?/g, '\n') || undefined;
}

/** Returns the first non-blank rows, without the content of cloze markers and quoted fields. */
function sampleRows(text: string, rowSeparator: string): string[] {
  const start = Math.max(0, text.search(/\S/));
  const sample = text.slice(start, start + SAMPLE_LENGTH);
  const endsInsideQuotes = sample.length === SAMPLE_LENGTH && sample.split('"').length % 2 === 0;
  return (endsInsideQuotes ? `${sample}"` : sample)
    .replace(CLOZE_MARKER_PATTERN, '{{c}}')
    .replace(QUOTED_FIELD_PATTERN, '$1"')
    .split(rowSeparator)
    .filter((row) => row.trim() !== '')
    .slice(0, SAMPLE_LINE_COUNT);
}

/**
 * A separator occurs in most rows, equally often, and without the space that follows punctuation.
 * Tabs are almost never punctuation, so they outweigh the rest.
 */
function scoreSeparator(rows: string[], separator: string): number {
  const splitRows = rows.map((row) => row.split(separator)).filter((cells) => cells.length > 1);
  const rowCountsByWidth = new Map<number, number>();
  for (const { length } of splitRows) {
    rowCountsByWidth.set(length, (rowCountsByWidth.get(length) ?? 0) + 1);
  }
  const uniformRowCount = Math.max(0, ...rowCountsByWidth.values());
  const unspacedRowCount = splitRows.filter((cells) =>
    cells.some((cell, index) => index > 0 && !cell.startsWith(' ')),
  ).length;

  if (separator === '\t') return splitRows.length * 8;
  if (!isTableSeparator(separator)) return splitRows.length * 2.25 + uniformRowCount;
  // A pipe is no punctuation either, even between spaces.
  const spacingScore = separator === '|' ? splitRows.length : unspacedRowCount;
  return splitRows.length * 2 + uniformRowCount + spacingScore;
}

function detectSeparator(rows: string[]): string {
  const candidates = [...TABLE_SEPARATORS, ...TYPED_SEPARATORS];
  const scores = candidates.map((candidate) => scoreSeparator(rows, candidate));
  const bestScore = Math.max(...scores);
  const separator = candidates[scores.indexOf(bestScore)] ?? '\t';
  const isAlwaysSpaced = rows.every((row) =>
    row.split(separator).every((cell, index) => index === 0 || cell.startsWith(' ')),
  );

  // A cloze note needs no second field, so its punctuation separates nothing.
  const isCloze = rows.filter((row) => row.includes('{{c')).length > rows.length / 2;
  if (isCloze && (isAlwaysSpaced || !isTableSeparator(separator))) return '\t';
  const splitRowCount = rows.filter((row) => row.includes(separator)).length;
  // Tabs may be sparse, because Quizlet's definitions can span many lines.
  const minSplitRowCount = separator === '\t' ? Math.min(1, rows.length) : rows.length / 4;
  if (splitRowCount < minSplitRowCount) throw new ImportError({ code: 'unknown_separator' });
  // In `"a", "b"` the space belongs to the separator; otherwise the quotes would be card text.
  const hasSpacedQuote = rows.some((row) => row.split(separator).includes(' "'));
  return isAlwaysSpaced && hasSpacedQuote ? `${separator} ` : separator;
}

/** Quizlet can put semicolons between cards, which leaves the whole set on one line. */
function detectRowSeparator(text: string, separator: string | undefined): string {
  const [line = '', ...otherLines] = sampleRows(text, '\n');
  if (otherLines.length > 0 || separator === ';') return '\n';
  const rows = sampleRows(line, ';');
  const sideSeparator = separator ?? (line.includes('\t') ? '\t' : ',');
  const cardCount = rows.filter((row) =>
    row.split(sideSeparator).some((cell, index) => index > 0 && /^\S/.test(cell)),
  ).length;
  return cardCount >= 2 && cardCount > rows.length / 2 ? ';' : '\n';
}

/** A long line contains some dash or colon by chance. */
function containsManyCards(line: string, separator: string): boolean {
  const isTooLong = !isTableSeparator(separator) && line.length > MAX_CARD_SIDE_LENGTH;
  return isTooLong || line.split(separator).length > MAX_SINGLE_LINE_CELLS;
}

/** In alternating `Q: …` and `A: …` lines, the colon follows a label instead of a front. */
function splitsOffLabels(rows: string[], separator: string): boolean {
  const fronts = rows
    .filter((row) => row.includes(separator))
    .map((row) => row.split(separator)[0]);
  return separator.includes(':') && new Set(fronts).size <= fronts.length / 2;
}

export function detectDialect(directives: Directives, options: ParseOptions): Dialect {
  const { body, isAnki } = directives;
  if (LINK_PATTERN.test(body)) throw new ImportError({ code: 'link' });
  const chosenSeparator = unescapeSeparator(options.separator);
  const rowSeparator =
    unescapeSeparator(options.rowSeparator) ??
    (isAnki ? '\n' : detectRowSeparator(body, chosenSeparator));
  const rows = sampleRows(body, rowSeparator);

  // A spreadsheet keeps the `#separator:` line when it saves the file with another separator.
  const declaredSeparator = [directives.separator].find(
    (declared) => declared && body.slice(0, SAMPLE_LENGTH).includes(declared),
  );
  const separator = chosenSeparator ?? declaredSeparator ?? detectSeparator(rows);
  const isGuessed = !chosenSeparator && !declaredSeparator;
  const [firstRow = ''] = rows;
  const isUnlikely =
    rows.length === 1 ? containsManyCards(firstRow, separator) : splitsOffLabels(rows, separator);
  if (isGuessed && isUnlikely) throw new ImportError({ code: 'unknown_separator' });

  const supportsQuoting = rowSeparator === '\n' && !/["\n]/.test(separator);
  const usesQuoting =
    isAnki ||
    separator === declaredSeparator ||
    (separator === '\t' ? !hasOnlyQuotations(body, rows) : isTableSeparator(separator.charAt(0)));
  const hasQuoting = supportsQuoting && (options.hasQuoting ?? usesQuoting);
  return { separator, rowSeparator, hasQuoting };
}
