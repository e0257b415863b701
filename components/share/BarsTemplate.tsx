import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { BarPaths } from '@/components/stats/BarPaths';
import { useServices } from '@/context/ServicesContext';
import { createBarLabels } from '@/lib/stats/bar-labels';
import { formatMinutes } from '@/lib/time/format-time';

import { CARD_INSET, CARD_WIDTH, type TemplateProps, toPoints } from './card-layout';
import { CardFigures } from './CardFigures';
import { CardHeader } from './CardHeader';
import { CardText } from './CardText';

export const BARS_GRADIENT = ['#1F8462', '#0F352B'] as const;

const PLOT_WIDTH = CARD_WIDTH - 2 * CARD_INSET;
const PLOT_HEIGHT = 170;
const LABEL_WIDTH = 44;

/** The period's bar chart under its figures. */
export function BarsTemplate({ summary }: TemplateProps): ReactNode {
  const { bars, totalMinutes } = summary;
  const labels = createBarLabels(summary, useServices().locale.uses24HourClock());
  const maxValue = Math.max(1, ...bars.map(({ minutes }) => minutes));
  const plot = { width: PLOT_WIDTH, height: PLOT_HEIGHT, maxValue };
  const slotWidth = PLOT_WIDTH / bars.length;
  return (
    <LinearGradient
      colors={BARS_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, { padding: toPoints(CARD_INSET) }]}
    >
      <CardHeader summary={summary} backgroundColor={BARS_GRADIENT[0]} />
      <View style={{ gap: toPoints(6) }}>
        <CardText size={56} weight="bold" tracking={-0.035} numberOfLines={1}>
          {formatMinutes(totalMinutes)}
        </CardText>
        <CardFigures summary={summary} />
      </View>
      <View style={{ paddingBottom: toPoints(20) }}>
        <Svg
          width={toPoints(PLOT_WIDTH)}
          height={toPoints(PLOT_HEIGHT)}
          viewBox={`0 0 ${PLOT_WIDTH} ${PLOT_HEIGHT}`}
        >
          <BarPaths
            stacks={bars.map(() => [maxValue])}
            colors={['#FFFFFF']}
            plot={plot}
            opacity={0.09}
          />
          <BarPaths
            stacks={bars.map(({ minutes }) => [minutes])}
            colors={['#E4F7EC']}
            plot={plot}
          />
        </Svg>
        {labels.map(
          ({ axisLabel }, index) =>
            axisLabel !== null && (
              <CardText
                key={index}
                size={11}
                color="#FFFFFFCC"
                style={[
                  styles.axisLabel,
                  {
                    left: toPoints((index + 0.5) * slotWidth - LABEL_WIDTH / 2),
                    width: toPoints(LABEL_WIDTH),
                  },
                ]}
              >
                {axisLabel}
              </CardText>
            ),
        )}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between' },
  axisLabel: { position: 'absolute', bottom: 0, textAlign: 'center' },
});
