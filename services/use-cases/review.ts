import type { CardScope } from '@/lib/cards/card';
import type { ReviewSession } from '@/lib/cards/review-session';
import type { Grade } from '@/lib/cards/schedule-card';
import { getNextMidnight } from '@/lib/time/local-date';
import type { Connection } from '@/services/interfaces/database';
import {
  countCardsDueBetween,
  countQueuedCards,
  findNextCard,
  findNextDueAt,
  findQueuedCard,
} from '@/services/storage/queries/due-cards';
import type { Services } from '@/services/types';

import { recordGrade, revertGrade } from './record-grade';

type ReviewState = Pick<ReviewSession, 'scope' | 'earlyReview' | 'history' | 'card'>;

/** Recounts the queue. `state.card` stays the current card for as long as it is in the queue. */
async function readSession(
  connection: Connection,
  state: ReviewState,
  now: number,
): Promise<ReviewSession> {
  const { scope } = state;
  const card =
    (state.card && (await findQueuedCard(connection, state, now, state.card.id))) ??
    (await findNextCard(connection, state, now));
  return {
    ...state,
    card,
    remainingCount: await countQueuedCards(connection, state, now),
    nextDueAt: await findNextDueAt(connection, scope, now),
    laterTodayCount: card
      ? 0
      : await countCardsDueBetween(connection, scope, now, getNextMidnight(now)),
  };
}

export function refreshReview(
  { database, clock }: Services,
  state: ReviewState,
): Promise<ReviewSession> {
  return database.read((connection) => readSession(connection, state, clock.now()));
}

export function startReview(services: Services, scope: CardScope): Promise<ReviewSession> {
  return refreshReview(services, { scope, earlyReview: null, history: [], card: null });
}

/** Adds the cards that fall due before midnight to the queue. */
export function startEarlyReview(
  services: Services,
  session: ReviewSession,
): Promise<ReviewSession> {
  const earlyReview = { dueBefore: getNextMidnight(services.clock.now()), deferredCardIds: [] };
  return refreshReview(services, { ...session, earlyReview });
}

/** Grades the current card and moves to the next. A `cardId` that is not current is ignored. */
export async function gradeCard(
  { database, clock, createId }: Services,
  session: ReviewSession,
  { cardId, grade }: { cardId: string; grade: Grade },
): Promise<ReviewSession> {
  const { card, earlyReview } = session;
  if (card?.id !== cardId) return session;

  return database.write(async (connection) => {
    const now = clock.now();
    const reviewLogId = createId();
    const schedule = await recordGrade(connection, { card, reviewLogId }, grade, now);

    const entry = { card, earlyReview, reviewLogId, grade, reviewedAt: now };
    const graded = {
      ...session,
      card: null,
      history: [...session.history, { ...entry, nextDueAt: schedule.dueAt }],
      earlyReview:
        earlyReview && schedule.dueAt < earlyReview.dueBefore
          ? { ...earlyReview, deferredCardIds: [...earlyReview.deferredCardIds, cardId] }
          : earlyReview,
    };

    // Counting grows with the queue. Until another card falls due, the count only decrements.
    const nextDueAt = Math.min(session.nextDueAt ?? Infinity, schedule.dueAt);
    const nextCard = now < nextDueAt && (await findNextCard(connection, graded, now));
    if (!nextCard) return readSession(connection, graded, now);
    return { ...graded, card: nextCard, remainingCount: session.remainingCount - 1, nextDueAt };
  });
}

/** Reverts the last grade and returns to its card. An achievement that it earned is kept. */
export async function undoGrade(
  { database, clock }: Services,
  { scope, history }: ReviewSession,
): Promise<ReviewSession> {
  const entry = history.at(-1);
  if (!entry) throw new Error('undoGrade requires a session whose history is not empty');

  const { card, earlyReview } = entry;
  return database.write(async (connection) => {
    await revertGrade(connection, entry);
    const state = { scope, earlyReview, card, history: history.slice(0, -1) };
    return readSession(connection, state, clock.now());
  });
}
