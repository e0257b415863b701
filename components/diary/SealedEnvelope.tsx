import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EnvelopeLayer } from './EnvelopeLayer';
import { WaxSeal } from './WaxSeal';

type Props = { height: number; width?: number; cornerRadius?: number };

/** The position and size of the seal on an envelope of `height`. */
export function getSealLayout(height: number): { top: number; size: number } {
  return { top: height * 0.38, size: height * 0.4 };
}

/** A still envelope. Without `width` it fills its parent's width. */
export function SealedEnvelope({ height, width, cornerRadius }: Props): ReactNode {
  const { top, size } = getSealLayout(height);
  return (
    <View aria-hidden style={{ width, height, paddingTop: top, alignItems: 'center' }}>
      <EnvelopeLayer name="pocket" cornerRadius={cornerRadius} />
      <EnvelopeLayer name="closedFlap" cornerRadius={cornerRadius} />
      <View>
        <WaxSeal size={size} />
      </View>
    </View>
  );
}
