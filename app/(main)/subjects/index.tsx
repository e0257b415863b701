import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { SubjectGroup } from '@/components/subjects/SubjectGroup';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { QueryContent } from '@/components/ui/QueryContent';
import { useSubjectsWithTotals } from '@/hooks/subjects/use-subjects';

function openSubjectForm(): void {
  router.navigate('/subjects/new');
}

export default function SubjectsRoute(): ReactNode {
  const subjectsQuery = useSubjectsWithTotals();
  return (
    <Page
      title="Subjects"
      actions={<IconButton icon={Plus} label="Add subject" onPress={openSubjectForm} />}
    >
      <QueryContent query={subjectsQuery}>
        {(subjects) =>
          subjects.length === 0 ? (
            <EmptyState
              icon={BookOpen}
              title="No subjects yet — add one"
              message="Give each subject a colour and an icon, and see where your hours go."
            >
              <ActionButton label="New subject" icon={Plus} onPress={openSubjectForm} />
            </EmptyState>
          ) : (
            <>
              <SubjectGroup subjects={subjects.filter(({ archived }) => !archived)} />
              <SubjectGroup
                title="Archived"
                subjects={subjects.filter(({ archived }) => archived)}
              />
            </>
          )
        }
      </QueryContent>
    </Page>
  );
}
