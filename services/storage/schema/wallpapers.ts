import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const wallpapers = sqliteTable('wallpapers', {
  id: text('id').primaryKey(),
  /** A name inside the wallpaper directory, not a URI: the iOS container path changes on update. */
  fileName: text('file_name').notNull(),
  createdAt: integer('created_at').notNull(),
});
