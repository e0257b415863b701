import type { View } from 'react-native';

import { canViewStatsPeriod, PremiumRequiredError } from '@/lib/premium/limits';
import type { PeriodSelection, StatsPeriod } from '@/lib/stats/periods';
import type { Connection } from '@/services/interfaces/database';
import { readIsPremium } from '@/services/storage/queries/entitlement';
import { findTopSubjectName } from '@/services/storage/queries/stats';
import type { Services } from '@/services/types';

import { type PeriodChart, readPeriodChart, readStreaks } from './read-stats';

export type ShareSummary = PeriodChart & { currentStreak: number; topSubjectName: string | null };

export const SHARE_IMAGE_SIZE = { widthPx: 1080, heightPx: 1350 };

/** Null when the period requires Premium. */
export async function readShareSummary(
  connection: Connection,
  selection: PeriodSelection,
  now: number,
): Promise<ShareSummary | null> {
  const chart = await readPeriodChart(connection, selection, now);
  if (chart === null) return null;
  return {
    ...chart,
    currentStreak: (await readStreaks(connection, now)).currentStreak,
    topSubjectName: await findTopSubjectName(connection, chart.range),
  };
}

/** Exports `view`, the card for `period`, and opens the share sheet. */
export async function shareCard(
  { clock, database, imageCapture, sharing }: Services,
  { view, period }: { view: View; period: StatsPeriod },
): Promise<void> {
  const isPremium = await database.read((connection) => readIsPremium(connection, clock.now()));
  if (!canViewStatsPeriod(isPremium, period)) throw new PremiumRequiredError('stats');
  await sharing.shareFile(await imageCapture.captureView(view, SHARE_IMAGE_SIZE), 'image/png');
}
