import {
  type AchievementProgress,
  calculateAchievementProgress,
} from '@/lib/achievements/achievement-progress';
import type { Connection } from '@/services/interfaces/database';
import {
  listEarnedAchievements,
  measureAchievementMetric,
} from '@/services/storage/queries/achievements';

import { readStreaks } from './read-stats';

export async function readAchievementProgress(
  connection: Connection,
  now: number,
): Promise<AchievementProgress[]> {
  return calculateAchievementProgress(await listEarnedAchievements(connection), {
    sessionCount: await measureAchievementMetric(connection, 'sessionCount', now),
    // Only the running streak can still grow to the target, so a broken one is not progress.
    bestStreak: (await readStreaks(connection, now)).currentStreak,
    studyHours: await measureAchievementMetric(connection, 'studyHours', now),
    reviewCount: await measureAchievementMetric(connection, 'reviewCount', now),
    letterCount: await measureAchievementMetric(connection, 'letterCount', now),
  });
}
