import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TimerPhase } from '@/lib/timer/timer-state';

import { subjects } from './subjects';

/** At most one row, holding a `TimerState`. With no row the timer is in its initial state. */
export const timerState = sqliteTable('timer_state', {
  id: integer('id').primaryKey(),
  phase: text('phase').$type<TimerPhase>().notNull(),
  cycleSessionCount: integer('cycle_session_count').notNull(),
  completedPhaseCount: integer('completed_phase_count').notNull(),
  savedSessionCount: integer('saved_session_count'),
  subjectId: text('subject_id').references(() => subjects.id, { onDelete: 'set null' }),
  // The fields of `Countdown`. All are null while the timer is stopped.
  startedAt: integer('started_at'),
  localDate: text('local_date'),
  localHour: integer('local_hour'),
  localMinute: integer('local_minute'),
  plannedMin: integer('planned_min'),
  actualMin: integer('actual_min'),
  resumedAt: integer('resumed_at'),
  remainingMs: integer('remaining_ms'),
});
