import type { CardScope, CardSides } from './card';
import { type CardSchedule, type Grade, GRADES } from './schedule-card';

export const GRADE_LABELS = ['Again', 'Hard', 'Good', 'Easy'] as const;

export type QueuedCard = CardSides &
  CardSchedule & { id: string; deckName: string; subjectColor: string | null };

/** Extends the queue to cards that are not yet due. */
export type EarlyReview = {
  dueBefore: number;
  /** Cards graded during the early review. They return only when they are due. */
  deferredCardIds: string[];
};

/** One grade, with the values that Undo restores. */
export type ReviewEntry = {
  /** As it was before the grade. */
  card: QueuedCard;
  earlyReview: EarlyReview | null;
  reviewLogId: string;
  grade: Grade;
  reviewedAt: number;
  nextDueAt: number;
};

export type ReviewSession = {
  scope: CardScope;
  earlyReview: EarlyReview | null;
  /** Oldest first. */
  history: ReviewEntry[];
  card: QueuedCard | null;
  /** Includes `card`. */
  remainingCount: number;
  /** When the next card that is not yet due falls due. */
  nextDueAt: number | null;
  /** Cards that fall due before midnight. Counted only when `card` is null. */
  laterTodayCount: number;
};

type ReviewSummary = {
  /** The last grade of each card, most recent first. */
  latestEntries: ReviewEntry[];
  /** Cards that were never graded Again. */
  rememberedCount: number;
  missedCount: number;
};

export function summarizeReview(history: ReviewEntry[]): ReviewSummary {
  const latestByCardId = new Map<string, ReviewEntry>();
  const missedCardIds = new Set<string>();
  for (const entry of [...history].reverse()) {
    if (!latestByCardId.has(entry.card.id)) latestByCardId.set(entry.card.id, entry);
    if (entry.grade === GRADES.again) missedCardIds.add(entry.card.id);
  }
  return {
    latestEntries: [...latestByCardId.values()],
    rememberedCount: latestByCardId.size - missedCardIds.size,
    missedCount: missedCardIds.size,
  };
}
