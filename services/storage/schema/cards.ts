import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CARD_STAGES, LEARNED_INTERVAL_DAYS } from '@/lib/cards/card';
import type { Grade } from '@/lib/cards/schedule-card';

import { subjects } from './subjects';

export const decks = sqliteTable('decks', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  subjectId: text('subject_id').references(() => subjects.id, { onDelete: 'set null' }),
  createdAt: integer('created_at').notNull(),
  /** Hides the deck and its cards until `purgeDeletedDecks` has removed them. */
  isDeleted: integer('is_deleted', { mode: 'boolean' }).notNull().default(false),
});

export const cards = sqliteTable(
  'cards',
  {
    /** Insertion order, assigned by SQLite. It orders lists, and cards with the same `dueAt`. */
    position: integer('position').primaryKey({ autoIncrement: true }),
    id: text('id').notNull().unique(),
    deckId: text('deck_id')
      .notNull()
      .references(() => decks.id, { onDelete: 'cascade' }),
    front: text('front').notNull(),
    back: text('back').notNull(),
    /** Both sides with case and accents removed, from `createCardSearchText`. */
    searchText: text('search_text').notNull(),
    ease: real('ease').notNull().default(2.5),
    intervalDays: integer('interval_days').notNull().default(0),
    reps: integer('reps').notNull().default(0),
    lapses: integer('lapses').notNull().default(0),
    dueAt: integer('due_at').notNull(),
    createdAt: integer('created_at').notNull(),
    /** Computed by SQLite; never written. */
    stage: text('stage', { enum: CARD_STAGES })
      .notNull()
      .generatedAlwaysAs(
        sql.raw(
          `case when reps = 0 and lapses = 0 then 'new' when interval_days < ${LEARNED_INTERVAL_DAYS} then 'learning' else 'learned' end`,
        ),
      ),
  },
  // The trailing columns let a search in one deck, and exam review's order, skip the table.
  (table) => [
    index('cards_by_deck').on(table.deckId, table.position, table.searchText),
    index('cards_by_due').on(
      table.deckId,
      table.stage,
      table.dueAt,
      table.position,
      table.lapses,
      table.ease,
      table.intervalDays,
    ),
    index('cards_by_time').on(table.dueAt),
  ],
);

export const reviewLogs = sqliteTable(
  'review_logs',
  {
    /** Not the primary key, whose index a restore could not build after the rows. */
    id: text('id').notNull().unique(),
    /** Not a foreign key: a review stays in Stats after its card is deleted. */
    cardId: text('card_id').notNull(),
    grade: integer('grade').$type<Grade>().notNull(),
    reviewedAt: integer('reviewed_at').notNull(),
    newInterval: integer('new_interval').notNull(),
  },
  (table) => [index('review_logs_by_time').on(table.reviewedAt, table.grade)],
);

export type Card = typeof cards.$inferSelect;
export type ReviewLog = typeof reviewLogs.$inferSelect;
