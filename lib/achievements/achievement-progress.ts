import { formatCount } from '@/lib/text/format-count';

import {
  ACHIEVEMENT_RULES,
  type AchievementCode,
  type AchievementMetric,
  type AchievementRule,
} from './achievement-rules';

export type AchievementProgress = AchievementRule & {
  earnedAt: number | null;
  /** From 0 to `target`. */
  value: number;
};

export function calculateAchievementProgress(
  earned: { code: AchievementCode; earnedAt: number }[],
  valuesByMetric: Record<AchievementMetric, number>,
): AchievementProgress[] {
  return ACHIEVEMENT_RULES.map((rule) => {
    const earnedAt = earned.find(({ code }) => code === rule.code)?.earnedAt ?? null;
    const value =
      earnedAt === null ? Math.min(valuesByMetric[rule.metric], rule.target) : rule.target;
    return { ...rule, earnedAt, value };
  });
}

/** The unearned achievement that is closest to its target; null when all are earned. */
export function findNextAchievement(
  achievements: AchievementProgress[],
): AchievementProgress | null {
  const unearned = achievements.filter(({ earnedAt }) => earnedAt === null);
  return unearned.sort((a, b) => b.value / b.target - a.value / a.target)[0] ?? null;
}

export function describeRequirement({ metric, target }: AchievementRule): string {
  const requirements: Record<AchievementMetric, string> = {
    sessionCount: `Finish ${formatCount(target, 'focus session')}.`,
    bestStreak: `Study ${target} days in a row.`,
    studyHours: `Focus for ${target} hours in all.`,
    reviewCount: `Review cards ${target} times.`,
    letterCount: 'Write a letter to your future self.',
  };
  return requirements[metric];
}
