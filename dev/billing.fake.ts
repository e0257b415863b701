import type { StoreEntitlement } from '@/lib/premium/entitlement';
import { DAY_MS, SECOND_MS } from '@/lib/time/units';
import { type Billing, BillingError, type BillingProduct } from '@/services/interfaces/billing';
import type { Clock } from '@/services/types';

export const FAKE_BILLING_MODES = [
  'grant',
  'refuse',
  'cancel',
  'offline',
  'slow',
  'unavailable',
] as const;

/** How the store answers. `slow` completes a purchase after the app has stopped waiting. */
type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

export type FakeSubscription = { productId: string; expiresAt: number };

export type FakeBilling = Billing & {
  getMode: () => FakeBillingMode;
  setMode: (mode: FakeBillingMode) => void;
  /** Starts a subscription, as a purchase on another device would. */
  grantSubscription: (productId?: string) => void;
  expireSubscription: () => void;
};

type FakeBillingOptions = {
  initialSubscription?: FakeSubscription | null;
  onSubscriptionChange?: (subscription: FakeSubscription) => void;
};

const SLOW_PURCHASE_MS = 45 * SECOND_MS;
const SLOW_QUERY_MS = 20 * SECOND_MS;

const PRODUCTS: BillingProduct[] = [
  { id: 'premium_monthly', period: 'monthly', price: '$2.99' },
  { id: 'premium_yearly', period: 'yearly', price: '$19.99' },
];

export function createFakeBilling(
  clock: Clock,
  { initialSubscription = null, onSubscriptionChange }: FakeBillingOptions = {},
): FakeBilling {
  let mode: FakeBillingMode = 'grant';
  let subscription = initialSubscription;

  function setSubscription(productId: string, durationMs: number): void {
    subscription = { productId, expiresAt: clock.now() + durationMs };
    onSubscriptionChange?.(subscription);
  }

  function grantSubscription(productId = 'premium_yearly'): void {
    setSubscription(productId, (productId === 'premium_yearly' ? 365 : 30) * DAY_MS);
  }

  async function connectToStore(slowDelayMs: number): Promise<void> {
    if (mode === 'offline' || mode === 'unavailable') throw new BillingError(mode);
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, slowDelayMs));
  }

  function describeSubscription(): StoreEntitlement {
    if (subscription === null) return { premium: false, productId: null, expiresAt: null };
    return { premium: clock.now() < subscription.expiresAt, ...subscription };
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    await connectToStore(SLOW_QUERY_MS);
    return describeSubscription();
  }

  return {
    getProducts: async () => {
      await connectToStore(SLOW_QUERY_MS);
      return PRODUCTS;
    },
    purchase: async (productId) => {
      await connectToStore(SLOW_PURCHASE_MS);
      if (mode === 'refuse') throw new BillingError('refused');
      if (mode === 'cancel') throw new BillingError('cancelled');
      grantSubscription(productId);
      return describeSubscription();
    },
    restore: getEntitlement,
    getEntitlement,
    getMode: () => mode,
    setMode: (newMode) => {
      mode = newMode;
    },
    grantSubscription,
    expireSubscription: () => {
      if (subscription !== null) setSubscription(subscription.productId, 0);
    },
  };
}
