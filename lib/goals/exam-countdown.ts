import { formatCount } from '@/lib/text/format-count';
import { countDaysBetween, type LocalDate, toTimestamp } from '@/lib/time/local-date';

import { calculateExamProgress } from './exam-progress';

export type ExamCountdown = {
  status: 'upcoming' | 'today' | 'completed';
  /** Negative after the exam date. */
  remainingDayCount: number;
  progress: number;
  /** `progress` as a whole percentage, which rounding never takes to 100. */
  percent: number;
};

function getExamStatus(remainingDayCount: number): ExamCountdown['status'] {
  if (remainingDayCount > 0) return 'upcoming';
  return remainingDayCount === 0 ? 'today' : 'completed';
}

export function getExamCountdown(
  exam: { createdAt: number; examDate: LocalDate },
  today: LocalDate,
): ExamCountdown {
  const remainingDayCount = countDaysBetween(today, exam.examDate);
  const progress = calculateExamProgress(exam, toTimestamp(today));
  return {
    status: getExamStatus(remainingDayCount),
    remainingDayCount,
    progress,
    percent: toWholePercent(progress),
  };
}

/** Rounds `share`, from 0 to 1, to a percentage that is 100 only when `share` is 1. */
export function toWholePercent(share: number): number {
  return Math.min(Math.round(share * 100), share < 1 ? 99 : 100);
}

/** "today", "tomorrow", "in 23 days", or "completed" for a negative count. */
export function formatRemainingDays(remainingDayCount: number): string {
  if (remainingDayCount < 0) return 'completed';
  if (remainingDayCount === 0) return 'today';
  return remainingDayCount === 1 ? 'tomorrow' : `in ${formatCount(remainingDayCount, 'day')}`;
}
