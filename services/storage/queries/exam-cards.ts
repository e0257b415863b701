import { and, asc, count, desc, eq, gte, min, type SQL, sql } from 'drizzle-orm';

import type { CardStage } from '@/lib/cards/card';
import { toTimestamp } from '@/lib/time/local-date';
import type { Connection } from '@/services/interfaces/database';
import { type Card, cards, decks } from '@/services/storage/schema/cards';
import type { Exam } from '@/services/storage/schema/exams';

import { matchDeckCards } from './decks';

/** A position in the weakest-first order. */
export type WeaknessCursor = Pick<Card, 'lapses' | 'ease' | 'intervalDays' | 'position'>;

export type ExamReviewCard = Pick<Card, 'id' | 'front' | 'back'> & {
  deckName: string;
  cursor: WeaknessCursor;
};

export type ExamCardCounts = {
  cardCount: number;
  learnedCount: number;
  /** Cards that are not due until exam day or later. */
  lateCount: number;
  /** When the first of those cards falls due, which lowers `lateCount`. */
  firstLateDueAt: number | null;
};

function matchSubjectDecks({ subjectId }: Exam): SQL {
  return subjectId === null ? sql`false` : eq(decks.subjectId, subjectId);
}

/** On exam day, a card that is already due belongs to the ordinary review. */
function matchLateCards({ examDate }: Exam, now: number): SQL {
  return gte(cards.dueAt, Math.max(toTimestamp(examDate), now + 1));
}

async function countSubjectCards(
  connection: Connection,
  exam: Exam,
  condition?: SQL,
  stages?: CardStage[],
): Promise<{ cardCount: number; firstDueAt: number | null }> {
  const [row] = await connection
    .select({ cardCount: count(), firstDueAt: min(cards.dueAt) })
    .from(decks)
    // In SQLite, a cross join fixes `decks` as the outer loop, so other subjects are never read.
    .crossJoin(cards)
    .where(and(matchSubjectDecks(exam), matchDeckCards(condition, stages)));
  return row ?? { cardCount: 0, firstDueAt: null };
}

export async function getExamCardCounts(
  connection: Connection,
  exam: Exam,
  now: number,
): Promise<ExamCardCounts> {
  const all = await countSubjectCards(connection, exam);
  const learned = await countSubjectCards(connection, exam, undefined, ['learned']);
  const late = await countSubjectCards(connection, exam, matchLateCards(exam, now));
  return {
    cardCount: all.cardCount,
    learnedCount: learned.cardCount,
    lateCount: late.cardCount,
    firstLateDueAt: late.firstDueAt,
  };
}

export async function countLateCards(
  connection: Connection,
  exam: Exam,
  now: number,
): Promise<number> {
  return (await countSubjectCards(connection, exam, matchLateCards(exam, now))).cardCount;
}

/**
 * The cards that are not due until exam day or later and follow `cursor`, weakest first: by most
 * lapses, then lowest ease, then shortest interval.
 */
export function listLateCards(
  connection: Connection,
  exam: Exam,
  { now, cursor, limit }: { now: number; cursor?: WeaknessCursor; limit: number },
): Promise<ExamReviewCard[]> {
  const { lapses, ease, intervalDays, position } = cards;
  const followsCursor =
    cursor &&
    sql`(-${lapses}, ${ease}, ${intervalDays}, ${position}) > (${-cursor.lapses}, ${cursor.ease}, ${cursor.intervalDays}, ${cursor.position})`;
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
    .where(and(matchSubjectDecks(exam), matchDeckCards(matchLateCards(exam, now)), followsCursor))
    .orderBy(desc(lapses), asc(ease), asc(intervalDays), asc(position))
    .limit(limit);
}
