import type { ReactNode } from 'react';

import { SubjectFormPage } from '@/components/subjects/SubjectFormPage';
import { ItemQueryPage } from '@/components/ui/ItemQueryPage';
import { NotFoundPage } from '@/components/ui/NotFoundPage';
import { useSubjectsWithTotals } from '@/hooks/subjects/use-subjects';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function EditSubjectRoute(): ReactNode {
  const subjectId = useRouteParameter('id');
  return (
    <ItemQueryPage query={useSubjectsWithTotals()} itemName="subject">
      {(subjects) => {
        const subject = subjects.find(({ id }) => id === subjectId);
        if (!subject) return <NotFoundPage itemName="subject" />;
        return <SubjectFormPage subject={subject} subjects={subjects} />;
      }}
    </ItemQueryPage>
  );
}
