import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import History from 'lucide-react-native/icons/history';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { PeriodControl } from '@/components/stats/PeriodControl';
import { StatsContent } from '@/components/stats/StatsContent';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { QueryContent } from '@/components/ui/QueryContent';
import { usePeriodNavigation } from '@/hooks/stats/use-period-navigation';
import { usePeriodStats, useStatsOverview } from '@/hooks/stats/use-stats';

export default function StatsRoute(): ReactNode {
  const navigation = usePeriodNavigation();
  const { period, offset, setPeriod } = navigation;
  const periodQuery = usePeriodStats(period, offset);
  const overviewQuery = useStatsOverview();
  return (
    <Page
      variant="tab"
      title="Stats"
      actions={
        <>
          <IconButton icon={History} label="History" onPress={() => router.navigate('/history')} />
          <IconButton
            icon={Award}
            label="Achievements"
            onPress={() => router.navigate('/achievements')}
          />
          <IconButton
            icon={Share}
            label="Share card"
            onPress={() => router.navigate({ pathname: '/share', params: { period } })}
          />
        </>
      }
    >
      <PeriodControl value={period} dayLabel="Day" onChange={setPeriod} />
      <QueryContent query={overviewQuery}>
        {(overview) => (
          <QueryContent query={periodQuery}>
            {(stats) => <StatsContent overview={overview} stats={stats} navigation={navigation} />}
          </QueryContent>
        )}
      </QueryContent>
    </Page>
  );
}
