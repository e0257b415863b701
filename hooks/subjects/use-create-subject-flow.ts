import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useSubjects } from './use-subjects';

/**
 * Returns a function that opens the subject form. If the user saves a subject there, `onCreated`
 * receives its id once this screen is focused again.
 */
export function useCreateSubjectFlow(onCreated: (subjectId: string) => void): () => void {
  const { data: subjects = [], refetch } = useSubjects();
  const isFocused = useIsFocused();
  // Null unless the form is open, so that a subject created elsewhere is never reported.
  const earlierIdsRef = useRef<string[] | null>(null);

  const reportCreatedSubject = useEffectEvent(async (earlierIds: string[]) => {
    const { data } = await refetch();
    const createdSubject = data?.find(({ id }) => !earlierIds.includes(id));
    if (createdSubject) onCreated(createdSubject.id);
  });

  useEffect(() => {
    if (!isFocused || earlierIdsRef.current === null) return;
    void reportCreatedSubject(earlierIdsRef.current);
    earlierIdsRef.current = null;
  }, [isFocused]);

  return function openSubjectForm() {
    earlierIdsRef.current = subjects.map(({ id }) => id);
    router.navigate('/subjects/new');
  };
}
