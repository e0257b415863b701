import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableScale } from '@/components/ui/PressableScale';
import { usePageLayout } from '@/components/ui/use-page-layout';

import { AnimatedEnvelope, ENVELOPE_ASPECT_RATIO, type EnvelopeMotion } from './AnimatedEnvelope';

type Props = {
  motion: EnvelopeMotion;
  letterTitle?: string;
  heading: string;
  message: string;
  /** A shortcut for touch; the page must offer the same action as a button. */
  onPress?: () => void;
};

const MAX_ENVELOPE_WIDTH = 360;
const MAX_WINDOW_HEIGHT_SHARE = 0.25;
const FLAP_HEIGHT_SHARE = 0.62;

/** A large envelope above its caption, with room for the flap to open. */
export function EnvelopeScene({
  motion,
  letterTitle,
  heading,
  message,
  onPress,
}: Props): ReactNode {
  const { contentWidth } = usePageLayout();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE;
  const width = Math.min(contentWidth - 24, MAX_ENVELOPE_WIDTH, maxHeight * ENVELOPE_ASPECT_RATIO);
  const flapHeight = (width / ENVELOPE_ASPECT_RATIO) * FLAP_HEIGHT_SHARE;
  return (
    <View style={styles.scene}>
      <View style={[styles.spacer, { minHeight: flapHeight }]} />
      <PressableScale aria-hidden focusable={false} disabled={!onPress} onPress={() => onPress?.()}>
        <AnimatedEnvelope width={width} motion={motion} title={letterTitle} />
      </PressableScale>
      <AppText role="heading" variant="title" weight="serif" isCentered style={styles.heading}>
        {heading}
      </AppText>
      <AppText variant="paragraph" color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.spacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, alignItems: 'center' },
  spacer: { flexGrow: 1 },
  heading: { marginTop: 32, marginBottom: 6 },
  message: { maxWidth: 300 },
});
