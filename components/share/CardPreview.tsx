import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { formatMinutes } from '@/lib/time/format-time';
import type { ShareSummary } from '@/services/use-cases/share-card';

import {
  CARD_HEIGHT,
  CARD_WIDTH,
  formatCardPeriod,
  listCardFigures,
  toPoints,
} from './card-layout';
import type { ShareTemplate } from './share-templates';

type Props = {
  summary: ShareSummary;
  template: ShareTemplate;
  /** The view to export: the card at its full size, with square corners. */
  cardRef: Ref<View>;
};

function describeCard(summary: ShareSummary): string {
  const figures = listCardFigures(summary).map(({ value, label }) => `${value} ${label}`);
  return [formatCardPeriod(summary), formatMinutes(summary.totalMinutes), ...figures].join(', ');
}

/** Fills the remaining height, and scales the card to fit. */
export function CardPreview({ summary, template: { Component }, cardRef }: Props): ReactNode {
  const [area, setArea] = useState({ width: 0, height: 0 });
  const cardSize = { width: toPoints(CARD_WIDTH), height: toPoints(CARD_HEIGHT) };
  const scale = Math.min(area.width / cardSize.width, area.height / cardSize.height);
  return (
    <View onLayout={(event) => setArea(event.nativeEvent.layout)} style={styles.area}>
      <View
        accessible
        role="img"
        aria-label={describeCard(summary)}
        style={[styles.frame, { width: cardSize.width * scale, height: cardSize.height * scale }]}
      >
        {/* A capture ignores the transform and clipping of ancestors. */}
        <View aria-hidden style={{ transform: [{ scale }] }}>
          <View ref={cardRef} collapsable={false} style={cardSize}>
            <Component summary={summary} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.medium,
    overflow: 'hidden',
  },
});
