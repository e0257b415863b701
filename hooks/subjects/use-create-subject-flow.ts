import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useSubjects } from './use-subjects';

/**
 * Returns a function that opens the subject form. If the user saves a subject there, `onCreated`
 * receives its id once this screen is focused again.
 */
export function useCreateSubjectFlow(onCreated: (subjectId: string) => void): () => void {
  const subjects = useSubjects().data ?? [];
  const [earlierIds, setEarlierIds] = useState<string[] | null>(null);
  const createdId = earlierIds && subjects.find(({ id }) => !earlierIds.includes(id))?.id;
  const handleCreated = useEffectEvent(onCreated);

  useEffect(() => {
    if (createdId) handleCreated(createdId);
  }, [createdId]);

  return function openSubjectForm() {
    setEarlierIds(subjects.map(({ id }) => id));
    router.navigate('/subjects/new');
  };
}
