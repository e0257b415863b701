import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useDataMutation } from '@/hooks/use-data-mutation';
import { useOnDateCheck, useOnTimestamp } from '@/hooks/use-time';
import type { CardScope } from '@/lib/cards/card';
import type { ReviewSession } from '@/lib/cards/review-session';
import type { Grade } from '@/lib/cards/schedule-card';
import type { Services } from '@/services/types';
import {
  gradeCard,
  refreshReview,
  startEarlyReview,
  startReview,
  undoGrade,
} from '@/services/use-cases/review';

export const REVIEW_QUERY_PREFIX = 'review';

type SessionCommand = (services: Services, session: ReviewSession) => Promise<ReviewSession>;

type ReviewControls = {
  sessionQuery: UseQueryResult<ReviewSession>;
  submitGrade: (cardId: string, grade: Grade) => void;
  undoLastGrade: () => void;
  reviewLaterCards: () => void;
};

/** One review of `scope`, which lasts while the screen is mounted. */
export function useReviewSession(scope: CardScope): ReviewControls {
  const services = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  // Not a data query: each command returns the next session, so a grade causes no recount.
  const queryKey = [REVIEW_QUERY_PREFIX, useId(), scope];

  function getSession(): ReviewSession | undefined {
    return queryClient.getQueryData(queryKey);
  }

  const sessionQuery = useQuery({
    queryKey,
    queryFn: () => {
      const session = getSession();
      return session ? refreshReview(services, session) : startReview(services, scope);
    },
    // Always stale, so it reads again when the screen regains focus, such as after an edit.
    enabled: isFocused,
    staleTime: 0,
    gcTime: 0,
    structuralSharing: false,
  });

  async function runCommand(_: Services, command: SessionCommand): Promise<void> {
    const session = getSession();
    if (!session) return;
    const nextSession = await command(services, session);
    // A refresh that started during the command holds the previous history.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, nextSession);
  }

  const { mutate } = useDataMutation(runCommand, { failureMessage: 'Couldn’t save that.' });

  function refreshSession(): void {
    void sessionQuery.refetch();
  }

  useOnDateCheck(refreshSession);
  useOnTimestamp(sessionQuery.data?.nextDueAt ?? null, refreshSession);

  return {
    sessionQuery,
    submitGrade: (cardId, grade) =>
      mutate((_, session) => gradeCard(services, session, { cardId, grade })),
    undoLastGrade: () => mutate(undoGrade),
    reviewLaterCards: () => mutate(startEarlyReview),
  };
}
