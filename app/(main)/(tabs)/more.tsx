import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { AchievementsRow } from '@/components/achievements/AchievementsRow';
import { DataRowGroup } from '@/components/backup/DataRowGroup';
import { DiaryRow } from '@/components/diary/DiaryRow';
import { COLOR_SCHEME_CHOICES } from '@/components/more/color-scheme-choices';
import { HelpRowGroup } from '@/components/more/HelpRowGroup';
import { PlanRow } from '@/components/more/PlanRow';
import { ReminderRow } from '@/components/reminder/ReminderRow';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { APP_VERSION } from '@/constants/app';
import { useSubjects } from '@/hooks/subjects/use-subjects';
import { usePreference, useUpdatePreference } from '@/hooks/use-preference';

export default function MoreRoute(): ReactNode {
  const { colorScheme } = usePreference('app');
  const updateAppPreference = useUpdatePreference('app');
  const subjectCount = useSubjects().data?.filter(({ archived }) => !archived).length;

  return (
    <Page variant="tab" title="More">
      <PlanRow />
      <RowGroup title="Study">
        <ListRow
          icon={BookOpen}
          title="Subjects"
          value={subjectCount ? String(subjectCount) : undefined}
          onPress={() => router.navigate('/subjects')}
        />
        <DiaryRow />
        <AchievementsRow />
        <ReminderRow />
      </RowGroup>

      <SegmentedControl
        label="Theme"
        isLabelVisible
        segments={COLOR_SCHEME_CHOICES}
        value={colorScheme}
        onChange={(value) => updateAppPreference({ colorScheme: value })}
      />
      <DataRowGroup />
      <HelpRowGroup />
      <AppText variant="caption" color="textSecondary" isCentered>
        Switchback {APP_VERSION}
      </AppText>
    </Page>
  );
}
