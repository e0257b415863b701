import type { ReactNode } from 'react';

import { ExamFormPage } from '@/components/goals/ExamFormPage';
import { ItemQueryPage } from '@/components/ui/ItemQueryPage';
import { useExam } from '@/hooks/goals/use-exams';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function EditExamRoute(): ReactNode {
  return (
    <ItemQueryPage query={useExam(useRouteParameter('id'))} itemName="exam">
      {(exam) => <ExamFormPage exam={exam} />}
    </ItemQueryPage>
  );
}
