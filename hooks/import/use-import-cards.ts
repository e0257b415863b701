import { useEffect, useRef, useState } from 'react';

import { displayToast } from '@/components/ui/toast';
import { useServices } from '@/context/ServicesContext';
import { useDataMutation } from '@/hooks/use-data-mutation';
import { importCards, type ImportRequest } from '@/services/use-cases/import-cards';

type ImportCardsState = {
  startImport: (request: ImportRequest) => void;
  cancelImport: () => void;
  /** Null unless an import of several batches is running. */
  progress: number | null;
};

/** Leaving the screen cancels a running import. */
export function useImportCards(
  onImported: (deckId: string, request: ImportRequest) => void,
): ImportCardsState {
  const { haptics } = useServices();
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<number | null>(null);

  const mutation = useDataMutation(
    (services, request: ImportRequest) => {
      controllerRef.current = new AbortController();
      const controls = { signal: controllerRef.current.signal, onProgress: setProgress };
      return importCards(services, { ...request, ...controls }).finally(() => setProgress(null));
    },
    {
      failureMessage: 'Couldn’t import the cards, so nothing was added.',
      onSuccess: (deckId, request) => {
        if (deckId === null) {
          displayToast({ message: 'Import cancelled. Nothing was added.' });
          return;
        }
        haptics.play('success');
        onImported(deckId, request);
      },
    },
  );

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelImport(): void {
    controllerRef.current?.abort();
  }

  return { startImport: mutation.mutate, cancelImport, progress };
}
