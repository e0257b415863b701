import {
  AndroidImportance,
  AndroidNotificationPriority,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  type NotificationChannelInput,
  type NotificationTriggerInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { createTaskQueue } from '@/lib/async/create-task-queue';
import type {
  NotificationChannel,
  PlannedNotification,
} from '@/lib/notifications/planned-notification';
import { SECOND_MS } from '@/lib/time/units';

type NotificationScheduler = {
  replacePending: (notifications: PlannedNotification[]) => Promise<void>;
  /** Makes the next `replacePending` schedule every notification again, changed or not. */
  invalidateSchedule: () => void;
};

// With `sound` omitted, a channel plays the system's default sound.
const ANDROID_CHANNELS: Record<NotificationChannel, NotificationChannelInput> = {
  timer: { name: 'Timer', importance: AndroidImportance.HIGH, enableVibrate: true },
  letters: { name: 'Letters', importance: AndroidImportance.HIGH, enableVibrate: true },
  reminder: { name: 'Daily reminder', importance: AndroidImportance.HIGH, enableVibrate: true },
};

// Android drops a date that has passed, and iOS rejects it.
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

export async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [channelId, channel] of Object.entries(ANDROID_CHANNELS)) {
    await setNotificationChannelAsync(channelId, channel);
  }
}

function createTrigger({
  channel,
  fireAt,
  weeklyTime,
}: PlannedNotification): NotificationTriggerInput {
  if (weeklyTime) {
    return {
      ...weeklyTime,
      type: SchedulableTriggerInputTypes.WEEKLY,
      // expo-notifications numbers weekdays from 1 (Sunday) to 7.
      weekday: weeklyTime.weekday + 1,
      channelId: channel,
    };
  }
  const triggerTime = Math.max(fireAt, Date.now() + MIN_TRIGGER_DELAY_MS);
  return {
    type: SchedulableTriggerInputTypes.DATE,
    // iOS rounds down to a second, which would fire before the phase ends.
    date: Math.ceil(triggerTime / SECOND_MS) * SECOND_MS,
    channelId: channel,
  };
}

async function scheduleNotification(notification: PlannedNotification): Promise<void> {
  const { id, channel, title, body, href } = notification;
  await scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { href, channel },
      sound: true,
      priority: AndroidNotificationPriority.HIGH,
      // A time-sensitive notification passes through an iOS Focus, which students often turn on.
      interruptionLevel: channel === 'timer' ? 'timeSensitive' : 'active',
    },
    trigger: createTrigger(notification),
  });
}

/** Applies each plan in call order, with native calls only for what differs from the last one. */
export function createNotificationScheduler(
  isPermitted: () => Promise<boolean>,
): NotificationScheduler {
  const enqueueTask = createTaskQueue();
  // The JSON of each scheduled notification, or null when its alarm or content is not known.
  const scheduledJsonById = new Map<string, string | null>();
  let isScheduleKnown = false;

  // Android's list is a stored copy, which can outlive its alarms, so only the ids are trusted.
  async function loadSchedule(): Promise<void> {
    await createAndroidChannels();
    const requests = await getAllScheduledNotificationsAsync();
    scheduledJsonById.clear();
    for (const { identifier } of requests) scheduledJsonById.set(identifier, null);
    isScheduleKnown = true;
  }

  async function applyPlan(notifications: PlannedNotification[]): Promise<void> {
    if (!isScheduleKnown) await loadSchedule();

    // Cancelling comes first, so that the count never passes the iOS limit.
    const plannedIds = new Set(notifications.map(({ id }) => id));
    for (const id of [...scheduledJsonById.keys()]) {
      if (plannedIds.has(id)) continue;
      await cancelScheduledNotificationAsync(id);
      scheduledJsonById.delete(id);
    }

    const changed = notifications.filter(
      (notification) => scheduledJsonById.get(notification.id) !== JSON.stringify(notification),
    );
    if (changed.length === 0 || !(await isPermitted())) return;
    for (const notification of changed) {
      // A rejected request does not stop the others, and the next plan repeats it.
      await scheduleNotification(notification)
        .then(() => scheduledJsonById.set(notification.id, JSON.stringify(notification)))
        .catch(console.error);
    }
  }

  return {
    replacePending: (notifications) => enqueueTask(() => applyPlan(notifications)),
    invalidateSchedule: () =>
      void enqueueTask(async () => {
        isScheduleKnown = false;
      }),
  };
}
