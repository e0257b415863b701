import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';

type Props = {
  text: string;
  /** The left edge, centre or right edge of the text, according to `align`. */
  x: number;
  /** The vertical centre of the text. */
  y: number;
  align?: 'left' | 'center' | 'right';
  isEmphasized?: boolean;
};

const LABEL_WIDTH = 48;
const HALF_LINE_HEIGHT = 7;
const ANCHOR_OFFSETS = { left: 0, center: LABEL_WIDTH / 2, right: LABEL_WIDTH };

/** An axis label. Screen readers get the chart's text summary instead. */
export function ChartLabel({ text, x, y, align = 'center', isEmphasized }: Props): ReactNode {
  return (
    <AppText
      aria-hidden
      variant="footnote"
      color={isEmphasized ? 'text' : 'textSecondary'}
      weight={isEmphasized ? 'bold' : undefined}
      maxFontSizeMultiplier={1.2}
      style={[
        styles.label,
        { left: x - ANCHOR_OFFSETS[align], top: y - HALF_LINE_HEIGHT, textAlign: align },
      ]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_WIDTH, pointerEvents: 'none' },
});
