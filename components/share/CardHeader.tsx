import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/ui/Logo';

import { formatCardPeriod, type TemplateProps, toPoints } from './card-layout';
import { CardText } from './CardText';

type Props = TemplateProps & { color?: string; backgroundColor: string };

/** The period and the app's mark. */
export function CardHeader({ summary, color = '#FFFFFF', backgroundColor }: Props): ReactNode {
  return (
    <View style={[styles.header, { gap: toPoints(6) }]}>
      <CardText size={11} weight="semibold" color={color} tracking={0.07} style={styles.period}>
        {formatCardPeriod(summary).toUpperCase()}
      </CardText>
      <Logo size={toPoints(17)} color={color} trailColor={backgroundColor} />
      <CardText size={13} weight="bold" color={color}>
        Switchback
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  period: { flex: 1, opacity: 0.85 },
});
