import { MAX_TITLE_LENGTH, validateText } from '@/lib/text/validate-text';
import { addCalendarMonths, MONTHS_PER_YEAR } from '@/lib/time/calendar-month';
import { isLocalDate, type LocalDate } from '@/lib/time/local-date';

export type ExamFields = { name: string; subjectId: string | null; examDate: LocalDate };

const MAX_YEARS_AHEAD = 10;

export function getMaxExamDate(today: LocalDate): LocalDate {
  return addCalendarMonths(today, MAX_YEARS_AHEAD * MONTHS_PER_YEAR);
}

/** Returns the message to show beside the name field, or null when `name` is valid. */
export function validateExamName(name: string): string | null {
  return validateText(name, MAX_TITLE_LENGTH, 'Give your exam a name.');
}

/**
 * Returns the message to show beside the date field, or null when `examDate` is valid.
 * `storedDate` is always valid, so that a completed exam can be edited without moving it.
 */
export function validateExamDate(
  examDate: LocalDate | null,
  today: LocalDate,
  storedDate?: LocalDate,
): string | null {
  if (examDate === storedDate) return null;
  if (examDate === null || !isLocalDate(examDate)) return 'Choose the day of your exam.';
  if (examDate < today) return 'Choose today or a later day.';
  if (examDate > getMaxExamDate(today)) return `Choose a day within ${MAX_YEARS_AHEAD} years.`;
  return null;
}
