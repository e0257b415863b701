import { inArray } from 'drizzle-orm';

import type { Connection } from '@/services/interfaces/database';
import {
  PENDING_STEP_NAMES,
  type PendingStepName,
  pendingSteps,
} from '@/services/storage/schema/pending-steps';

export type PendingStep = typeof pendingSteps.$inferSelect;

/** In execution order. */
export async function listPendingSteps(connection: Connection): Promise<PendingStep[]> {
  const steps = await connection.select().from(pendingSteps);
  return PENDING_STEP_NAMES.flatMap((name) => steps.filter((step) => step.name === name));
}

export async function insertPendingSteps(
  connection: Connection,
  steps: (typeof pendingSteps.$inferInsert)[],
): Promise<void> {
  await connection.insert(pendingSteps).values(steps).onConflictDoNothing();
}

export async function deletePendingSteps(
  connection: Connection,
  names: PendingStepName[],
): Promise<void> {
  await connection.delete(pendingSteps).where(inArray(pendingSteps.name, names));
}
