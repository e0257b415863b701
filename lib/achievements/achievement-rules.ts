export type AchievementMetric =
  'sessionCount' | 'bestStreak' | 'studyHours' | 'reviewCount' | 'letterCount';

/** `code` is stored in the database and in backups, so it must not change. */
export const ACHIEVEMENT_RULES = [
  { code: 'first_session', title: 'First session', metric: 'sessionCount', target: 1 },
  { code: 'sessions_10', title: '10 sessions', metric: 'sessionCount', target: 10 },
  { code: 'sessions_50', title: '50 sessions', metric: 'sessionCount', target: 50 },
  { code: 'sessions_100', title: '100 sessions', metric: 'sessionCount', target: 100 },
  { code: 'streak_3', title: '3-day streak', metric: 'bestStreak', target: 3 },
  { code: 'streak_7', title: '7-day streak', metric: 'bestStreak', target: 7 },
  { code: 'streak_30', title: '30-day streak', metric: 'bestStreak', target: 30 },
  { code: 'hours_10', title: '10 hours', metric: 'studyHours', target: 10 },
  { code: 'hours_100', title: '100 hours', metric: 'studyHours', target: 100 },
  { code: 'reviews_100', title: '100 reviews', metric: 'reviewCount', target: 100 },
  { code: 'first_letter', title: 'First letter', metric: 'letterCount', target: 1 },
] as const satisfies { code: string; title: string; metric: AchievementMetric; target: number }[];

export type AchievementRule = (typeof ACHIEVEMENT_RULES)[number];
export type AchievementCode = AchievementRule['code'];

export type AchievementTrigger = 'session' | 'review' | 'letter';

/** The metrics that each kind of write can raise. */
export const METRICS_BY_TRIGGER: Record<AchievementTrigger, AchievementMetric[]> = {
  session: ['sessionCount', 'bestStreak', 'studyHours'],
  review: ['reviewCount'],
  letter: ['letterCount'],
};
