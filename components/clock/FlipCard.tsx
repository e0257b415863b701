import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClockTheme } from '@/constants/clock-themes';
import { CARD_ASPECT_RATIO } from '@/lib/clock/clock-layout';

import { CARD_RADIUS_RATIO, type CardFace, CardHalf } from './CardHalf';
import { FallingFlap } from './FallingFlap';

type Props = CardFace & { theme: ClockTheme; cardHeight: number };

/** Two digits on a split flap, which falls when they change. */
export function FlipCard({ digits, label, ...halfProps }: Props): ReactNode {
  const { cardHeight } = halfProps;
  const face = { digits, label };
  const [shownFace, setShownFace] = useState<CardFace>(face);
  const [previousFace, setPreviousFace] = useState<CardFace | null>(null);
  if (digits !== shownFace.digits) setPreviousFace(shownFace);
  if (digits !== shownFace.digits || label !== shownFace.label) setShownFace(face);

  const hingeHeight = Math.max(1, Math.round(cardHeight * 0.014));
  const cardStyle = {
    width: Math.round(cardHeight * CARD_ASPECT_RATIO),
    height: cardHeight,
    borderRadius: cardHeight * CARD_RADIUS_RATIO,
    backgroundColor: halfProps.theme.lowerFlap,
    boxShadow: `0 0 2px #0000002E, 0 ${cardHeight * 0.04}px ${cardHeight * 0.12}px #00000038`,
  };

  return (
    <View style={[styles.card, cardStyle]}>
      {previousFace ? (
        <FallingFlap key={digits} previousFace={previousFace} face={face} {...halfProps} />
      ) : (
        <>
          <CardHalf half="upper" face={face} {...halfProps} />
          <CardHalf half="lower" face={face} {...halfProps} />
        </>
      )}
      <View style={{ height: hingeHeight, backgroundColor: halfProps.theme.hinge }} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center' },
});
