import type { ReactNode } from 'react';

import { SubjectFormPage } from '@/components/subjects/SubjectFormPage';
import { ItemQueryPage } from '@/components/ui/ItemQueryPage';
import { useSubjects } from '@/hooks/subjects/use-subjects';

export default function NewSubjectRoute(): ReactNode {
  return (
    <ItemQueryPage query={useSubjects()} itemName="subject">
      {(subjects) => <SubjectFormPage subjects={subjects} />}
    </ItemQueryPage>
  );
}
