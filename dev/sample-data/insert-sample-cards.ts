import { createCardSearchText } from '@/lib/cards/search-text';
import { DAY_MS } from '@/lib/time/units';
import type { Connection } from '@/services/interfaces/database';
import { cards, decks, reviewLogs } from '@/services/storage/schema/cards';
import { awardAchievements } from '@/services/use-cases/award-achievements';

import { createRandom } from '@/dev/create-random';

import { SAMPLE_DECKS } from './sample-content';

const INTERVAL_STEPS = [1, 3, 8, 21, 50];

/** Decks with new, learning and learned cards. The last deck has nothing due. */
export async function insertSampleCards(connection: Connection, now: number): Promise<void> {
  const getRandom = createRandom(7919);
  const createdAt = now - 110 * DAY_MS;

  for (const [deckIndex, { sides, ...deck }] of SAMPLE_DECKS.entries()) {
    await connection.insert(decks).values({ ...deck, createdAt: createdAt + deckIndex });
    const hasDueCards = deckIndex < SAMPLE_DECKS.length - 1;

    for (const [cardIndex, [front, back]] of sides.entries()) {
      const id = `${deck.id}-${cardIndex}`;
      const isNew = hasDueCards && cardIndex % 7 === 6;
      const intervals = isNew ? [] : INTERVAL_STEPS.slice(0, 2 + Math.floor(getRandom() * 4));
      const intervalDays = intervals.at(-1) ?? 0;
      const isDue = isNew || (hasDueCards && cardIndex % 3 === 0);
      const daysUntilDue = isDue ? -1 + cardIndex / 100 : 1 + getRandom() * (intervalDays - 1);
      const dueAt = Math.round(now + daysUntilDue * DAY_MS);
      await connection.insert(cards).values({
        id,
        deckId: deck.id,
        front,
        back,
        searchText: createCardSearchText(front, back),
        intervalDays,
        reps: intervals.length,
        dueAt,
        createdAt: createdAt + cardIndex,
      });
      if (isNew) continue;

      const logs = intervals.map((newInterval, index) => ({
        id: `${id}-review-${index}`,
        cardId: id,
        grade: index === 0 && cardIndex % 3 === 1 ? (0 as const) : (2 as const),
        reviewedAt: dueAt - intervals.slice(index).reduce((sum, days) => sum + days) * DAY_MS,
        newInterval,
      }));
      await connection.insert(reviewLogs).values(logs);
    }
  }
  await awardAchievements(connection, 'review', now - 21 * DAY_MS);
}
