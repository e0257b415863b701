import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { goBack } from '@/components/ui/navigation';
import { useColors } from '@/context/ThemeContext';
import { formatCount, formatNumber } from '@/lib/text/format-count';
import type { ExamReview } from '@/services/use-cases/exam-review';

type Props = { review: ExamReview };

function describeOutcome(answerCount: number, missedCount: number): string {
  if (answerCount === 0) return 'No cards are scheduled for exam day or later.';
  if (missedCount === 0) return 'You knew every card, so your schedule stays as it was.';
  return `${formatCount(missedCount, 'missed card comes', 'missed cards come')} back in your usual review within 10 minutes.`;
}

export function ExamReviewSummary({ review: { answers } }: Props): ReactNode {
  const { success } = useColors();
  const missedCount = answers.filter(({ gradeRecord }) => gradeRecord !== null).length;
  const hasAnswers = answers.length > 0;
  const figures = [
    { value: formatNumber(answers.length), label: 'practised' },
    { value: formatNumber(answers.length - missedCount), label: 'remembered' },
    { value: formatNumber(missedCount), label: 'missed' },
  ];
  return (
    <EmptyState
      picture={<IconTile icon={Check} tint={success} size={80} />}
      title={hasAnswers ? 'Exam review done' : 'Nothing to practise'}
      message={describeOutcome(answers.length, missedCount)}
      figures={hasAnswers ? figures : undefined}
    >
      <ActionButton label="Done" onPress={goBack} />
    </EmptyState>
  );
}
