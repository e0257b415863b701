import type { Services } from '@/services/types';
import { Platform } from 'react-native';

import type { FakeBilling } from './billing.fake';
import { createBrowserServices } from './browser/create-browser-services';
import { applyQueryOptions } from './browser/query-options';
import { createDevClock, type DevClock } from './dev-clock';
import { createPersistentFakeBilling } from './persistent-billing';

export type DevEnvironment = { services: Services; clock: DevClock; billing: FakeBilling };

async function createPlatformServices(): Promise<Services> {
  if (Platform.OS === 'web') return createBrowserServices();
  // Loaded on demand because several device adapters have no browser implementation.
  const { createDeviceServices } = await import('@/services/create-device-services');
  return createDeviceServices();
}

/** The platform's services with a movable clock and a fake store. */
export async function createDevEnvironment(): Promise<DevEnvironment> {
  const platformServices = await createPlatformServices();
  const clock = await createDevClock(platformServices.lifecycle);
  const billing = await createPersistentFakeBilling(clock);

  const services: Services = {
    ...platformServices,
    billing,
    clock,
    lifecycle: clock.lifecycle,
    notifications: {
      ...platformServices.notifications,
      // The operating system's alarms run on the real clock.
      replacePending: (notifications) =>
        platformServices.notifications.replacePending(
          notifications.map((item) => ({ ...item, fireAt: item.fireAt - clock.getOffsetMs() })),
        ),
    },
  };

  if (Platform.OS === 'web') await applyQueryOptions(services, billing);
  return { services, clock, billing };
}
