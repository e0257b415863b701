import type { Services } from '@/services/types';

/** The work that must finish before the first screen can read data. */
export async function launchApp({ database }: Services): Promise<void> {
  await database.open();
}
