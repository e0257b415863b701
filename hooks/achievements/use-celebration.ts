import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useDataQuery } from '@/hooks/use-data-query';
import {
  ACHIEVEMENT_RULES,
  type AchievementCode,
  type AchievementRule,
} from '@/lib/achievements/achievement-rules';
import {
  listUncelebratedCodes,
  markAchievementCelebrated,
} from '@/services/storage/queries/achievements';

export type Celebration = { rule: AchievementRule; onDismiss: () => void };

/** The next earned achievement that the user has not seen. */
export function useCelebration(): Celebration | null {
  const { database } = useServices();
  const { data: codes } = useDataQuery({
    key: ['achievements', 'uncelebrated'],
    read: listUncelebratedCodes,
  });
  const [dismissedCodes, setDismissedCodes] = useState<AchievementCode[]>([]);
  const rule = ACHIEVEMENT_RULES.find(
    ({ code }) => codes?.includes(code) && !dismissedCodes.includes(code),
  );

  function dismissCelebration(code: AchievementCode): void {
    setDismissedCodes([...dismissedCodes, code]);
    // After a failed write the celebration repeats at the next launch, which needs no message.
    database
      .write((connection) => markAchievementCelebrated(connection, code))
      .catch(console.error);
  }

  return rule ? { rule, onDismiss: () => dismissCelebration(rule.code) } : null;
}
