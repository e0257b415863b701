import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useDataMutation } from '@/hooks/use-data-mutation';
import type { Exam } from '@/services/storage/schema/exams';
import type { Services } from '@/services/types';
import {
  answerExamCard,
  type ExamReview,
  startExamReview,
  undoExamAnswer,
} from '@/services/use-cases/exam-review';

type ExamReviewCommand = (services: Services, review: ExamReview) => Promise<ExamReview>;

type ExamReviewControls = {
  reviewQuery: UseQueryResult<ExamReview>;
  submitAnswer: (answer: { isMissed: boolean }) => void;
  undoLastAnswer: () => void;
};

/** One pass through the exam's late cards, which lasts while the screen is mounted. */
export function useExamReview(exam: Exam): ExamReviewControls {
  const services = useServices();
  const queryClient = useQueryClient();
  // Not a data query: each command returns the next state, so an answer causes no new read.
  const queryKey = ['exam-review', useId(), exam.id];
  const reviewQuery = useQuery({
    queryKey,
    queryFn: () => startExamReview(services, exam),
    gcTime: 0,
    structuralSharing: false,
  });

  async function runCommand(_: Services, command: ExamReviewCommand): Promise<void> {
    const review = queryClient.getQueryData<ExamReview>(queryKey);
    if (review) queryClient.setQueryData(queryKey, await command(services, review));
  }

  const { mutate } = useDataMutation(runCommand, { failureMessage: 'Couldn’t save that.' });
  return {
    reviewQuery,
    submitAnswer: (answer) => mutate((_, review) => answerExamCard(services, review, answer)),
    undoLastAnswer: () => mutate(undoExamAnswer),
  };
}
