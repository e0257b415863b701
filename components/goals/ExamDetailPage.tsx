import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { useTimerCommands } from '@/hooks/timer/use-timer';
import { useToday } from '@/hooks/use-time';
import { getExamCountdown } from '@/lib/goals/exam-countdown';
import { formatNearbyDate } from '@/lib/time/format-time';
import type { ExamDetail } from '@/services/storage/queries/exam-detail';

import { ExamHeading } from './ExamHeading';
import { ExamSubjectSummary } from './ExamSubjectSummary';
import { MountainScene } from './MountainScene';
import { openExamEditor, openNewExam } from './navigation';

type Props = { detail: ExamDetail };

// The heading, the figures, the Exam review row and the footer.
const CONTENT_HEIGHT = 368;
const MIN_SCENE_HEIGHT_SHARE = 0.5;
// A taller scene would crop the ends of the trail.
const MAX_SCENE_HEIGHT_PER_WIDTH = 1.3;

export function ExamDetailPage({ detail }: Props): ReactNode {
  const { exam, subject } = detail;
  const today = useToday();
  const { width, height } = useWindowDimensions();
  const { selectSubject } = useTimerCommands();

  const countdown = getExamCountdown(exam, today);
  const hasFlag = countdown.status !== 'upcoming';
  const isCompleted = countdown.status === 'completed';
  const focusSubject = subject?.archived ? null : subject;
  const sceneHeight = Math.min(
    Math.max(height - CONTENT_HEIGHT, height * MIN_SCENE_HEIGHT_SHARE),
    width * MAX_SCENE_HEIGHT_PER_WIDTH,
  );

  function handleFocusPress(): void {
    if (focusSubject) selectSubject(focusSubject.id);
    router.dismissTo('/');
  }

  return (
    <Page
      actions={
        <IconButton icon={Pencil} label="Edit exam" onPress={() => openExamEditor(exam.id)} />
      }
      hero={
        <MountainScene
          progress={countdown.progress}
          hasFlag={hasFlag}
          height={Math.round(sceneHeight)}
          isAnimated
          label={
            hasFlag
              ? 'The climber is at the summit, beside the flag'
              : `The climber is ${countdown.percent}% of the way to the summit`
          }
        />
      }
      footer={
        isCompleted ? (
          <ActionButton label="New exam" icon={Plus} variant="secondary" onPress={openNewExam} />
        ) : (
          <ActionButton
            label={focusSubject ? `Focus on ${focusSubject.name}` : 'Go to Focus'}
            icon={Play}
            isIconFilled
            onPress={handleFocusPress}
          />
        )
      }
    >
      <ExamHeading
        name={exam.name}
        dateText={formatNearbyDate(exam.examDate, today, 'EEE d MMMM')}
        countdown={countdown}
      />
      <ExamSubjectSummary detail={detail} isCompleted={isCompleted} />
    </Page>
  );
}
