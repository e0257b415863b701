import * as ExpoNotifications from 'expo-notifications';

import type { Notifications } from '@/services/interfaces/notifications';

export function createDeviceNotifications(): Notifications {
  return {
    getPermission: ExpoNotifications.getPermissionsAsync,
    requestPermission: () => ExpoNotifications.requestPermissionsAsync(),
    replacePending: async (notifications) => {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      for (const { id, channel, fireAt, title, body, href } of notifications) {
        await ExpoNotifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, data: { href } },
          trigger: {
            type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
            date: fireAt,
            channelId: channel,
          },
        });
      }
    },
    dismissDelivered: ExpoNotifications.dismissAllNotificationsAsync,
    subscribeToTaps: (listener) => {
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener((response) =>
        listener(String(response.notification.request.content.data?.href)),
      );
      return () => subscription.remove();
    },
  };
}
