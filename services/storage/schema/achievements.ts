import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AchievementCode } from '@/lib/achievements/achievement-rules';

/** A row exists only once its achievement is earned. */
export const achievements = sqliteTable('achievements', {
  id: text('id').primaryKey(),
  code: text('code').$type<AchievementCode>().notNull().unique(),
  earnedAt: integer('earned_at').notNull(),
  isCelebrated: integer('is_celebrated', { mode: 'boolean' }).notNull().default(false),
});
