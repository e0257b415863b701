export type NotificationChannel = 'timer' | 'letters' | 'reminder';

export type PlannedNotification = {
  /** Unique per delivery: consecutive taps that share an identifier are reported once. */
  id: string;
  channel: NotificationChannel;
  fireAt: number;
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
