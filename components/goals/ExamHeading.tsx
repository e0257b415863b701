import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { ExamCountdown } from '@/lib/goals/exam-countdown';
import { formatNumber } from '@/lib/text/format-count';

type Props = { name: string; dateText: string; countdown: ExamCountdown };

const MAX_LARGE_NAME_LENGTH = 32;

function getCountdownText({ status, remainingDayCount }: ExamCountdown): [string, string] {
  if (status === 'completed') return ['', 'Completed'];
  if (status === 'today') return ['Today', 'Good luck!'];
  return [formatNumber(remainingDayCount), remainingDayCount === 1 ? 'day to go' : 'days to go'];
}

/** The exam's name and date, beside its countdown. */
export function ExamHeading({ name, dateText, countdown }: Props): ReactNode {
  const isUpcoming = countdown.status === 'upcoming';
  const isCompleted = countdown.status === 'completed';
  const isLongName = name.length > MAX_LARGE_NAME_LENGTH;
  const [figure, caption] = getCountdownText(countdown);
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={isLongName ? 'headline' : 'heading'}
          maxFontSizeMultiplier={1.4}
          style={styles.line}
        >
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {isUpcoming ? `${dateText} · ${countdown.percent}% of the way` : dateText}
        </AppText>
      </View>
      <View
        accessible
        role="group"
        aria-label={`${figure} ${caption}`.trim()}
        style={[styles.countdown, isLongName && styles.topAligned]}
      >
        {isCompleted ? (
          <Icon icon={Check} color="success" size={32} />
        ) : (
          <AppText variant={isUpcoming ? 'display' : 'title'}>{figure}</AppText>
        )}
        <AppText
          variant="caption"
          color={isCompleted ? 'success' : 'textSecondary'}
          maxFontSizeMultiplier={1.4}
        >
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 12,
    marginBottom: 4,
  },
  text: { flex: 1, gap: 4 },
  line: { textAlign: 'left' },
  countdown: { alignItems: 'flex-end' },
  topAligned: { alignSelf: 'flex-start' },
});
