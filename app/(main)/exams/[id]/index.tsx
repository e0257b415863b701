import type { ReactNode } from 'react';

import { ExamDetailPage } from '@/components/goals/ExamDetailPage';
import { ItemQueryPage } from '@/components/ui/ItemQueryPage';
import { useExamDetail } from '@/hooks/goals/use-exams';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function ExamRoute(): ReactNode {
  return (
    <ItemQueryPage query={useExamDetail(useRouteParameter('id'))} itemName="exam">
      {(detail) => <ExamDetailPage detail={detail} />}
    </ItemQueryPage>
  );
}
