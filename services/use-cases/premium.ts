import type { StoreEntitlement } from '@/lib/premium/entitlement';
import { SECOND_MS } from '@/lib/time/units';
import { BillingError, type BillingProduct } from '@/services/interfaces/billing';
import type { Connection } from '@/services/interfaces/database';
import { readEntitlement, writeEntitlement } from '@/services/storage/queries/entitlement';
import type { Services } from '@/services/types';

const STORE_TIMEOUT_MS = 30 * SECOND_MS;

/** Rejects with `timeout` when the store is slow. Its late answer is then discarded. */
function waitForStore<Result>(request: Promise<Result>): Promise<Result> {
  let timeoutId: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_, reject) => {
    timeoutId = setTimeout(() => reject(new BillingError('timeout')), STORE_TIMEOUT_MS);
  });
  return Promise.race([request, timeout]).finally(() => clearTimeout(timeoutId));
}

async function cacheAnswer(
  connection: Connection,
  answer: StoreEntitlement,
  now: number,
): Promise<void> {
  // A store may forget a lapsed plan; keeping its details lets More say that Premium has ended.
  const lapsedPlan = answer.premium ? null : await readEntitlement(connection);
  await writeEntitlement(connection, {
    premium: answer.premium,
    productId: answer.productId ?? lapsedPlan?.productId ?? null,
    expiresAt: answer.expiresAt ?? lapsedPlan?.expiresAt ?? null,
    lastCheckedAt: now,
  });
}

export function loadProducts({ billing }: Services): Promise<BillingProduct[]> {
  return waitForStore(billing.getProducts());
}

/** Resolves to whether the purchase granted Premium; it may instead await approval. */
export async function purchasePremium(
  { billing, database, clock }: Services,
  productId: string,
): Promise<boolean> {
  const answer = await waitForStore(billing.purchase(productId));
  // A pending purchase is not cached, since its `productId` would read as a lapsed plan.
  if (answer.premium)
    await database.write((connection) => cacheAnswer(connection, answer, clock.now()));
  return answer.premium;
}

/** Resolves to whether the store account has Premium. */
export async function restorePurchases({ billing, database, clock }: Services): Promise<boolean> {
  const answer = await waitForStore(billing.restore());
  await database.write((connection) => cacheAnswer(connection, answer, clock.now()));
  return answer.premium;
}

/** Asks the store for the current entitlement. While it cannot answer, the cached one stands. */
export async function refreshEntitlement({ billing, database, clock }: Services): Promise<void> {
  const cachedBefore = await database.read(readEntitlement);
  let answer: StoreEntitlement;
  try {
    answer = await waitForStore(billing.getEntitlement());
  } catch (error) {
    if (error instanceof BillingError) return;
    throw error;
  }

  await database.write(async (connection) => {
    // Returning from the store's sheet starts a check, whose answer can predate the purchase.
    const cached = await readEntitlement(connection);
    const wasGrantedMeanwhile = cached?.premium && cached.expiresAt !== cachedBefore?.expiresAt;
    if (!wasGrantedMeanwhile) await cacheAnswer(connection, answer, clock.now());
  });
}
