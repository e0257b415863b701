import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { invalidateData } from '@/hooks/query-client';
import {
  EMPTY_LETTER_FIELDS,
  type LetterDraft,
  type LetterFields,
} from '@/lib/letters/letter-draft';
import { readLetterDraft, saveLetterDraft } from '@/services/use-cases/letter-draft';

/** The stored draft or a new one. It is never cached: a cached draft could be a sealed letter. */
export function useInitialLetterDraft(): UseQueryResult<LetterDraft> {
  const { database, preferences, createId } = useServices();
  const [newDraftId] = useState(createId);
  return useQuery({
    queryKey: ['letterDraft', newDraftId],
    queryFn: async () => {
      const draft = await database.read((connection) => readLetterDraft(connection, preferences));
      return draft ?? { ...EMPTY_LETTER_FIELDS, id: newDraftId };
    },
    gcTime: 0,
  });
}

type DraftEditor = {
  draft: LetterDraft;
  hasSaveFailed: boolean;
  updateDraft: (changes: Partial<LetterFields>) => void;
};

/** Stores every change at once, and refreshes the other screens' data only when the form closes. */
export function useLetterDraft(initialDraft: LetterDraft): DraftEditor {
  const services = useServices();
  const queryClient = useQueryClient();
  const [draft, setDraft] = useState(initialDraft);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  useEffect(() => {
    if (draft === initialDraft) return;
    saveLetterDraft(services, draft).then(
      () => setHasSaveFailed(false),
      (error: unknown) => {
        console.error(error);
        setHasSaveFailed(true);
      },
    );
  }, [services, draft, initialDraft]);

  useEffect(() => () => void invalidateData(queryClient), [queryClient]);

  function updateDraft(changes: Partial<LetterFields>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  return { draft, hasSaveFailed, updateDraft };
}
