import { formatLocalDate } from '@/lib/time/format-time';
import { toLocalDate } from '@/lib/time/local-date';

import { type Entitlement, GRACE_PERIOD_MS, isPremiumActive } from './entitlement';

export type PlanDescription = { title: string; detail: string };

function formatDay(timestamp: number): string {
  return formatLocalDate(toLocalDate(timestamp));
}

function getPremiumTitle(productId: string | null): string {
  if (productId?.endsWith('yearly')) return 'Premium · Yearly';
  if (productId?.endsWith('monthly')) return 'Premium · Monthly';
  return 'Premium';
}

export function describePlan(entitlement: Entitlement | null, now: number): PlanDescription {
  const { productId = null, expiresAt = null, lastCheckedAt = 0 } = entitlement ?? {};
  const hasExpired = expiresAt !== null && expiresAt <= now;

  if (!isPremiumActive(entitlement, now)) {
    if (hasExpired)
      return { title: 'Free plan', detail: `Premium ended on ${formatDay(expiresAt)}` };
    return {
      title: 'Free plan',
      detail: productId ? 'Premium has ended' : 'See what Premium adds',
    };
  }

  const title = getPremiumTitle(productId);
  if (expiresAt === null || expiresAt <= lastCheckedAt) return { title, detail: 'Active' };
  if (!hasExpired) return { title, detail: `Valid until ${formatDay(expiresAt)}` };
  return { title, detail: `Go online by ${formatDay(expiresAt + GRACE_PERIOD_MS)} to keep it` };
}
