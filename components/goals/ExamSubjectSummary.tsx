import BookOpen from 'lucide-react-native/icons/book-open';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';

import { FigureStrip } from '@/components/ui/FigureStrip';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { toWholePercent } from '@/lib/goals/exam-countdown';
import { createCountFigure } from '@/lib/text/count-figure';
import { formatCount } from '@/lib/text/format-count';
import { formatMinutes } from '@/lib/time/format-time';
import type { ExamDetail } from '@/services/storage/queries/exam-detail';

import { openExamEditor, openExamReview } from './navigation';

type Props = { detail: ExamDetail; isCompleted: boolean };

function describeLateCards({ cardCount, lateCount }: ExamDetail): string {
  if (cardCount === 0) return 'This subject has no cards yet';
  if (lateCount === 0) return 'Every card comes up before the exam';
  return `${formatCount(lateCount, 'card isn’t', 'cards aren’t')} due before the exam`;
}

/** The work done for the exam's subject, and the way into Exam review. */
export function ExamSubjectSummary({ detail, isCompleted }: Props): ReactNode {
  const { exam, subject, totalMinutes, sessionCount, cardCount, learnedCount, lateCount } = detail;
  if (subject === null) {
    return (
      <RowGroup>
        <ListRow
          icon={BookOpen}
          title="Link a subject"
          subtitle="See your hours and cards for this exam"
          onPress={() => openExamEditor(exam.id)}
        />
      </RowGroup>
    );
  }

  const figures = [
    { value: formatMinutes(totalMinutes), label: 'studied' },
    createCountFigure(sessionCount, 'session'),
  ];
  if (cardCount > 0) {
    figures.push({ value: `${toWholePercent(learnedCount / cardCount)}%`, label: 'cards learned' });
  }
  return (
    <>
      <FigureStrip figures={figures} />
      {!isCompleted && (
        <RowGroup>
          <ListRow
            icon={Layers}
            title="Exam review"
            subtitle={describeLateCards(detail)}
            onPress={lateCount > 0 ? () => openExamReview(exam.id) : undefined}
          />
        </RowGroup>
      )}
    </>
  );
}
