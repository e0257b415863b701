import { countDaysBetween, toLocalDate } from '@/lib/time/local-date';

/** The share, from 0 to 1, of the calendar days from `createdAt` to `examDate` that have passed. */
export function calculateExamProgress(
  exam: { createdAt: number; examDate: string },
  now: number,
): number {
  const createdDate = toLocalDate(exam.createdAt);
  const totalDayCount = countDaysBetween(createdDate, exam.examDate);
  if (totalDayCount <= 0) return 1;

  const elapsedDayCount = countDaysBetween(createdDate, toLocalDate(now));
  return Math.min(Math.max(elapsedDayCount / totalDayCount, 0), 1);
}
