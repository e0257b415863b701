import type { Services } from '@/services/types';

import { runPendingSteps } from './pending-steps';

/** The work that must finish before the first screen can read data. */
export async function launchApp(services: Services): Promise<void> {
  await services.database.open();
  await runPendingSteps(services);
}
