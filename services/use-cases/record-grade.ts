import { type CardSchedule, type Grade, scheduleCard } from '@/lib/cards/schedule-card';
import type { Connection } from '@/services/interfaces/database';
import {
  deleteReviewLog,
  insertReviewLog,
  updateCardSchedule,
} from '@/services/storage/queries/cards';

import { awardAchievements } from './award-achievements';

/** What `revertGrade` needs: the card as it was before the grade, and the grade's log. */
export type GradeRecord = { card: CardSchedule & { id: string }; reviewLogId: string };

/** Call inside a transaction. Reschedules the card, logs the review and returns the new schedule. */
export async function recordGrade(
  connection: Connection,
  { card, reviewLogId }: GradeRecord,
  grade: Grade,
  now: number,
): Promise<CardSchedule> {
  const schedule = scheduleCard(card, grade, now);
  await updateCardSchedule(connection, card.id, schedule);
  await insertReviewLog(connection, {
    id: reviewLogId,
    cardId: card.id,
    grade,
    reviewedAt: now,
    newInterval: schedule.intervalDays,
  });
  await awardAchievements(connection, 'review', now);
  return schedule;
}

/** Call inside a transaction. An achievement that the grade earned is kept. */
export async function revertGrade(
  connection: Connection,
  { card, reviewLogId }: GradeRecord,
): Promise<void> {
  await updateCardSchedule(connection, card.id, card);
  await deleteReviewLog(connection, reviewLogId);
}
