import {
  and,
  between,
  eq,
  gt,
  inArray,
  lte,
  not,
  notInArray,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { CardScope, CardStage } from '@/lib/cards/card';
import type { EarlyReview, QueuedCard } from '@/lib/cards/review-session';
import { addCalendarDays, type LocalDate, toLocalDate, toTimestamp } from '@/lib/time/local-date';
import type { Connection } from '@/services/interfaces/database';
import { cards, decks } from '@/services/storage/schema/cards';
import { subjects } from '@/services/storage/schema/subjects';

import { matchDecks, selectCardCount, selectFirstDueAt } from './decks';
import { findDeletedDeckId, IS_LIVE_DECK } from './deleted-decks';

// A scoped query starts from `decks` and seeks `cards_by_due`. The forecast seeks `cards_by_time`.

type CardQueue = { scope: CardScope; earlyReview?: EarlyReview | null };
export type ForecastDay = { date: LocalDate; cardCount: number };

const FORECAST_DAY_COUNT = 7;

function matchQueued({ earlyReview }: CardQueue, now: number): SQL | undefined {
  const isDue = lte(cards.dueAt, now);
  if (!earlyReview || earlyReview.dueBefore <= now) return isDue;
  return and(
    lte(cards.dueAt, earlyReview.dueBefore - 1),
    or(isDue, notInArray(cards.id, earlyReview.deferredCardIds)),
  );
}

function matchDueBetween(startTime: number, endTime: number): SQL {
  return between(cards.dueAt, startTime, endTime - 1);
}

async function countCards(
  connection: Connection,
  deckCondition: SQL | undefined,
  cardCondition: SQL | undefined,
): Promise<number> {
  const [row] = await connection
    .select({ cardCount: sql<number>`total(${selectCardCount(cardCondition)})` })
    .from(decks)
    .where(deckCondition);
  return row?.cardCount ?? 0;
}

export function countQueuedCards(
  connection: Connection,
  queue: CardQueue,
  now: number,
): Promise<number> {
  return countCards(connection, matchDecks(queue.scope), matchQueued(queue, now));
}

/** Counts the cards that fall due from `startTime` up to, but excluding, `endTime`. */
export function countCardsDueBetween(
  connection: Connection,
  scope: CardScope,
  startTime: number,
  endTime: number,
): Promise<number> {
  return countCards(connection, matchDecks(scope), matchDueBetween(startTime, endTime));
}

/** The earliest `dueAt` after `now`. */
export async function findNextDueAt(
  connection: Connection,
  scope: CardScope,
  now: number,
): Promise<number | null> {
  const [row] = await connection
    .select({ nextDueAt: sql<number | null>`min(${selectFirstDueAt(gt(cards.dueAt, now))})` })
    .from(decks)
    .where(matchDecks(scope));
  return row?.nextDueAt ?? null;
}

async function findCardWithDeck(
  connection: Connection,
  condition: SQL | undefined,
): Promise<QueuedCard | null> {
  const { id, front, back, ease, intervalDays, reps, lapses, dueAt } = cards;
  const [card] = await connection
    .select({
      id,
      front,
      back,
      ease,
      intervalDays,
      reps,
      lapses,
      dueAt,
      deckName: decks.name,
      subjectColor: subjects.color,
    })
    .from(cards)
    .innerJoin(decks, eq(decks.id, cards.deckId))
    .leftJoin(subjects, eq(subjects.id, decks.subjectId))
    .where(condition);
  return card ?? null;
}

/** The card with `cardId`, if it is in the queue. */
export function findQueuedCard(
  connection: Connection,
  queue: CardQueue,
  now: number,
  cardId: string,
): Promise<QueuedCard | null> {
  return findCardWithDeck(
    connection,
    and(eq(cards.id, cardId), matchDecks(queue.scope), matchQueued(queue, now)),
  );
}

/** The longest-due card, with cards seen before ahead of new ones. It compares one card a deck. */
export async function findNextCard(
  connection: Connection,
  queue: CardQueue,
  now: number,
): Promise<QueuedCard | null> {
  const isQueued = matchQueued(queue, now);

  function findFirstInStages(stages: CardStage[]): Promise<QueuedCard | null> {
    const firstDeckId = connection
      .select({ id: decks.id })
      .from(decks)
      .where(matchDecks(queue.scope))
      .orderBy(sql`${selectFirstDueAt(isQueued, stages)} nulls last`, decks.createdAt)
      .limit(1);
    const firstPosition = connection
      .select({ position: cards.position })
      .from(cards)
      .where(and(eq(cards.deckId, firstDeckId), inArray(cards.stage, stages), isQueued))
      .orderBy(cards.dueAt, cards.position)
      .limit(1);
    return findCardWithDeck(connection, eq(cards.position, firstPosition));
  }
  return (await findFirstInStages(['learned', 'learning'])) ?? findFirstInStages(['new']);
}

/** The cards due on each of the next seven calendar days. Today includes overdue cards. */
export async function readForecast(connection: Connection, now: number): Promise<ForecastDay[]> {
  const today = toLocalDate(now);
  const hasDeletedDeck = (await findDeletedDeckId(connection)) !== null;
  const forecast: ForecastDay[] = [];
  for (let dayIndex = 0; dayIndex < FORECAST_DAY_COUNT; dayIndex += 1) {
    const date = addCalendarDays(today, dayIndex);
    const startTime = dayIndex === 0 ? Number.MIN_SAFE_INTEGER : toTimestamp(date);
    const isDueOnDate = matchDueBetween(startTime, toTimestamp(addCalendarDays(date, 1)));
    // `cards_by_time` holds no deck id, so subtracting is faster than testing each card.
    const storedCount = await connection.$count(cards, isDueOnDate);
    const deletedCount = hasDeletedDeck
      ? await countCards(connection, not(IS_LIVE_DECK), isDueOnDate)
      : 0;
    forecast.push({ date, cardCount: storedCount - deletedCount });
  }
  return forecast;
}
