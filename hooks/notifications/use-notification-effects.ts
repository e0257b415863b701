import { useEffect, useEffectEvent } from 'react';

import { openRoute } from '@/components/ui/open-route';
import { useServices } from '@/context/ServicesContext';
import { useOnForeground } from '@/hooks/use-time';
import { syncNotifications } from '@/services/use-cases/sync-notifications';

/** Rebuilds notifications at launch and on foreground, and opens the route of a tapped one. */
export function useNotificationEffects(): void {
  const services = useServices();
  const { notifications } = services;

  function refreshNotifications(): void {
    void syncNotifications(services);
    notifications.dismissDelivered('timer').catch(console.error);
    notifications.dismissDelivered('reminder').catch(console.error);
  }

  const refreshAtLaunch = useEffectEvent(refreshNotifications);
  useEffect(() => refreshAtLaunch(), []);
  useOnForeground(refreshNotifications);
  useEffect(() => notifications.subscribeToTaps(openRoute), [notifications]);
}
