import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const letters = sqliteTable(
  'letters',
  {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    body: text('body').notNull(),
    writtenAt: integer('written_at').notNull(),
    /** 00:00 on the delivery date, in the time zone in which the letter was sealed. */
    deliverAt: integer('deliver_at').notNull(),
    /** Until it is `opened`, `deliverAt` alone decides whether a letter is sealed or delivered. */
    state: text('state', { enum: ['sealed', 'delivered', 'opened'] }).notNull(),
    /** A record only: the scheduler derives the same id from `id`. Null once opened or restored. */
    notificationId: text('notification_id'),
  },
  // Covers the queries for unopened letters, which then never read a row's body.
  (table) => [
    index('letters_by_delivery').on(table.deliverAt, table.state, table.writtenAt, table.id),
  ],
);
