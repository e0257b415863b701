import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countCharacters } from '@/lib/text/count-characters';

import { listCardFigures, type TemplateProps, toPoints } from './card-layout';
import { CardText } from './CardText';

const MAX_FULL_SIZE_LENGTH = 14;

/** The figures side by side. Only the last, the subject, can be long; it gets smaller and wraps. */
export function CardFigures({ summary }: TemplateProps): ReactNode {
  const figures = listCardFigures(summary);
  return (
    <View style={[styles.row, { gap: toPoints(20) }]}>
      {figures.map(({ value, label }, index) => (
        <View key={label} style={index === figures.length - 1 && styles.subject}>
          <CardText
            size={countCharacters(value) > MAX_FULL_SIZE_LENGTH ? 12.5 : 18}
            weight="bold"
            tracking={-0.015}
            numberOfLines={4}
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
