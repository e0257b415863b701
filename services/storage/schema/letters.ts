import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const letters = sqliteTable('letters', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  body: text('body').notNull(),
  writtenAt: integer('written_at').notNull(),
  deliverAt: integer('deliver_at').notNull(),
  state: text('state', { enum: ['sealed', 'delivered', 'opened'] }).notNull(),
  notificationId: text('notification_id'),
});
