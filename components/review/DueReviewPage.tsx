import type { ReactNode } from 'react';

import { openCardEditor } from '@/components/cards/navigation';
import { QueryContent } from '@/components/ui/QueryContent';
import { useReviewSession } from '@/hooks/cards/use-review-session';
import type { CardScope } from '@/lib/cards/card';
import { formatInterval } from '@/lib/cards/format-due';
import { GRADE_LABELS, type QueuedCard } from '@/lib/cards/review-session';
import { GRADES, scheduleCard } from '@/lib/cards/schedule-card';

import type { AnswerOption } from './AnswerButton';
import { CaughtUpSummary } from './CaughtUpSummary';
import { ReviewPage } from './ReviewPage';

type Props = { title: string; scope: CardScope };

const GRADE_TONES = ['danger', undefined, 'primary', undefined] as const;

/** The review of due cards, whose grades reschedule them. */
export function DueReviewPage({ title, scope }: Props): ReactNode {
  const { sessionQuery, submitGrade, undoLastGrade, reviewLaterCards } = useReviewSession(scope);
  const session = sessionQuery.data;

  function createAnswers(card: QueuedCard): AnswerOption[] {
    return Object.values(GRADES).map((grade) => ({
      label: GRADE_LABELS[grade],
      // With `now` at 0, `dueAt` is the interval.
      detail: formatInterval(scheduleCard(card, grade, 0).dueAt),
      tone: GRADE_TONES[grade],
      onPress: () => submitGrade(card.id, grade),
    }));
  }

  const card = session?.card;
  return (
    <ReviewPage
      title={title}
      onUndo={session?.history.length ? undoLastGrade : undefined}
      turn={
        card
          ? {
              card,
              caption: scope.deckId === undefined ? card.deckName : undefined,
              answers: createAnswers(card),
              answeredCount: session.history.length,
              remainingCount: session.remainingCount,
              tint: card.subjectColor ?? undefined,
              onEdit: () => openCardEditor(card.id),
            }
          : null
      }
    >
      <QueryContent query={sessionQuery}>
        {(data) => <CaughtUpSummary session={data} onReviewLaterCards={reviewLaterCards} />}
      </QueryContent>
    </ReviewPage>
  );
}
