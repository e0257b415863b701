import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  type Notification,
  type NotificationBehavior,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  PermissionStatus,
  requestPermissionsAsync,
  setNotificationHandler,
} from 'expo-notifications';

import type { NotificationChannel } from '@/lib/notifications/planned-notification';
import type { NotificationPermission, Notifications } from '@/services/interfaces/notifications';

import { deviceLifecycle } from './lifecycle';
import { createAndroidChannels, createNotificationScheduler } from './notification-scheduler';

// On Android 13 and later, only `status` also reflects the app's switch in Settings.
function toPermission(response: NotificationPermissionsStatus): NotificationPermission {
  return {
    granted: response.status === PermissionStatus.GRANTED,
    canAskAgain: response.canAskAgain && !response.granted,
  };
}

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await getPermissionsAsync());
}

async function requestPermission(): Promise<NotificationPermission> {
  await createAndroidChannels();
  return toPermission(
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

function isOnChannel({ request }: Notification, channel: NotificationChannel): boolean {
  return request.content.data?.channel === channel;
}

/** In the foreground the app announces the end of a phase itself, with its own chime. */
async function getForegroundBehavior(notification: Notification): Promise<NotificationBehavior> {
  const isShown = !isOnChannel(notification, 'timer') || !deviceLifecycle.isForeground();
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

async function dismissDelivered(channel?: NotificationChannel): Promise<void> {
  if (channel === undefined) return dismissAllNotificationsAsync();
  for (const notification of await getPresentedNotificationsAsync()) {
    if (isOnChannel(notification, channel)) {
      await dismissNotificationAsync(notification.request.identifier);
    }
  }
}

function subscribeToTaps(listener: (href: string) => void): () => void {
  function handleResponse({ notification }: NotificationResponse): void {
    // The native module retains the last tap, which a later subscriber would receive again.
    clearLastNotificationResponse();
    const href = notification.request.content.data?.href;
    if (typeof href === 'string') listener(href);
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** Call once per process: it installs the foreground handler and an app state listener. */
export function createDeviceNotifications(): Notifications {
  const scheduler = createNotificationScheduler(async () => (await getPermission()).granted);
  setNotificationHandler({ handleNotification: getForegroundBehavior });
  // While the app is away, a clock change or a revoked permission can move or delete its alarms.
  deviceLifecycle.subscribe(scheduler.invalidateSchedule);

  return {
    getPermission,
    requestPermission,
    replacePending: scheduler.replacePending,
    dismissDelivered,
    subscribeToTaps,
  };
}
