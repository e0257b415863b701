import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import { invalidateData } from '@/hooks/query-client';
import { useOnForeground, useOnTimestamp } from '@/hooks/use-time';
import { refreshEntitlement } from '@/services/use-cases/premium';

import { usePremiumStatus } from './use-entitlement';

/** Checks with the store at launch, on foreground and when the subscription is due to expire. */
export function useEntitlementRefresh(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const entitlement = usePremiumStatus().data?.entitlement;

  function checkEntitlement(): void {
    refreshEntitlement(services)
      .then(() => invalidateData(queryClient))
      .catch(console.error);
  }

  const checkAtLaunch = useEffectEvent(checkEntitlement);
  useEffect(() => checkAtLaunch(), []);
  useOnForeground(checkEntitlement);
  useOnTimestamp(entitlement?.premium ? entitlement.expiresAt : null, checkEntitlement);
}
