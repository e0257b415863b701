import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** In execution order. */
export const PENDING_STEP_NAMES = [
  'resetTables',
  'clearPreferences',
  'revertPreferences',
  'resetNotifications',
  'deleteUnusedWallpapers',
  'clearFileCache',
  'compactDatabase',
] as const;

export type PendingStepName = (typeof PENDING_STEP_NAMES)[number];

/** The journal of a restore or deletion: the steps that remain if the process is killed. */
export const pendingSteps = sqliteTable('pending_steps', {
  name: text('name').$type<PendingStepName>().primaryKey(),
  /** For `revertPreferences`, the earlier preferences as JSON. */
  payload: text('payload'),
});
