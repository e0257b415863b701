import { and, asc, count, desc, eq, gte, min, type SQL, sql } from 'drizzle-orm';

import { toTimestamp } from '@/lib/time/local-date';
import type { Connection } from '@/services/interfaces/database';
import { type Card, cards, decks } from '@/services/storage/schema/cards';
import type { Exam } from '@/services/storage/schema/exams';

import { matchDeckCards } from './decks';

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

function matchSubjectDecks({ subjectId }: Exam): SQL {
  return subjectId === null ? sql`false` : eq(decks.subjectId, subjectId);
}

function matchLateCards({ exam, now, cursor }: LateCardFilter): SQL | undefined {
  // On exam day, a card that is already due belongs to the ordinary review.
  const minDueAt = Math.max(toTimestamp(exam.examDate), now + 1);
  return and(
    matchSubjectDecks(exam),
    matchDeckCards(gte(cards.dueAt, minDueAt)),
    cursor &&
      sql`(-${lapses}, ${ease}, ${intervalDays}, ${position}) > (${-cursor.lapses}, ${cursor.ease}, ${cursor.intervalDays}, ${cursor.position})`,
  );
}

async function summarizeCards(
  connection: Connection,
  condition: SQL | undefined,
): Promise<{ cardCount: number; firstDueAt: number | null }> {
  const [row] = await connection
    .select({ cardCount: count(), firstDueAt: min(cards.dueAt) })
    .from(decks)
    // In SQLite, a cross join fixes `decks` as the outer loop, so other subjects are never read.
    .crossJoin(cards)
    .where(condition);
  return row ?? { cardCount: 0, firstDueAt: null };
}

export async function getExamCardCounts(
  connection: Connection,
  exam: Exam,
  now: number,
): Promise<ExamCardCounts> {
  const subjectDecks = matchSubjectDecks(exam);
  const all = await summarizeCards(connection, and(subjectDecks, matchDeckCards()));
  const learned = await summarizeCards(
    connection,
    and(subjectDecks, matchDeckCards(undefined, ['learned'])),
  );
  const late = await summarizeCards(connection, matchLateCards({ exam, now }));
  return {
    cardCount: all.cardCount,
    learnedCount: learned.cardCount,
    lateCount: late.cardCount,
    firstLateDueAt: late.firstDueAt,
  };
}

export async function countLateCards(
  connection: Connection,
  filter: LateCardFilter,
): Promise<number> {
  return (await summarizeCards(connection, matchLateCards(filter))).cardCount;
}

/** Weakest first. */
export function listLateCards(
  connection: Connection,
  filter: LateCardFilter,
  limit: number,
): Promise<ExamReviewCard[]> {
  return connection
    .select({
      id: cards.id,
      front: cards.front,
      back: cards.back,
      deckName: decks.name,
      cursor: { lapses, ease, intervalDays, position },
    })
    .from(decks)
    .crossJoin(cards)
    .where(matchLateCards(filter))
    .orderBy(desc(lapses), asc(ease), asc(intervalDays), asc(position))
    .limit(limit);
}
