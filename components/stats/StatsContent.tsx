import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { PromoBanner } from '@/components/premium/PromoBanner';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsPremium } from '@/hooks/premium/use-entitlement';
import type { PeriodNavigation } from '@/hooks/stats/use-period-navigation';
import { canViewAdvancedStats } from '@/lib/premium/limits';
import { formatCount } from '@/lib/text/format-count';
import { formatMinutes } from '@/lib/time/format-time';
import type { PeriodStats, StatsOverview } from '@/services/use-cases/read-stats';

import { HabitPanels } from './HabitPanels';
import { LockedPanel } from './LockedPanel';
import { PeriodSection } from './PeriodSection';

type Props = {
  overview: StatsOverview;
  /** Null when the period requires Premium. */
  stats: PeriodStats | null;
  navigation: PeriodNavigation;
};

export function StatsContent({ overview, stats, navigation }: Props): ReactNode {
  const { firstActivityDate, totalMinutes, sessionCount } = overview;
  const hasAdvancedStats = canViewAdvancedStats(useIsPremium());

  if (stats === null || firstActivityDate === null) {
    return (
      <>
        {stats === null ? (
          <LockedPanel chart="month" />
        ) : (
          <EmptyState
            icon={ChartColumn}
            title="No sessions yet"
            message="Finish a focus session and your hours and streak will show up here."
          >
            <ActionButton label="Start focusing" onPress={() => router.navigate('/')} />
          </EmptyState>
        )}
        <PromoBanner benefit="every chart" />
      </>
    );
  }
  return (
    <>
      <PeriodSection
        stats={stats}
        streaks={overview}
        firstActivityDate={firstActivityDate}
        navigation={navigation}
      />
      {hasAdvancedStats ? (
        <HabitPanels firstActivityDate={firstActivityDate} />
      ) : (
        <LockedPanel chart="habits" />
      )}
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Hourglass} />}
          title="All time"
          subtitle={formatCount(sessionCount, 'session')}
          value={formatMinutes(totalMinutes)}
          onPress={() => router.navigate('/history')}
        />
      </RowGroup>
    </>
  );
}
