import type {
  NotificationChannel,
  PlannedNotification,
} from '@/lib/notifications/planned-notification';

export type NotificationPermission = { granted: boolean; canAskAgain: boolean };

export type Notifications = {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Makes `notifications` the complete pending set. Overlapping calls apply in call order. */
  replacePending: (notifications: PlannedNotification[]) => Promise<void>;
  /** Removes the delivered notifications of `channel`, or all, from the notification centre. */
  dismissDelivered: (channel?: NotificationChannel) => Promise<void>;
  /** Reports the `href` of each tapped notification, including the one that launched the app. */
  subscribeToTaps: (listener: (href: string) => void) => () => void;
};
