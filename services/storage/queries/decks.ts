import { and, asc, eq, gt, inArray, lte, type SQL, sql } from 'drizzle-orm';

import { CARD_STAGES, type CardScope, type CardStage } from '@/lib/cards/card';
import { ALL_DECKS_LABEL, type DeckFields } from '@/lib/cards/deck';
import type { SubjectFields } from '@/lib/subjects/subject';
import type { Connection } from '@/services/interfaces/database';
import { cards, type Deck, decks } from '@/services/storage/schema/cards';
import { subjects } from '@/services/storage/schema/subjects';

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
    .where(deckId === undefined ? undefined : eq(decks.id, deckId))
    .orderBy(asc(decks.createdAt));
  return rows.map(({ due, later, ...deck }) => ({
    ...deck,
    cardCount: sumStageCounts(due) + sumStageCounts(later),
    stageCounts: mapStages((stage) => due[stage] + later[stage]),
    dueCount: sumStageCounts(due),
  }));
}

export function countDecks(connection: Connection): Promise<number> {
  return connection.$count(decks);
}

export async function hasDeck(connection: Connection, deckId: string): Promise<boolean> {
  return (await connection.$count(decks, eq(decks.id, deckId))) > 0;
}

/** The name of the scope's deck or subject, or null when it does not exist. */
export async function findScopeName(
  connection: Connection,
  { deckId, subjectId }: CardScope,
): Promise<string | null> {
  const id = deckId ?? subjectId;
  if (id === undefined) return ALL_DECKS_LABEL;
  const table = deckId === undefined ? subjects : decks;
  const [row] = await connection.select({ name: table.name }).from(table).where(eq(table.id, id));
  return row?.name ?? null;
}

export async function insertDeck(connection: Connection, deck: Deck): Promise<void> {
  await connection.insert(decks).values(deck);
}

export async function updateDeck(
  connection: Connection,
  deckId: string,
  fields: DeckFields,
): Promise<void> {
  await connection.update(decks).set(fields).where(eq(decks.id, deckId));
}

/** A foreign key deletes its cards. */
export async function deleteDeckRow(connection: Connection, deckId: string): Promise<void> {
  await connection.delete(decks).where(eq(decks.id, deckId));
}
