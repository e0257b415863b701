import { DAY_MS } from '@/lib/time/units';

export const GRACE_PERIOD_MS = 3 * DAY_MS;

/** The store's answer to a purchase, a restore or a check. */
export type StoreEntitlement = {
  premium: boolean;
  productId: string | null;
  expiresAt: number | null;
};

export type Entitlement = StoreEntitlement & { lastCheckedAt: number };

/**
 * When the cached entitlement stops granting Premium, or null if it has no end. A successful check
 * overwrites the cache, so the grace period only takes effect while checks fail. A store can
 * confirm Premium after `expiresAt` while it retries a payment; the period then starts at that check.
 */
export function getGracePeriodEnd(entitlement: Entitlement | null): number | null {
  if (!entitlement?.premium || entitlement.expiresAt === null) return null;
  return Math.max(entitlement.expiresAt, entitlement.lastCheckedAt) + GRACE_PERIOD_MS;
}

export function isPremiumActive(entitlement: Entitlement | null, now: number): boolean {
  return entitlement?.premium === true && now < (getGracePeriodEnd(entitlement) ?? Infinity);
}
