import type { Services } from '@/services/types';

import { updateTimer } from './timer';

/** Selects the first subject on the timer, if the user created one, and opens the app. */
export async function finishOnboarding(
  services: Services,
  subjectId: string | null,
): Promise<void> {
  if (subjectId !== null)
    await updateTimer(services, { type: 'selectSubject', subjectId }, services.clock.now());
  await services.preferences.update('app', { onboarded: true });
}
