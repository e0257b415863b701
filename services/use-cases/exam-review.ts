import { GRADES } from '@/lib/cards/schedule-card';
import type { Connection } from '@/services/interfaces/database';
import { findCard } from '@/services/storage/queries/cards';
import {
  type ExamReviewCard,
  getExamCardCounts,
  listLateCards,
  type WeaknessCursor,
} from '@/services/storage/queries/exam-cards';
import type { Exam } from '@/services/storage/schema/exams';
import type { Services } from '@/services/types';

import { type GradeRecord, recordGrade, revertGrade } from './record-grade';

/** `gradeRecord` is null when the answer left the schedule alone. */
type ExamAnswer = { cursor: WeaknessCursor; gradeRecord: GradeRecord | null };

export type ExamReview = {
  exam: Exam;
  /** At most `BATCH_SIZE` cards, starting with the current one. Empty when the review is over. */
  queue: ExamReviewCard[];
  /** Includes the current card. */
  remainingCount: number;
  answers: ExamAnswer[];
};

const BATCH_SIZE = 50;

/**
 * Reads the cards that follow the last answer. A missed card gains a lapse and so moves ahead of
 * the cursor: no card comes up twice, even on exam day, when it still counts as late.
 */
async function readBatch(
  connection: Connection,
  review: Omit<ExamReview, 'queue'>,
  now: number,
): Promise<ExamReview> {
  const filter = { exam: review.exam, now, cursor: review.answers.at(-1)?.cursor };
  const queue = await listLateCards(connection, filter, BATCH_SIZE);
  // Cards can fall due during the review; a partial batch gives the exact count without a recount.
  const remainingCount =
    queue.length < BATCH_SIZE ? queue.length : Math.max(review.remainingCount, BATCH_SIZE);
  return { ...review, queue, remainingCount };
}

export function startExamReview({ database, clock }: Services, exam: Exam): Promise<ExamReview> {
  return database.read(async (connection) => {
    const now = clock.now();
    const { lateCount } = await getExamCardCounts(connection, exam, now);
    return readBatch(connection, { exam, remainingCount: lateCount, answers: [] }, now);
  });
}

async function gradeAgain(
  connection: Connection,
  { clock, createId }: Services,
  cardId: string,
): Promise<GradeRecord | null> {
  const storedCard = await findCard(connection, cardId);
  if (storedCard === null) return null;

  // The record outlives the batch, so it keeps the schedule without the card's text.
  const { id, ease, intervalDays, reps, lapses, dueAt } = storedCard;
  const record = { card: { id, ease, intervalDays, reps, lapses, dueAt }, reviewLogId: createId() };
  await recordGrade(connection, record, GRADES.again, clock.now());
  return record;
}

/** Answers the current card and moves to the next. Only a missed card is graded, with Again. */
export function answerExamCard(
  services: Services,
  review: ExamReview,
  { isMissed }: { isMissed: boolean },
): Promise<ExamReview> {
  const [card, ...queue] = review.queue;
  if (!card) throw new Error('answerExamCard requires a review whose queue is not empty');

  return services.database.write(async (connection) => {
    const gradeRecord = isMissed ? await gradeAgain(connection, services, card.id) : null;
    const answered = {
      exam: review.exam,
      queue,
      remainingCount: review.remainingCount - 1,
      answers: [...review.answers, { cursor: card.cursor, gradeRecord }],
    };
    return queue.length > 0 ? answered : readBatch(connection, answered, services.clock.now());
  });
}

/** Reverts the last answer and returns to its card. */
export function undoExamAnswer(
  { database, clock }: Services,
  { exam, answers, remainingCount }: ExamReview,
): Promise<ExamReview> {
  return database.write(async (connection) => {
    const gradeRecord = answers.at(-1)?.gradeRecord;
    if (gradeRecord) await revertGrade(connection, gradeRecord);
    const reverted = { exam, answers: answers.slice(0, -1), remainingCount: remainingCount + 1 };
    return readBatch(connection, reverted, clock.now());
  });
}
