import { and, desc, eq, lt, ne, type SQL, sql } from 'drizzle-orm';

import type { CardSides } from '@/lib/cards/card';
import type { CardSchedule } from '@/lib/cards/schedule-card';
import { createCardSearchText, foldSearchText, parseSearchTerms } from '@/lib/cards/search-text';
import type { Connection } from '@/services/interfaces/database';
import { type Card, cards, type ReviewLog, reviewLogs } from '@/services/storage/schema/cards';

import { IS_LIVE_CARD } from './deleted-decks';

export type CardFields = CardSides & { deckId: string };
export type CardListItem = CardFields & Pick<Card, 'id' | 'position' | 'stage' | 'dueAt'>;
export type CardFilter = { deckId?: string; query?: string };

const PAGE_SIZE = 50;
// A row shows two lines of each side at most.
const PREVIEW_LENGTH = 160;
const GLOB_WILDCARD_PATTERN = /[*?[]/g;

/** GLOB scans a third faster than `instr`. A wildcard in brackets matches only itself. */
function matchSearchTerm(term: string): SQL {
  return sql`${cards.searchText} glob ${`*${term.replace(GLOB_WILDCARD_PATTERN, '[$&]')}*`}`;
}

/** One page of the matching cards, newest first. `cursor` is the previous page's `nextCursor`. */
export async function readCardPage(
  connection: Connection,
  { deckId, query = '' }: CardFilter,
  cursor: number | null,
): Promise<{ items: CardListItem[]; nextCursor: number | null }> {
  const items = await connection
    .select({
      id: cards.id,
      position: cards.position,
      deckId: cards.deckId,
      front: sql<string>`substr(${cards.front}, 1, ${PREVIEW_LENGTH})`,
      back: sql<string>`substr(${cards.back}, 1, ${PREVIEW_LENGTH})`,
      stage: cards.stage,
      dueAt: cards.dueAt,
    })
    .from(cards)
    .where(
      and(
        deckId === undefined ? undefined : eq(cards.deckId, deckId),
        cursor === null ? undefined : lt(cards.position, cursor),
        ...parseSearchTerms(query).map(matchSearchTerm),
        IS_LIVE_CARD,
      ),
    )
    .orderBy(desc(cards.position))
    .limit(PAGE_SIZE);
  return { items, nextCursor: items[PAGE_SIZE - 1]?.position ?? null };
}

export async function findCard(connection: Connection, cardId: string): Promise<Card | null> {
  const [card] = await connection
    .select()
    .from(cards)
    .where(and(eq(cards.id, cardId), IS_LIVE_CARD));
  return card ?? null;
}

/** Another card of the deck with the same front. Case is ignored; accents, as in "sí", are not. */
export async function findCardWithFront(
  connection: Connection,
  { deckId, front, excludedId = '' }: { deckId: string; front: string; excludedId?: string },
): Promise<CardSides | null> {
  const candidates = await connection
    .select({ front: cards.front, back: cards.back })
    .from(cards)
    .where(
      and(
        eq(cards.deckId, deckId),
        sql`instr(${cards.searchText}, ${foldSearchText(`${front}\n`)}) = 1`,
        ne(cards.id, excludedId),
      ),
    )
    // This order selects `cards_by_deck`, which holds `searchText`.
    .orderBy(cards.position)
    .limit(PAGE_SIZE);
  const frontKey = front.normalize().toLowerCase();
  return candidates.find((card) => card.front.normalize().toLowerCase() === frontKey) ?? null;
}

/** The cards of the deck whose front is exactly one of `fronts`. */
export function listCardsWithFronts(
  connection: Connection,
  deckId: string,
  fronts: string[],
): Promise<CardSides[]> {
  const hasListedFront = sql`${cards.front} in (select value from json_each(${JSON.stringify(fronts)}))`;
  return connection
    .select({ front: cards.front, back: cards.back })
    .from(cards)
    .where(and(eq(cards.deckId, deckId), hasListedFront))
    .orderBy(cards.position);
}

export async function updateCardFields(
  connection: Connection,
  cardId: string,
  fields: CardFields,
): Promise<void> {
  const searchText = createCardSearchText(fields.front, fields.back);
  await connection
    .update(cards)
    .set({ ...fields, searchText })
    .where(eq(cards.id, cardId));
}

export async function updateCardSchedule(
  connection: Connection,
  cardId: string,
  { ease, intervalDays, reps, lapses, dueAt }: CardSchedule,
): Promise<void> {
  await connection
    .update(cards)
    .set({ ease, intervalDays, reps, lapses, dueAt })
    .where(eq(cards.id, cardId));
}

/** Inserts a card with its stored schedule and position. */
export async function insertCardRow(connection: Connection, card: Card): Promise<void> {
  await connection.insert(cards).values(card);
}

export async function deleteCardRow(connection: Connection, cardId: string): Promise<void> {
  await connection.delete(cards).where(eq(cards.id, cardId));
}

export async function insertReviewLog(connection: Connection, log: ReviewLog): Promise<void> {
  await connection.insert(reviewLogs).values(log);
}

export async function deleteReviewLog(connection: Connection, reviewLogId: string): Promise<void> {
  await connection.delete(reviewLogs).where(eq(reviewLogs.id, reviewLogId));
}
