import { and, asc, desc, eq, gt, gte, lte, ne, sql } from 'drizzle-orm';

import type { UnopenedLetter } from '@/lib/letters/delivery';
import type { DiarySummary } from '@/lib/letters/format-letter';
import { DAY_MS } from '@/lib/time/units';
import type { Connection } from '@/services/interfaces/database';
import { letters } from '@/services/storage/schema/letters';
import { sessions } from '@/services/storage/schema/sessions';

import { getSessionTotals, type SessionTotals } from './session-totals';

export type LetterExcerpt = { id: string; title: string; excerpt: string; writtenAt: number };

export type DiaryLetters = {
  delivered: UnopenedLetter[];
  sealed: UnopenedLetter[];
  opened: LetterExcerpt[];
};

export type OpenedLetter = UnopenedLetter & {
  state: 'opened';
  title: string;
  body: string;
  totalsSinceWritten: SessionTotals;
};

export type Letter = (UnopenedLetter & { state: 'sealed' | 'delivered' }) | OpenedLetter;

const EXCERPT_LENGTH = 200;

// Every query that selects `title` or `body` filters by IS_OPENED.
const IS_OPENED = eq(letters.state, 'opened');
const IS_UNOPENED = ne(letters.state, 'opened');
const UNOPENED_COLUMNS = {
  id: letters.id,
  writtenAt: letters.writtenAt,
  deliverAt: letters.deliverAt,
};

/** Unopened letters by delivery date, and opened ones with the most recently written first. */
export async function listLetters(connection: Connection, now: number): Promise<DiaryLetters> {
  const unopened = await connection
    .select(UNOPENED_COLUMNS)
    .from(letters)
    .where(IS_UNOPENED)
    .orderBy(asc(letters.deliverAt));
  const opened = await connection
    .select({
      id: letters.id,
      title: letters.title,
      excerpt: sql<string>`substr(${letters.body}, 1, ${EXCERPT_LENGTH})`,
      writtenAt: letters.writtenAt,
    })
    .from(letters)
    .where(IS_OPENED)
    .orderBy(desc(letters.writtenAt));
  return {
    delivered: unopened.filter(({ deliverAt }) => deliverAt <= now),
    sealed: unopened.filter(({ deliverAt }) => deliverAt > now),
    opened,
  };
}

export async function getDiarySummary(connection: Connection, now: number): Promise<DiarySummary> {
  const [summary] = await connection
    .select({
      deliveredCount: sql<number>`count(*) filter (where ${lte(letters.deliverAt, now)})`,
      nextDeliverAt: sql<
        number | null
      >`min(${letters.deliverAt}) filter (where ${gt(letters.deliverAt, now)})`,
    })
    .from(letters)
    .where(IS_UNOPENED);
  return summary ?? { deliveredCount: 0, nextDeliverAt: null };
}

export async function getLetter(
  connection: Connection,
  letterId: string,
  now: number,
): Promise<Letter | null> {
  const hasId = eq(letters.id, letterId);
  const [letter] = await connection.select(UNOPENED_COLUMNS).from(letters).where(hasId);
  if (!letter) return null;

  const [text] = await connection
    .select({ title: letters.title, body: letters.body })
    .from(letters)
    .where(and(hasId, IS_OPENED));
  if (!text) return { ...letter, state: letter.deliverAt <= now ? 'delivered' : 'sealed' };

  const isSinceWritten = gte(sessions.startedAt, letter.writtenAt);
  const totalsSinceWritten = await getSessionTotals(connection, isSinceWritten);
  return { ...letter, ...text, state: 'opened', totalsSinceWritten };
}

/** The unopened letters whose notification may still be ahead. */
export function listLettersToNotify(
  connection: Connection,
  now: number,
): Promise<UnopenedLetter[]> {
  return connection
    .select(UNOPENED_COLUMNS)
    .from(letters)
    .where(and(IS_UNOPENED, gt(letters.deliverAt, now - DAY_MS)))
    .orderBy(asc(letters.deliverAt));
}

export async function hasLetter(connection: Connection, letterId: string): Promise<boolean> {
  return (await connection.$count(letters, eq(letters.id, letterId))) > 0;
}

export async function insertLetter(
  connection: Connection,
  letter: typeof letters.$inferInsert,
): Promise<void> {
  await connection.insert(letters).values(letter);
}

export async function markLetterOpened(connection: Connection, letterId: string): Promise<void> {
  await connection
    .update(letters)
    .set({ state: 'opened', notificationId: null })
    .where(eq(letters.id, letterId));
}

export async function deleteLetterRow(connection: Connection, letterId: string): Promise<void> {
  await connection.delete(letters).where(eq(letters.id, letterId));
}
