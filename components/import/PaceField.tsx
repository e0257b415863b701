import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { describePace } from '@/lib/import/describe-import';
import { DAILY_PACES, type DailyPace } from '@/lib/import/spread-due-dates';

type Props = { cardCount: number; pace: DailyPace; onChange: (pace: DailyPace) => void };

const PACE_SEGMENTS = DAILY_PACES.map((value) => ({
  value,
  label: value === 'all' ? 'All' : `${value} a day`,
}));

export function PaceField({ cardCount, pace, onChange }: Props): ReactNode {
  return (
    <>
      <SectionLabel title="Start with" />
      <SegmentedControl
        label="Start with"
        segments={PACE_SEGMENTS}
        value={pace}
        onChange={onChange}
      />
      <AppText variant="caption" color="textSecondary" isCentered aria-live="polite">
        {describePace(cardCount, pace)}
      </AppText>
    </>
  );
}
