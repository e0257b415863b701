import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { FigureStrip } from '@/components/ui/FigureStrip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useColors, useThemeScheme } from '@/context/ThemeContext';
import { useToday } from '@/hooks/use-time';
import { formatSender } from '@/lib/letters/format-letter';
import { createCountFigure } from '@/lib/text/count-figure';
import { formatLocalDate, formatMinutes } from '@/lib/time/format-time';
import { countDaysBetween, toLocalDate } from '@/lib/time/local-date';
import type { OpenedLetter } from '@/services/storage/queries/letters';

import { PostageStamp } from './PostageStamp';
import { ENVELOPE_COLORS, PAPER_COLORS } from './stationery-colors';
import { WaxSeal } from './WaxSeal';

type Props = { letter: OpenedLetter; isAnimated: boolean };

const MAX_LARGE_TITLE_LENGTH = 32;
const ENTER_ANIMATION = FadeInDown.duration(450);

/** An opened letter on its paper, above what the writer has studied since. */
export function LetterContent({ letter, isAnimated }: Props): ReactNode {
  const colors = useColors();
  const paperColor = PAPER_COLORS[useThemeScheme()];
  const today = useToday();
  const { title, body, writtenAt, totalsSinceWritten } = letter;
  const { totalMinutes, sessionCount } = totalsSinceWritten;
  const writtenDate = toLocalDate(writtenAt);
  const dayCount = Math.max(countDaysBetween(writtenDate, today), 0);

  return (
    <Animated.View entering={isAnimated ? ENTER_ANIMATION : undefined} style={styles.content}>
      <View style={[styles.paper, { backgroundColor: paperColor, borderColor: colors.border }]}>
        <View style={styles.letterhead}>
          <View style={styles.date}>
            <AppText variant="overline" color="textSecondary">
              Written on
            </AppText>
            <AppText variant="letter" maxFontSizeMultiplier={1.2}>
              {formatLocalDate(writtenDate)}
            </AppText>
          </View>
          <PostageStamp />
        </View>
        <AppText
          role="heading"
          variant="title"
          weight="serif"
          style={title.length > MAX_LARGE_TITLE_LENGTH ? styles.longTitle : styles.title}
        >
          {title}
        </AppText>
        <AppText selectable variant="letter">
          {body}
        </AppText>
        <View style={styles.signature}>
          <WaxSeal size={40} />
          <AppText variant="letter" color="textSecondary" style={styles.sender}>
            {formatSender(writtenAt, today)}
          </AppText>
        </View>
      </View>
      <SectionLabel title="Since you wrote this" />
      <FigureStrip
        figures={[
          { value: formatMinutes(totalMinutes), label: 'studied' },
          createCountFigure(sessionCount, 'session'),
          createCountFigure(dayCount, 'day'),
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
  paper: {
    gap: 12,
    marginBottom: 8,
    padding: 24,
    borderRadius: 8,
    borderWidth: 1,
    boxShadow: `0 4px 16px ${ENVELOPE_COLORS.shadow}`,
  },
  letterhead: { flexDirection: 'row', gap: 12 },
  date: { flex: 1, gap: 4 },
  title: { fontSize: 32, lineHeight: 38 },
  longTitle: { fontSize: 24, lineHeight: 32 },
  signature: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 8 },
  sender: { flex: 1, fontSize: 17 },
});
