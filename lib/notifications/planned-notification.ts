export type NotificationChannel = 'timer' | 'letters' | 'reminder';

/** A wall-clock time in every week. `weekday` 0 is Sunday, as in `Date.getDay`. */
type WeeklyTime = { weekday: number; hour: number; minute: number };

export type PlannedNotification = {
  /** Scheduling an id again replaces its pending notification. */
  id: string;
  channel: NotificationChannel;
  fireAt: number;
  /** Makes the notification repeat. `fireAt` must be the next occurrence of this time. */
  weeklyTime?: WeeklyTime;
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: string;
};

// iOS retains at most 64 pending notifications; MAX_PENDING_COUNT leaves a margin.
const MAX_PENDING_COUNT = 60;

/** The notifications to keep pending: future ones only, the timer's first, then the nearest. */
export function selectPendingNotifications(
  candidates: PlannedNotification[],
  now: number,
): PlannedNotification[] {
  const upcoming = candidates
    .filter(({ fireAt }) => fireAt > now)
    .sort((a, b) => a.fireAt - b.fireAt);
  return [
    ...upcoming.filter(({ channel }) => channel === 'timer'),
    ...upcoming.filter(({ channel }) => channel !== 'timer'),
  ].slice(0, MAX_PENDING_COUNT);
}
