import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { subjects } from './subjects';

export const exams = sqliteTable('exams', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  subjectId: text('subject_id').references(() => subjects.id, { onDelete: 'set null' }),
  createdAt: integer('created_at').notNull(),
  examDate: text('exam_date').notNull(),
});

export type Exam = typeof exams.$inferSelect;
