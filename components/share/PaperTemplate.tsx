import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { THEME_COLORS } from '@/constants/colors';
import { formatMinutes } from '@/lib/time/format-time';

import {
  CARD_INSET,
  fitFontSize,
  listCardFigures,
  type TemplateProps,
  toPoints,
} from './card-layout';
import { CardHeader } from './CardHeader';
import { CardText } from './CardText';

export const PAPER_COLOR = '#F3EBDB';

const { text: INK_COLOR, textSecondary: LABEL_COLOR, accent: ACCENT_COLOR } = THEME_COLORS.light;
const INTRODUCTIONS = { day: 'Today', week: 'This week', month: 'This month' };

/** A sentence in serif type above a ruled table. */
export function PaperTemplate({ summary }: TemplateProps): ReactNode {
  const rowStyle = {
    paddingTop: toPoints(11),
    marginTop: toPoints(9),
    gap: toPoints(20),
    borderTopWidth: toPoints(0.67),
  };
  return (
    <View style={[styles.card, { padding: toPoints(CARD_INSET) }]}>
      <CardHeader summary={summary} color={INK_COLOR} backgroundColor={PAPER_COLOR} />
      <View style={styles.sentence}>
        <CardText size={26} weight="serif" color={INK_COLOR} tracking={-0.01}>
          {`${INTRODUCTIONS[summary.period]} I studied for`}
        </CardText>
        <CardText size={70} weight="serif" color={ACCENT_COLOR} tracking={-0.035} numberOfLines={1}>
          {formatMinutes(summary.totalMinutes)}
        </CardText>
      </View>
      {listCardFigures(summary).map(({ value, label }) => (
        <View key={label} style={[styles.row, rowStyle]}>
          <CardText size={11} weight="semibold" color={LABEL_COLOR} tracking={0.07}>
            {label.toUpperCase()}
          </CardText>
          <CardText
            size={fitFontSize(value, 23, 14)}
            weight="serif"
            color={INK_COLOR}
            style={styles.value}
          >
            {value}
          </CardText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, backgroundColor: PAPER_COLOR },
  sentence: { flex: 1, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'baseline', borderTopColor: '#CFC3AB' },
  value: { flex: 1, textAlign: 'right' },
});
