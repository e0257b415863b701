import type { Services } from '@/services/types';

import { purgeDeletedDecks } from './decks';
import { runPendingSteps } from './pending-steps';

/** Resolves once the first screen can read data. */
export async function launchApp(services: Services): Promise<void> {
  await services.database.open();
  await runPendingSteps(services);
  void purgeDeletedDecks(services);
}
