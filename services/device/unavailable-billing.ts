import { type Billing, BillingError } from '@/services/interfaces/billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** Used until the stores' billing is attached (docs/release.md). It never grants Premium. */
export const unavailableBilling: Billing = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
