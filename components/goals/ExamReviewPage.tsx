import type { ReactNode } from 'react';

import type { AnswerOption } from '@/components/review/AnswerButton';
import { ReviewPage } from '@/components/review/ReviewPage';
import { QueryContent } from '@/components/ui/QueryContent';
import { useExamReview } from '@/hooks/goals/use-exam-review';
import { useSubject } from '@/hooks/subjects/use-subjects';
import type { Exam } from '@/services/storage/schema/exams';

import { ExamReviewSummary } from './ExamReviewSummary';

type Props = { exam: Exam };

export function ExamReviewPage({ exam }: Props): ReactNode {
  const subject = useSubject(exam.subjectId);
  const { reviewQuery, submitAnswer, undoLastAnswer } = useExamReview(exam);
  const review = reviewQuery.data;
  const card = review?.queue[0];

  const answers: AnswerOption[] = [
    {
      label: 'Missed',
      detail: 'Learn it again',
      tone: 'danger',
      onPress: () => submitAnswer({ isMissed: true }),
    },
    {
      label: 'Got it',
      detail: 'Keep its date',
      tone: 'primary',
      onPress: () => submitAnswer({ isMissed: false }),
    },
  ];

  return (
    <ReviewPage
      title="Exam review"
      onUndo={review?.answers.length ? undoLastAnswer : undefined}
      turn={
        card
          ? {
              card,
              caption: card.deckName,
              answers,
              answeredCount: review.answers.length,
              remainingCount: review.remainingCount,
              tint: subject?.color,
            }
          : null
      }
    >
      <QueryContent query={reviewQuery}>
        {(finishedReview) => <ExamReviewSummary review={finishedReview} />}
      </QueryContent>
    </ReviewPage>
  );
}
