import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useDataQuery } from '@/hooks/use-data-query';
import { ACHIEVEMENT_RULES } from '@/lib/achievements/achievement-rules';
import { listEarnedAchievements } from '@/services/storage/queries/achievements';

export function AchievementsRow(): ReactNode {
  const earned = useDataQuery({
    key: ['achievements', 'earned'],
    read: listEarnedAchievements,
  }).data;
  return (
    <ListRow
      icon={Award}
      title="Achievements"
      value={earned && `${earned.length} of ${ACHIEVEMENT_RULES.length}`}
      onPress={() => router.navigate('/achievements')}
    />
  );
}
