import { and, asc, desc, eq, gte, inArray, type SQL, sql } from 'drizzle-orm';

import { toTimestamp } from '@/lib/time/local-date';
import type { Connection } from '@/services/interfaces/database';
import { type Card, cards, decks } from '@/services/storage/schema/cards';
import type { Exam } from '@/services/storage/schema/exams';

import { matchDeckCards, matchDecks, selectCardCount, selectFirstDueAt } from './decks';

/** A position in the weakest-first order: most lapses, then lowest ease, then shortest interval. */
export type WeaknessCursor = Pick<Card, 'lapses' | 'ease' | 'intervalDays' | 'position'>;

export type ExamReviewCard = Pick<Card, 'id' | 'front' | 'back'> & {
  deckName: string;
  cursor: WeaknessCursor;
};

export type ExamCardCounts = {
  cardCount: number;
  learnedCount: number;
  /** A late card is not due until exam day or later. */
  lateCount: number;
  /** When the first late card falls due, which lowers `lateCount`. */
  firstLateDueAt: number | null;
};

/** Selects the late cards of the exam's subject, or only those that follow `cursor`. */
type LateCardFilter = { exam: Exam; now: number; cursor?: WeaknessCursor };

const { lapses, ease, intervalDays, position } = cards;

function matchSubjectDecks({ subjectId }: Exam): SQL | undefined {
  return subjectId === null ? sql`false` : matchDecks({ subjectId });
}

function matchLateDueAt(exam: Exam, now: number): SQL {
  // On exam day, a card that is already due belongs to the ordinary review.
  return gte(cards.dueAt, Math.max(toTimestamp(exam.examDate), now + 1));
}

function matchAfterCursor(cursor: WeaknessCursor): SQL {
  return sql`(-${lapses}, ${ease}, ${intervalDays}, ${position}) > (${-cursor.lapses}, ${cursor.ease}, ${cursor.intervalDays}, ${cursor.position})`;
}

export async function getExamCardCounts(
  connection: Connection,
  exam: Exam,
  now: number,
): Promise<ExamCardCounts> {
  const isLate = matchLateDueAt(exam, now);
  const [row] = await connection
    .select({
      unlearnedCount: sql<number>`total(${selectCardCount(undefined, ['new', 'learning'])})`,
      learnedCount: sql<number>`total(${selectCardCount(undefined, ['learned'])})`,
      lateCount: sql<number>`total(${selectCardCount(isLate)})`,
      firstLateDueAt: sql<number | null>`min(${selectFirstDueAt(isLate)})`,
    })
    .from(decks)
    .where(matchSubjectDecks(exam));
  if (!row) throw new Error(`The card aggregate of exam ${exam.id} returned no row`);
  const { unlearnedCount, ...counts } = row;
  return { ...counts, cardCount: unlearnedCount + counts.learnedCount };
}

/** Weakest first. */
export function listLateCards(
  connection: Connection,
  { exam, now, cursor }: LateCardFilter,
  limit: number,
): Promise<ExamReviewCard[]> {
  const weakestFirst = [desc(lapses), asc(ease), asc(intervalDays), asc(position)];
  // This reads `cards_by_due` alone, so the table is read only for the cards that are returned.
  const weakestPositions = connection
    .select({ position })
    .from(decks)
    // In SQLite, a cross join fixes `decks` as the outer loop, so other subjects are never read.
    .crossJoin(cards)
    .where(
      and(
        matchSubjectDecks(exam),
        matchDeckCards(matchLateDueAt(exam, now)),
        cursor && matchAfterCursor(cursor),
      ),
    )
    .orderBy(...weakestFirst)
    .limit(limit);
  return connection
    .select({
      id: cards.id,
      front: cards.front,
      back: cards.back,
      deckName: decks.name,
      cursor: { lapses, ease, intervalDays, position },
    })
    .from(cards)
    .innerJoin(decks, eq(decks.id, cards.deckId))
    .where(inArray(position, weakestPositions))
    .orderBy(...weakestFirst);
}
