import type { Dialect, Row, RowBatch } from './types';

const SAMPLE_LENGTH = 8192;
const LIST_MARKER_PATTERN = /^[ \t]*(?:[-*•◦▪●]|\d+[.)])[ \t]+/gm;
const LIST_ITEM_PATTERN = /^\s*(?:[-*•◦▪●]|\d+[.)])\s+(\S[^\t]*?)(?:\s[-–—=]\s|:\**\s)[^\t]+$/;
const TABLE_ROW_PATTERN = /\t|(?:^|[,;|])"/;
const SEPARATOR_PATTERN = /[,;|:=]|\s[-–—]\s/;
const BOLD_TERM_PATTERN = /^\*\*([^*\n]+)\*\*/gm;
const FRONT_LABEL_PATTERN = /^(?:Q|Question|Front|Term):/i;
const BACK_LABEL_PATTERN = /\s(?:A|Answer|Back|Definition):/i;
const DASH_PATTERN = /\s[-–—]\s/;

/** Removes the bullets or numbers, and the Markdown bold, from a list of `term - definition` lines. */
export function removeListMarkers(text: string): string {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .split('\n')
    .filter((line) => line.trim() !== '');
  // In a table, a list is the content of a multi-line field.
  if (lines.some((line) => TABLE_ROW_PATTERN.test(line) && !LIST_ITEM_PATTERN.test(line)))
    return text;
  const terms = lines.flatMap((line) => LIST_ITEM_PATTERN.exec(line)?.[1] ?? []);
  // In `1. Fall`, `2. Fall` the number is what tells the terms apart, so they count as one.
  const isList = new Set(terms).size > Math.max(1, lines.length / 2);
  return isList ? text.replace(LIST_MARKER_PATTERN, '').replace(BOLD_TERM_PATTERN, '$1') : text;
}

/** Detects `Q: …` followed by `A: …` in the first non-blank `lines`. The labels are separators. */
export function detectLabelledDialect(lines: string[]): Dialect | undefined {
  const frontLabels = lines.flatMap((line) => FRONT_LABEL_PATTERN.exec(line) ?? []);
  const text = lines.join('\n');
  const backLabel = BACK_LABEL_PATTERN.exec(text)?.[0];
  if (!backLabel || frontLabels.length < lines.length / 4) return undefined;
  const hasOneLabel = new Set(frontLabels).size === 1;
  const labelledBackCount = text.split(backLabel).length - 1;
  if (!hasOneLabel || labelledBackCount < frontLabels.length - 1) return undefined;
  return { separator: backLabel, rowSeparator: `\n${frontLabels[0]}`, hasQuoting: false };
}

/** Detects a front on one line and its back on the next, with a blank line between cards. */
export function isPairOfLines(block: string): boolean {
  const lines = block.trim().split('\n');
  return (
    lines.length === 2 &&
    !block.includes('\t') &&
    !lines.every((line) => SEPARATOR_PATTERN.test(line))
  );
}

/** Word processors turn only some hyphens into dashes, so one spaced dash stands for any other. */
export function splitUnquotedRow(text: string, separator: string): string[] {
  const isOtherDash = DASH_PATTERN.test(separator) && !text.includes(separator);
  const dash = isOtherDash ? DASH_PATTERN.exec(text)?.[0] : undefined;
  if (dash === undefined) return text.split(separator);
  const dashIndex = text.indexOf(dash);
  return [text.slice(0, dashIndex), text.slice(dashIndex + dash.length)];
}

/** Appends each row without a separator to the last cell of the row above it. */
export function* joinExtraLines(batches: Iterable<RowBatch>): Generator<RowBatch> {
  let openRow: Row | undefined;
  for (const batch of batches) {
    const rows: Row[] = [];
    for (const row of batch.rows) {
      if (openRow && openRow.cells.length > 1 && row.cells.length === 1) {
        openRow.cells.push(`${openRow.cells.pop()}\n${row.cells[0]}`);
      } else {
        if (openRow) rows.push(openRow);
        openRow = row;
      }
    }
    yield { rows, progress: batch.progress };
  }
  if (openRow) yield { rows: [openRow], progress: 1 };
}
