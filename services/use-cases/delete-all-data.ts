import type { Connection } from '@/services/interfaces/database';
import {
  deletePendingSteps,
  insertPendingSteps,
  listPendingSteps,
} from '@/services/storage/queries/pending-steps';
import { PENDING_STEP_NAMES } from '@/services/storage/schema/pending-steps';
import type { Services } from '@/services/types';

import { runPendingSteps } from './pending-steps';

const DELETION_STEP_NAMES = PENDING_STEP_NAMES.filter((name) => name !== 'revertPreferences');

async function recordPendingDeletion(connection: Connection): Promise<void> {
  await deletePendingSteps(connection, ['revertPreferences']);
  await insertPendingSteps(
    connection,
    DELETION_STEP_NAMES.map((name) => ({ name })),
  );
}

/** If no row was deleted the user keeps studying, so a later launch must not delete anything. */
async function cancelUnstartedDeletion(connection: Connection): Promise<void> {
  const steps = await listPendingSteps(connection);
  if (steps.some(({ name }) => name === 'resetTables')) {
    await deletePendingSteps(connection, ['resetTables', 'clearPreferences']);
  }
}

/** Resolves to false when the data is gone but some cleanup is left for the next launch. */
export async function deleteAllData(services: Services): Promise<boolean> {
  const { audio, database } = services;
  await audio.stopAmbient();
  await database.write(recordPendingDeletion);
  try {
    return await runPendingSteps(services);
  } catch (error) {
    await database.write(cancelUnstartedDeletion);
    throw error;
  }
}
