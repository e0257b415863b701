import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsPremium } from '@/hooks/premium/use-entitlement';
import { canViewStatsPeriod } from '@/lib/premium/limits';
import type { StatsPeriod } from '@/lib/stats/periods';

type Props = { value: StatsPeriod; dayLabel: string; onChange: (period: StatsPeriod) => void };

export function PeriodControl({ dayLabel, ...controlProps }: Props): ReactNode {
  const isMonthLocked = !canViewStatsPeriod(useIsPremium(), 'month');
  return (
    <SegmentedControl<StatsPeriod>
      {...controlProps}
      label="Period"
      segments={[
        { value: 'day', label: dayLabel },
        { value: 'week', label: 'Week' },
        { value: 'month', label: 'Month', isLocked: isMonthLocked },
      ]}
    />
  );
}
