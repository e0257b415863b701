import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/context/ThemeContext';
import { useForecast } from '@/hooks/cards/use-cards';
import { formatLocalDate } from '@/lib/time/format-time';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 36;

/** At most three characters up to 99,499, to fit above a bar. */
function formatBarCount(cardCount: number): string {
  return cardCount < 1000 ? String(cardCount) : `${Math.round(cardCount / 1000)}k`;
}

export function ForecastChart(): ReactNode {
  const styles = useStyles();
  const forecast = useForecast().data ?? [];
  const maxCount = Math.max(1, ...forecast.map(({ cardCount }) => cardCount));
  const dayLabels = forecast.map(
    ({ date, cardCount }, index) =>
      `${index === 0 ? 'today' : formatLocalDate(date, 'EEEE')} ${cardCount}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Cards due in the next 7 days: ${dayLabels.join(', ')}`}
      style={styles.chart}
    >
      {forecast.map(({ date, cardCount }, index) => {
        const color = index === 0 ? 'text' : 'textSecondary';
        const height = MIN_BAR_HEIGHT + (cardCount / maxCount) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
        return (
          <View key={date} style={styles.day}>
            <AppText variant="footnote" color={color} allowFontScaling={false} numberOfLines={1}>
              {cardCount > 0 && formatBarCount(cardCount)}
            </AppText>
            <View style={[styles.bar, index === 0 && styles.todayBar, { height }]} />
            <AppText variant="footnote" color={color} allowFontScaling={false}>
              {formatLocalDate(date, 'EEEEE')}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { width: 161, flexShrink: 1, height: 70, flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: 3 },
  bar: { width: '70%', borderRadius: 5, backgroundColor: colors.border },
  todayBar: { backgroundColor: colors.primary },
}));
