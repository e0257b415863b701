import { type DataMutation, useDataMutation } from '@/hooks/use-data-mutation';
import { exportDeck, type ExportedDeck } from '@/services/use-cases/export-deck';

/** `mutate(deck)` sends the deck to the share sheet as text that Anki and the import both read. */
export function useExportDeck(): DataMutation<ExportedDeck> {
  return useDataMutation(exportDeck, { failureMessage: 'Couldn’t export the deck.' });
}
