import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ENVELOPE_COLORS } from './stationery-colors';

type Shape = { d: string; fill: string; stroke?: string };

const { flap, side, bottom, edge, shadow, lining, liningPattern } = ENVELOPE_COLORS;

const LAYER_SHAPES = {
  pocket: [
    { d: 'M0 0 160 108 320 0v200H0z', fill: side, stroke: edge },
    { d: 'M0 200 146 101q14-9 28 0l146 99z', fill: bottom, stroke: edge },
  ],
  closedFlap: [
    { d: 'M0 0h320v9L176 124q-16 12-32 0L0 9z', fill: shadow },
    { d: 'M0 0h320v6L175 119q-15 11-30 0L0 6z', fill: flap, stroke: edge },
  ],
  openFlap: [
    { d: 'M0 200h320v-6L175 81q-15-11-30 0L0 194z', fill: flap, stroke: edge },
    { d: 'M14 200 150 95q10-7 20 0l136 105z', fill: lining },
    { d: 'M62 200l50-44 16 13 32-45 36 50 14-12 48 38z', fill: liningPattern },
    { d: 'M160 124l13 18-8-3-5 6-5-6-8 3z', fill: flap },
  ],
} satisfies Record<string, Shape[]>;

type Props = { name: keyof typeof LAYER_SHAPES; cornerRadius?: number };

/** One piece of the envelope's paper, stretched over its parent. */
export function EnvelopeLayer({ name, cornerRadius = 0 }: Props): ReactNode {
  return (
    <View style={[styles.layer, { borderRadius: cornerRadius }]}>
      <Svg width="100%" height="100%" viewBox="0 0 320 200" preserveAspectRatio="none">
        {LAYER_SHAPES[name].map((shape) => (
          <Path key={shape.d} {...shape} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
