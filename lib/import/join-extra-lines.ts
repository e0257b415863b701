import type { Row, RowBatch } from './types';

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
