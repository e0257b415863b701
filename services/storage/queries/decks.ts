import { and, asc, eq, gt, inArray, lte, type SQL, sql } from 'drizzle-orm';

import { CARD_STAGES, type CardScope, type CardStage } from '@/lib/cards/card';
import { ALL_DECKS_LABEL, type DeckFields } from '@/lib/cards/deck';
import type { SubjectFields } from '@/lib/subjects/subject';
import type { Connection } from '@/services/interfaces/database';
import { cards, decks } from '@/services/storage/schema/cards';
import { subjects } from '@/services/storage/schema/subjects';

import { IS_LIVE_DECK } from './deleted-decks';

export type DeckWithSubject = DeckFields & { id: string; subject: SubjectFields | null };

export type DeckSummary = DeckWithSubject & {
  cardCount: number;
  stageCounts: Record<CardStage, number>;
  dueCount: number;
  /** When the next card that is not yet due falls due. */
  nextDueAt: number | null;
};

const DECK_COLUMNS = {
  id: decks.id,
  name: decks.name,
  subjectId: decks.subjectId,
  subject: { name: subjects.name, color: subjects.color, icon: subjects.icon },
};

export function matchDecks({ deckId, subjectId }: CardScope): SQL | undefined {
  return and(
    IS_LIVE_DECK,
    deckId === undefined ? undefined : eq(decks.id, deckId),
    subjectId === undefined ? undefined : eq(decks.subjectId, subjectId),
  );
}

/**
 * Matches the cards of the `decks` row in the enclosing query. Listing the stages lets SQLite
 * seek `cards_by_due` by `dueAt`, once for each stage.
 */
export function matchDeckCards(
  condition?: SQL,
  stages: readonly CardStage[] = CARD_STAGES,
): SQL | undefined {
  return and(eq(cards.deckId, decks.id), inArray(cards.stage, stages), condition);
}

/** A subquery that counts the cards of `matchDeckCards`. */
export function selectCardCount(condition?: SQL, stages?: CardStage[]): SQL<number> {
  return sql`(select count(*) from ${cards} where ${matchDeckCards(condition, stages)})`;
}

/** A subquery for the earliest `dueAt` among the cards of `matchDeckCards`. */
export function selectFirstDueAt(condition?: SQL, stages?: CardStage[]): SQL<number | null> {
  return sql`(select min(${cards.dueAt}) from ${cards} where ${matchDeckCards(condition, stages)})`;
}

function mapStages<Value>(getValue: (stage: CardStage) => Value): Record<CardStage, Value> {
  return { learned: getValue('learned'), learning: getValue('learning'), new: getValue('new') };
}

function selectStageCounts(condition: SQL): Record<CardStage, SQL<number>> {
  return mapStages((stage) => selectCardCount(condition, [stage]));
}

function sumStageCounts(counts: Record<CardStage, number>): number {
  return counts.learned + counts.learning + counts.new;
}

/** All decks, oldest first. */
export function listDecks(connection: Connection): Promise<DeckWithSubject[]> {
  return connection
    .select(DECK_COLUMNS)
    .from(decks)
    .leftJoin(subjects, eq(subjects.id, decks.subjectId))
    .where(IS_LIVE_DECK)
    .orderBy(asc(decks.createdAt));
}

/** All decks, oldest first, or only the one with `deckId`. */
export async function listDeckSummaries(
  connection: Connection,
  now: number,
  deckId?: string,
): Promise<DeckSummary[]> {
  const isDueLater = gt(cards.dueAt, now);
  const rows = await connection
    .select({
      ...DECK_COLUMNS,
      // The two ranges are disjoint, so each card is counted once however many are due.
      due: selectStageCounts(lte(cards.dueAt, now)),
      later: selectStageCounts(isDueLater),
      nextDueAt: selectFirstDueAt(isDueLater),
    })
    .from(decks)
    .leftJoin(subjects, eq(subjects.id, decks.subjectId))
    .where(matchDecks({ deckId }))
    .orderBy(asc(decks.createdAt));
  return rows.map(({ due, later, ...deck }) => ({
    ...deck,
    cardCount: sumStageCounts(due) + sumStageCounts(later),
    stageCounts: mapStages((stage) => due[stage] + later[stage]),
    dueCount: sumStageCounts(due),
  }));
}

export function countDecks(connection: Connection): Promise<number> {
  return connection.$count(decks, IS_LIVE_DECK);
}

export async function hasDeck(connection: Connection, deckId: string): Promise<boolean> {
  return (await connection.$count(decks, matchDecks({ deckId }))) > 0;
}

/** The name of the scope's deck or subject, or null when it does not exist. */
export async function findScopeName(
  connection: Connection,
  { deckId, subjectId }: CardScope,
): Promise<string | null> {
  const id = deckId ?? subjectId;
  if (id === undefined) return ALL_DECKS_LABEL;
  const [row] = await (deckId === undefined
    ? connection.select({ name: subjects.name }).from(subjects).where(eq(subjects.id, id))
    : connection.select({ name: decks.name }).from(decks).where(matchDecks({ deckId })));
  return row?.name ?? null;
}

export async function insertDeck(
  connection: Connection,
  deck: typeof decks.$inferInsert,
): Promise<void> {
  await connection.insert(decks).values(deck);
}

export async function updateDeck(
  connection: Connection,
  deckId: string,
  fields: DeckFields,
): Promise<void> {
  await connection.update(decks).set(fields).where(eq(decks.id, deckId));
}
