import {
  ACHIEVEMENT_RULES,
  type AchievementTrigger,
  METRICS_BY_TRIGGER,
} from '@/lib/achievements/achievement-rules';
import type { Connection } from '@/services/interfaces/database';
import {
  insertAchievement,
  listEarnedAchievements,
  measureAchievementMetric,
} from '@/services/storage/queries/achievements';

/** Call inside the transaction that wrote the session, review or letter. */
export async function awardAchievements(
  connection: Connection,
  trigger: AchievementTrigger,
  earnedAt: number,
): Promise<void> {
  const earnedCodes = (await listEarnedAchievements(connection)).map(({ code }) => code);
  const unearnedRules = ACHIEVEMENT_RULES.filter(({ code }) => !earnedCodes.includes(code));

  for (const metric of METRICS_BY_TRIGGER[trigger]) {
    const rules = unearnedRules.filter((rule) => rule.metric === metric);
    if (rules.length === 0) continue;

    const value = await measureAchievementMetric(connection, metric, earnedAt);
    for (const { code, target } of rules) {
      if (value >= target) await insertAchievement(connection, { code, earnedAt });
    }
  }
}
