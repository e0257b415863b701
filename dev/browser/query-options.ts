import type { Services } from '@/services/types';
import { refreshEntitlement } from '@/services/use-cases/premium';

import { FAKE_BILLING_MODES, type FakeBilling } from '@/dev/billing.fake';
import { loadSampleData } from '@/dev/sample-data/load-sample-data';

/** Applies `?data=sample`, `?premium=1` and `?store=<mode>` before the app starts. */
export async function applyQueryOptions(services: Services, billing: FakeBilling): Promise<void> {
  const parameters = new URLSearchParams(window.location.search);

  if (parameters.get('data') === 'sample') await loadSampleData(services);
  if (parameters.get('premium') === '1') {
    billing.grantSubscription();
    await services.database.open();
    await refreshEntitlement(services);
  }
  billing.setMode(FAKE_BILLING_MODES.find((mode) => mode === parameters.get('store')) ?? 'grant');
}
