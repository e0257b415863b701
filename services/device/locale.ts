import { getCalendars } from 'expo-localization';

import type { Locale, Weekday } from '@/services/types';

// expo-localization numbers weekdays from 1 (Sunday) to 7.
const MONDAY = 2;

export const deviceLocale: Locale = {
  getFirstWeekday: () => ((getCalendars()[0].firstWeekday ?? MONDAY) - 1) as Weekday,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
};
