import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';

import { ShortcutTile } from '@/components/ui/ShortcutTile';
import { useExams } from '@/hooks/goals/use-exams';
import { useToday } from '@/hooks/use-time';
import { formatCount } from '@/lib/text/format-count';
import { countDaysBetween } from '@/lib/time/local-date';

import { openExam, openNewExam } from './navigation';

/** The countdown to the nearest exam, or a link that adds one. */
export function NextExamShortcut(): ReactNode {
  const today = useToday();
  const exams = useExams().data;
  if (!exams)
    return <ShortcutTile icon={Flag} label="Exams" onPress={() => router.navigate('/goals')} />;

  const exam = exams.find(({ examDate }) => examDate >= today);
  if (!exam) return <ShortcutTile icon={Flag} label="Add an exam" onPress={openNewExam} />;

  // The countdown comes first, so that the tile truncates only a long name.
  const dayCount = countDaysBetween(today, exam.examDate);
  const countdown = dayCount === 0 ? 'Today:' : `${formatCount(dayCount, 'day')} to`;
  return (
    <ShortcutTile
      icon={Flag}
      label={`${countdown} ${exam.name}`}
      onPress={() => openExam(exam.id)}
    />
  );
}
