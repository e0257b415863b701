import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useOnForeground, useOnTimestamp } from '@/hooks/use-time';
import { refreshEntitlement } from '@/services/use-cases/premium';

import { usePremiumStatus } from './use-entitlement';

/** Checks with the store at launch, on foreground and when the subscription is due to expire. */
export function useEntitlementRefresh(): void {
  const services = useServices();
  const { data: status, refetch } = usePremiumStatus();
  const entitlement = status?.entitlement;

  function checkEntitlement(): void {
    // Other queries stay cached: those that depend on Premium have it in their key.
    refreshEntitlement(services)
      .then(() => refetch())
      .catch(console.error);
  }

  const checkAtLaunch = useEffectEvent(checkEntitlement);
  useEffect(() => checkAtLaunch(), []);
  useOnForeground(checkEntitlement);
  useOnTimestamp(entitlement?.premium ? entitlement.expiresAt : null, checkEntitlement);
}
