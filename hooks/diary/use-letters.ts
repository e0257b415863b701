import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useDataQuery } from '@/hooks/use-data-query';
import { useToday } from '@/hooks/use-time';
import { formatDiarySummary } from '@/lib/letters/format-letter';
import { hasLetterText } from '@/lib/letters/letter-draft';
import {
  type DiaryLetters,
  getDiarySummary,
  getLetter,
  type Letter,
  listLetters,
} from '@/services/storage/queries/letters';
import { readLetterDraft } from '@/services/use-cases/letter-draft';

export type Diary = DiaryLetters & { hasDraft: boolean };

export function useDiary(): UseQueryResult<Diary> {
  const { preferences } = useServices();
  return useDataQuery({
    key: ['letters', 'list'],
    read: async (connection, now) => {
      const draft = await readLetterDraft(connection, preferences);
      const hasDraft = draft !== null && hasLetterText(draft);
      return { ...(await listLetters(connection, now)), hasDraft };
    },
    getExpiry: ({ sealed }) => sealed[0]?.deliverAt ?? null,
  });
}

export function useLetter(letterId: string): UseQueryResult<Letter | null> {
  return useDataQuery({
    key: ['letters', 'item', letterId],
    read: (connection, now) => getLetter(connection, letterId, now),
    getExpiry: (letter) => (letter?.state === 'sealed' ? letter.deliverAt : null),
  });
}

/** The status line of a link to the Diary. */
export function useDiaryStatus(): { statusText: string; hasDeliveredLetter: boolean } {
  const today = useToday();
  const { data } = useDataQuery({
    key: ['letters', 'summary'],
    read: getDiarySummary,
    getExpiry: ({ nextDeliverAt }) => nextDeliverAt,
  });
  // A blank line keeps the link's height until the status is known.
  if (!data) return { statusText: ' ', hasDeliveredLetter: false };
  return {
    statusText: formatDiarySummary(data, today),
    hasDeliveredLetter: data.deliveredCount > 0,
  };
}
