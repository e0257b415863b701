import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { useIsTextLarge } from '@/components/ui/use-is-text-large';
import { usePageLayout } from '@/components/ui/use-page-layout';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';
import { formatRemainingDays, getExamCountdown } from '@/lib/goals/exam-countdown';
import { formatNumber } from '@/lib/text/format-count';
import { formatMinutes, formatNearbyDate } from '@/lib/time/format-time';
import type { LocalDate } from '@/lib/time/local-date';
import type { Exam } from '@/services/storage/schema/exams';

import { type MountainCrop, MountainScene } from './MountainScene';
import { openExam } from './navigation';

type Props = {
  exam: Exam & { totalMinutes?: number };
  today: LocalDate;
  /** Shows the mountain across the panel instead of as a thumbnail. */
  isLarge?: boolean;
};

export const PANEL_CROP: MountainCrop = { top: 62, bottom: 484 };
const TRAIL_CROP: MountainCrop = { top: 84, bottom: 464 };
const SUMMIT_CROP: MountainCrop = { top: 62, bottom: 232 };
const LARGE_ASPECT_RATIO = 1.3;
const MAX_LARGE_HEIGHT = 360;
const THUMBNAIL_SIZE = 64;

/** An exam in the Goals list. */
export function ExamPanel({ exam, today, isLarge }: Props): ReactNode {
  const { surface } = useColors();
  const { contentWidth, isNarrow } = usePageLayout();
  const isTextLarge = useIsTextLarge();
  const hasThumbnail = !isLarge && !isTextLarge;
  const isCompact = isNarrow && !isLarge;
  const { name, examDate, totalMinutes } = exam;
  const { status, progress, remainingDayCount } = getExamCountdown(exam, today);
  const hasFlag = status !== 'upcoming';
  const date = formatNearbyDate(examDate, today, status === 'completed' ? 'd MMM' : 'EEE d MMMM');
  const subtitle = totalMinutes ? `${date} · ${formatMinutes(totalMinutes)} studied` : date;

  return (
    <Panel
      label={`${name}, ${subtitle}, ${formatRemainingDays(remainingDayCount)}`}
      onPress={() => openExam(exam.id)}
      style={styles.panel}
    >
      {isLarge && (
        <MountainScene
          progress={progress}
          hasFlag={hasFlag}
          height={Math.round(Math.min(contentWidth / LARGE_ASPECT_RATIO, MAX_LARGE_HEIGHT))}
          crop={PANEL_CROP}
          groundColor={surface}
          isAnimated
        />
      )}
      <View style={[styles.row, hasThumbnail && styles.thumbnailRow, isLarge && styles.largeRow]}>
        {hasThumbnail && (
          <View style={styles.thumbnail}>
            <MountainScene
              progress={progress}
              hasFlag={hasFlag}
              height={THUMBNAIL_SIZE}
              crop={hasFlag ? SUMMIT_CROP : TRAIL_CROP}
            />
          </View>
        )}
        <View style={styles.text}>
          <AppText
            variant={isCompact ? 'callout' : 'headline'}
            numberOfLines={isTextLarge ? 4 : 2}
            style={styles.line}
          >
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {status === 'completed' ? (
          <Icon icon={Check} color="success" />
        ) : (
          <View style={isTextLarge || isCompact ? styles.stackedCountdown : styles.countdown}>
            <AppText
              variant={isLarge ? 'title' : 'headline'}
              weight="bold"
              maxFontSizeMultiplier={1.4}
            >
              {status === 'today' ? 'Today' : formatNumber(remainingDayCount)}
            </AppText>
            {status === 'upcoming' && (
              <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
                {remainingDayCount === 1 ? 'day' : 'days'}
              </AppText>
            )}
          </View>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10, paddingHorizontal: 16 },
  thumbnailRow: { paddingLeft: 10 },
  largeRow: { paddingTop: 6, paddingBottom: 14 },
  thumbnail: { width: THUMBNAIL_SIZE, borderRadius: RADIUS.small, overflow: 'hidden' },
  text: { flex: 1, gap: 2 },
  line: { textAlign: 'left' },
  countdown: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  stackedCountdown: { alignItems: 'flex-end' },
});
