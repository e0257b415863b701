import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { DiaryPanel } from '@/components/diary/DiaryPanel';
import { ExamPanel } from '@/components/goals/ExamPanel';
import { GoalsEmptyState } from '@/components/goals/GoalsEmptyState';
import { openNewExam } from '@/components/goals/navigation';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useGoalList } from '@/hooks/goals/use-exams';
import { useToday } from '@/hooks/use-time';

// Only the latest completed exams show at first, which keeps the Diary within reach below them.
const INITIAL_COMPLETED_LIMIT = 3;
const COMPLETED_PAGE_SIZE = 10;

export default function GoalsRoute(): ReactNode {
  const today = useToday();
  const [completedLimit, setCompletedLimit] = useState(INITIAL_COMPLETED_LIMIT);
  const goalListQuery = useGoalList(today, completedLimit);
  return (
    <Page
      variant="tab"
      title="Goals"
      actions={<IconButton icon={Plus} label="Add exam" onPress={openNewExam} />}
    >
      <QueryContent query={goalListQuery}>
        {({ upcoming, completed, hasMoreCompleted }) => (
          <>
            {upcoming.length === 0 && <GoalsEmptyState hasCompletedExams={completed.length > 0} />}
            {upcoming.map((exam, index) => (
              <ExamPanel key={exam.id} exam={exam} today={today} isLarge={index === 0} />
            ))}
            {completed.length > 0 && <SectionLabel title="Completed" />}
            {completed.map((exam) => (
              <ExamPanel key={exam.id} exam={exam} today={today} />
            ))}
            {hasMoreCompleted && (
              <ActionButton
                label="Show earlier exams"
                variant="plain"
                onPress={() => setCompletedLimit(completedLimit + COMPLETED_PAGE_SIZE)}
              />
            )}
            <DiaryPanel />
          </>
        )}
      </QueryContent>
    </Page>
  );
}
