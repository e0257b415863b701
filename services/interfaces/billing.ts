import type { StoreEntitlement } from '@/lib/premium/entitlement';

export type BillingProduct = {
  id: string;
  period: 'monthly' | 'yearly';
  /** The store's localized price string, such as "$2.99". */
  price: string;
};

export type BillingErrorCode = 'offline' | 'unavailable' | 'refused' | 'cancelled' | 'timeout';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(code);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** Every call rejects with a `BillingError` when it fails. */
export type Billing = {
  getProducts: () => Promise<BillingProduct[]>;
  purchase: (productId: string) => Promise<StoreEntitlement>;
  restore: () => Promise<StoreEntitlement>;
  getEntitlement: () => Promise<StoreEntitlement>;
};
