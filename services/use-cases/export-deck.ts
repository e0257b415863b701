import { formatCardRows, formatDeckHeader, getExportFileName } from '@/lib/import/format-deck';
import { readDeckSides } from '@/services/storage/queries/read-deck-sides';
import type { Services } from '@/services/types';

export type ExportedDeck = { id: string; name: string };

/** Writes a deck to a tab-separated text file and opens the share sheet. */
export async function exportDeck(
  { database, files, sharing }: Services,
  { id, name }: ExportedDeck,
): Promise<void> {
  const encoder = new TextEncoder();
  const file = await files.createExportFile(getExportFileName(name));
  await file.appendBytes(encoder.encode(formatDeckHeader(name)));
  await readDeckSides(database, id, (page) =>
    file.appendBytes(encoder.encode(formatCardRows(page))),
  );
  await sharing.shareFile(await file.finish(), 'text/plain');
}
