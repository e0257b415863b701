import type { PreferenceKey, Preferences } from '@/lib/preferences/preference-schemas';
import {
  deletePendingSteps,
  listPendingSteps,
  type PendingStep,
} from '@/services/storage/queries/pending-steps';
import { compactDatabase, resetAllTables } from '@/services/storage/queries/reset-tables';
import { listWallpaperRows } from '@/services/storage/queries/wallpapers';
import type { PendingStepName } from '@/services/storage/schema/pending-steps';
import type { Services } from '@/services/types';

import { syncNotifications } from './sync-notifications';

export async function writePreferences(
  { preferences }: Services,
  values: Partial<Preferences>,
): Promise<void> {
  for (const [key, value] of Object.entries(values)) {
    await preferences.update(key as PreferenceKey, value);
  }
}

async function deleteUnusedWallpapers({ database, wallpaperFiles }: Services): Promise<void> {
  const usedFileNames = (await database.read(listWallpaperRows)).map(({ fileName }) => fileName);
  for (const fileName of await wallpaperFiles.listFileNames()) {
    if (!usedFileNames.includes(fileName)) await wallpaperFiles.deleteFile(fileName);
  }
}

/** Each action is idempotent, because a kill can separate it from the removal of its step. */
const STEP_ACTIONS: Record<
  PendingStepName,
  (services: Services, payload: string | null) => Promise<void>
> = {
  // The step goes in the same transaction, so it can never delete rows that were added later.
  resetTables: ({ database }) =>
    database.write(async (connection) => {
      await resetAllTables(connection);
      await deletePendingSteps(connection, ['resetTables']);
    }),
  clearPreferences: ({ preferences }) => preferences.clear(),
  revertPreferences: (services, payload) => writePreferences(services, JSON.parse(payload ?? '{}')),
  resetNotifications: async (services) => {
    await syncNotifications(services);
    await services.notifications.dismissDelivered();
  },
  deleteUnusedWallpapers,
  clearFileCache: ({ files }) => files.clearCache(),
  compactDatabase: ({ database }) => database.read(compactDatabase),
};

/** These change what the user sees. The other steps are cleanup, which is harmless at any time. */
const REQUIRED_STEP_NAMES: PendingStepName[] = [
  'resetTables',
  'clearPreferences',
  'revertPreferences',
];

async function runStep(services: Services, { name, payload }: PendingStep): Promise<void> {
  await STEP_ACTIONS[name](services, payload);
  await services.database.write((connection) => deletePendingSteps(connection, [name]));
}

/**
 * Runs the journalled steps of a restore or deletion. Rejects when a required step fails. A failed
 * cleanup step stays in the journal for the next launch, and the result is then false.
 */
export async function runPendingSteps(services: Services): Promise<boolean> {
  let isComplete = true;
  for (const step of await services.database.read(listPendingSteps)) {
    try {
      await runStep(services, step);
    } catch (error) {
      if (REQUIRED_STEP_NAMES.includes(step.name)) throw error;
      console.error(error);
      isComplete = false;
    }
  }
  return isComplete;
}
