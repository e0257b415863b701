import Flame from 'lucide-react-native/icons/flame';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';

import { PromoBanner } from '@/components/premium/PromoBanner';
import { FigureStrip } from '@/components/ui/FigureStrip';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServices } from '@/context/ServicesContext';
import { useIsPremium } from '@/hooks/premium/use-entitlement';
import type { PeriodNavigation } from '@/hooks/stats/use-period-navigation';
import { canViewAdvancedStats } from '@/lib/premium/limits';
import { createBarLabels } from '@/lib/stats/bar-labels';
import { formatPeriodLabel } from '@/lib/stats/format-stats';
import { getBarSlices } from '@/lib/stats/period-summary';
import type { Streaks } from '@/lib/stats/streaks';
import { createCountFigure } from '@/lib/text/count-figure';
import { formatCount, formatNumber } from '@/lib/text/format-count';
import type { LocalDate } from '@/lib/time/local-date';
import type { PeriodStats } from '@/services/use-cases/read-stats';

import { LockedPanel } from './LockedPanel';
import { PeriodPanel } from './PeriodPanel';
import { SubjectPanel } from './SubjectPanel';

type Props = {
  stats: PeriodStats;
  streaks: Streaks;
  firstActivityDate: LocalDate;
  navigation: PeriodNavigation;
};

/** Everything that follows the selected period. */
export function PeriodSection({ stats, streaks, firstActivityDate, navigation }: Props): ReactNode {
  const { period, range, today, sessionCount, slices, reviewCount, rememberedCount } = stats;
  const isBySubject = canViewAdvancedStats(useIsPremium());
  const labels = createBarLabels(stats, useServices().locale.uses24HourClock());
  const periodLabel = formatPeriodLabel(period, range, today);
  const selectedBar = stats.bars[navigation.selectedIndex ?? -1];
  const title = labels[navigation.selectedIndex ?? -1]?.title ?? periodLabel;
  const rememberedPercent = Math.round((rememberedCount / reviewCount) * 100);
  return (
    <>
      <PeriodPanel
        stats={stats}
        title={title}
        selectedBar={selectedBar}
        labels={labels}
        navigation={navigation}
        hasEarlierData={firstActivityDate < range.startDate}
      />
      <FigureStrip
        figures={[
          createCountFigure(sessionCount, 'session'),
          {
            value: formatNumber(streaks.currentStreak),
            label: 'current streak',
            accentIcon: Flame,
          },
          { value: formatNumber(streaks.bestStreak), label: 'best streak' },
        ]}
      />
      {isBySubject ? (
        <SubjectPanel
          slices={selectedBar ? getBarSlices(slices, selectedBar) : slices}
          subtitle={title}
        />
      ) : (
        <LockedPanel chart="subjects" />
      )}
      <PromoBanner benefit="every chart" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Layers} />}
          title={formatCount(reviewCount, 'review')}
          subtitle={
            reviewCount > 0 ? `${periodLabel} · ${rememberedPercent}% remembered` : periodLabel
          }
        />
      </RowGroup>
    </>
  );
}
