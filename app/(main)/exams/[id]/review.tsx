import type { ReactNode } from 'react';

import { ExamReviewPage } from '@/components/goals/ExamReviewPage';
import { ItemQueryPage } from '@/components/ui/ItemQueryPage';
import { useExam } from '@/hooks/goals/use-exams';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function ExamReviewRoute(): ReactNode {
  return (
    <ItemQueryPage query={useExam(useRouteParameter('id'))} itemName="exam">
      {(exam) => <ExamReviewPage exam={exam} />}
    </ItemQueryPage>
  );
}
