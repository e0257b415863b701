import type { ReactNode } from 'react';

import { AchievementGrid } from '@/components/achievements/AchievementGrid';
import { AchievementSummary } from '@/components/achievements/AchievementSummary';
import { Page } from '@/components/ui/Page';
import { QueryContent } from '@/components/ui/QueryContent';
import { useDataQuery } from '@/hooks/use-data-query';
import { readAchievementProgress } from '@/services/use-cases/read-achievement-progress';

export default function AchievementsRoute(): ReactNode {
  const query = useDataQuery({ key: ['achievements', 'progress'], read: readAchievementProgress });
  return (
    <Page title="Achievements">
      <QueryContent query={query}>
        {(achievements) => (
          <>
            <AchievementSummary achievements={achievements} />
            <AchievementGrid achievements={achievements} />
          </>
        )}
      </QueryContent>
    </Page>
  );
}
