import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** At most one row. */
export const entitlement = sqliteTable('entitlement', {
  id: integer('id').primaryKey(),
  premium: integer('premium', { mode: 'boolean' }).notNull(),
  productId: text('product_id'),
  expiresAt: integer('expires_at'),
  lastCheckedAt: integer('last_checked_at').notNull(),
});
