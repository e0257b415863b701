import { eq, sql } from 'drizzle-orm';

import type { AchievementCode, AchievementMetric } from '@/lib/achievements/achievement-rules';
import { calculateStreaks } from '@/lib/stats/streaks';
import { toLocalDate } from '@/lib/time/local-date';
import type { Connection } from '@/services/interfaces/database';
import { achievements } from '@/services/storage/schema/achievements';
import { reviewLogs } from '@/services/storage/schema/cards';
import { letters } from '@/services/storage/schema/letters';
import { sessions } from '@/services/storage/schema/sessions';

import { getSessionTotals, listStudyDates } from './session-totals';

type EarnedAchievement = typeof achievements.$inferSelect;

// No rule has a higher target, and an unbounded count would scan years of reviews.
const MAX_COUNTED_REVIEWS = 100;

export function listEarnedAchievements(connection: Connection): Promise<EarnedAchievement[]> {
  return connection.select().from(achievements);
}

export async function insertAchievement(
  connection: Connection,
  { code, earnedAt }: Pick<EarnedAchievement, 'code' | 'earnedAt'>,
): Promise<void> {
  await connection.insert(achievements).values({ id: code, code, earnedAt });
}

export async function listUncelebratedCodes(connection: Connection): Promise<AchievementCode[]> {
  const earned = await listEarnedAchievements(connection);
  return earned.filter(({ isCelebrated }) => !isCelebrated).map(({ code }) => code);
}

export async function markAchievementCelebrated(
  connection: Connection,
  code: AchievementCode,
): Promise<void> {
  await connection
    .update(achievements)
    .set({ isCelebrated: true })
    .where(eq(achievements.code, code));
}

export async function measureAchievementMetric(
  connection: Connection,
  metric: AchievementMetric,
  now: number,
): Promise<number> {
  switch (metric) {
    case 'sessionCount':
      return connection.$count(sessions);
    case 'bestStreak':
      return calculateStreaks(await listStudyDates(connection), toLocalDate(now)).bestStreak;
    case 'studyHours':
      return Math.floor((await getSessionTotals(connection)).totalMinutes / 60);
    case 'reviewCount':
      return connection.$count(sql`(select 1 from ${reviewLogs} limit ${MAX_COUNTED_REVIEWS})`);
    case 'letterCount':
      return connection.$count(letters);
  }
}
