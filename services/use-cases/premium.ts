import type { StoreEntitlement } from '@/lib/premium/entitlement';
import { SECOND_MS } from '@/lib/time/units';
import { BillingError, type BillingProduct } from '@/services/interfaces/billing';
import { readEntitlement, writeEntitlement } from '@/services/storage/queries/entitlement';
import type { Services } from '@/services/types';

const STORE_TIMEOUT_MS = 30 * SECOND_MS;

/** Rejects with `timeout` when the store is slow. Its late answer is then discarded. */
function waitForStore<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => reject(new BillingError('timeout')), STORE_TIMEOUT_MS);
    request
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId))
      .catch(reject);
  });
}

/** Stores the store's answer, unless a request that started later has already been stored. */
async function storeAnswer(
  { database, clock }: Services,
  request: Promise<StoreEntitlement>,
  canBeSuperseded = false,
): Promise<boolean> {
  const requestedAt = clock.now();
  const answer = await waitForStore(request);
  return database.write(async (connection) => {
    const cached = await readEntitlement(connection);
    const now = clock.now();
    const wasUpdatedMeanwhile =
      cached !== null && cached.lastCheckedAt > requestedAt && cached.lastCheckedAt <= now;
    if (canBeSuperseded && wasUpdatedMeanwhile) return cached.premium;

    await writeEntitlement(connection, {
      premium: answer.premium,
      // A store forgets a lapsed plan; keeping it lets More say that Premium has ended.
      productId: answer.productId ?? cached?.productId ?? null,
      expiresAt: answer.premium
        ? answer.expiresAt
        : (answer.expiresAt ?? cached?.expiresAt ?? null),
      lastCheckedAt: now,
    });
    return answer.premium;
  });
}

export function loadProducts({ billing }: Services): Promise<BillingProduct[]> {
  return waitForStore(billing.getProducts());
}

/** Resolves to whether the purchase granted Premium; it may instead await approval. */
export function purchasePremium(services: Services, productId: string): Promise<boolean> {
  return storeAnswer(services, services.billing.purchase(productId));
}

/** Resolves to whether the store account has Premium. */
export function restorePurchases(services: Services): Promise<boolean> {
  return storeAnswer(services, services.billing.restore());
}

/** Asks the store for the current entitlement. While it cannot answer, the cached one stands. */
export async function refreshEntitlement(services: Services): Promise<void> {
  try {
    // The purchase sheet backgrounds the app, so this check can overlap the purchase itself.
    await storeAnswer(services, services.billing.getEntitlement(), true);
  } catch (error) {
    if (!(error instanceof BillingError)) throw error;
  }
}
