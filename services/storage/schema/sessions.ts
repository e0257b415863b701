import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { subjects } from './subjects';

export const sessions = sqliteTable(
  'sessions',
  {
    id: text('id').primaryKey(),
    subjectId: text('subject_id').references(() => subjects.id, { onDelete: 'restrict' }),
    startedAt: integer('started_at').notNull(),
    endedAt: integer('ended_at').notNull(),
    plannedMin: integer('planned_min').notNull(),
    actualMin: integer('actual_min').notNull(),
    kind: text('kind', { enum: ['work'] })
      .notNull()
      .default('work'),
    /** The date and time on the device at `startedAt`, so that travel never rewrites history. */
    localDate: text('local_date').notNull(),
    localHour: integer('local_hour').notNull(),
    localMinute: integer('local_minute').notNull(),
  },
  // Both indexes cover their aggregate queries, which then never read the table.
  (table) => [
    index('sessions_by_date').on(
      table.localDate,
      table.localHour,
      table.subjectId,
      table.actualMin,
    ),
    index('sessions_by_subject').on(table.subjectId, table.startedAt, table.actualMin),
  ],
);

export type Session = typeof sessions.$inferSelect;
