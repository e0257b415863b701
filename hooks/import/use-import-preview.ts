import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import {
  type ImportInput,
  previewImport,
  type PreviewOutcome,
  type PreviewSettings,
} from '@/services/use-cases/preview-import';

type ImportPreviewState = {
  query: UseQueryResult<PreviewOutcome>;
  /** Null unless a preview is taking longer than a frame. */
  progress: number | null;
};

/** `source` must stay the same while the component is mounted. New `settings` cancel a running preview. */
export function useImportPreview(
  source: ImportInput,
  settings: PreviewSettings,
): ImportPreviewState {
  const services = useServices();
  const sourceId = useId();
  const [progress, setProgress] = useState<number | null>(null);

  const query = useQuery({
    queryKey: ['import-preview', sourceId, settings],
    queryFn: ({ signal }) => {
      setProgress(null);
      return previewImport(services, { ...settings, source, signal, onProgress: setProgress });
    },
    placeholderData: keepPreviousData,
    // A preview can hold 100,000 cards: neither compare it with the previous one nor cache it.
    structuralSharing: false,
    gcTime: 0,
  });

  return { query, progress: query.isFetching ? progress : null };
}
