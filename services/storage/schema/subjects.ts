import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SubjectIconName } from '@/constants/subjects';

export const subjects = sqliteTable('subjects', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  /** From `createSubjectNameKey`, because SQLite folds the case of ASCII letters only. */
  nameKey: text('name_key').notNull().unique(),
  color: text('color').notNull(),
  icon: text('icon').$type<SubjectIconName>().notNull(),
  archived: integer('archived', { mode: 'boolean' }).notNull().default(false),
  createdAt: integer('created_at').notNull(),
});
