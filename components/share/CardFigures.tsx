import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitFontSize, listCardFigures, type TemplateProps, toPoints } from './card-layout';
import { CardText } from './CardText';

/** The figures side by side. Only the last, the subject, can be long; it gets smaller and wraps. */
export function CardFigures({ summary }: TemplateProps): ReactNode {
  const figures = listCardFigures(summary);
  return (
    <View style={[styles.row, { gap: toPoints(20) }]}>
      {figures.map(({ value, label }, index) => (
        <View key={label} style={index === figures.length - 1 && styles.subject}>
          <CardText
            size={fitFontSize(value, 18, 12)}
            weight="bold"
            tracking={-0.015}
            style={styles.value}
          >
            {value}
          </CardText>
          <CardText size={12.5} color="#FFFFFFCC">
            {label}
          </CardText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  subject: { flexShrink: 1 },
  value: { textAlign: 'left' },
});
