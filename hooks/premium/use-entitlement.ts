import type { UseQueryResult } from '@tanstack/react-query';

import { useDataQuery } from '@/hooks/use-data-query';
import { describePlan, type PlanDescription } from '@/lib/premium/describe-plan';
import { type Entitlement, getGracePeriodEnd, isPremiumActive } from '@/lib/premium/entitlement';
import { readEntitlement } from '@/services/storage/queries/entitlement';

type PremiumStatus = {
  entitlement: Entitlement | null;
  isPremium: boolean;
  plan: PlanDescription;
};

export function usePremiumStatus(): UseQueryResult<PremiumStatus> {
  return useDataQuery<PremiumStatus>({
    key: ['entitlement'],
    read: async (connection, now) => {
      const entitlement = await readEntitlement(connection);
      return {
        entitlement,
        isPremium: isPremiumActive(entitlement, now),
        plan: describePlan(entitlement, now),
      };
    },
    getExpiry: ({ entitlement, isPremium }) => (isPremium ? getGracePeriodEnd(entitlement) : null),
  });
}

/** Pass the result to the functions in `lib/premium/limits.ts`. */
export function useIsPremium(): boolean {
  return usePremiumStatus().data?.isPremium ?? false;
}
