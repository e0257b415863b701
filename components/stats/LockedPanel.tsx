import { BlurTargetView, BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { openPaywall } from '@/components/ui/navigation';
import { Panel } from '@/components/ui/Panel';
import { applyOpacity } from '@/constants/colors';
import { createThemedStyles, useColors, useThemeScheme } from '@/context/ThemeContext';

import { ChartPlaceholder, type PremiumChart } from './ChartPlaceholder';

type Props = { chart: PremiumChart };

const PROMPTS = {
  month: {
    title: 'See the whole month',
    message: 'Every day, coloured by subject',
    buttonLabel: 'Unlock Month',
    height: 360,
  },
  subjects: {
    title: 'See where your time goes',
    message: 'Your hours, subject by subject',
    buttonLabel: 'Upgrade',
    height: 148,
  },
  habits: {
    title: 'Find your best hours',
    message: 'And see a year of study days',
    buttonLabel: 'Upgrade',
    height: 148,
  },
};

const PADDING = 16;

/** An upgrade prompt over a blurred placeholder. */
export function LockedPanel({ chart }: Props): ReactNode {
  const styles = useStyles();
  const scheme = useThemeScheme();
  const { surface } = useColors();
  const blurTargetRef = useRef<View>(null);
  const { title, message, buttonLabel, height } = PROMPTS[chart];
  return (
    <Panel style={styles.panel}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <BlurTargetView ref={blurTargetRef} style={StyleSheet.absoluteFill}>
          <View style={styles.placeholder}>
            <ChartPlaceholder chart={chart} height={height - 2 * PADDING} />
          </View>
        </BlurTargetView>
        <BlurView
          blurTarget={blurTargetRef}
          blurMethod="dimezisBlurViewSdk31Plus"
          intensity={36}
          tint={scheme}
          style={StyleSheet.absoluteFill}
        />
        {/* It keeps the text legible before Android 12, which tints but does not blur. */}
        <LinearGradient
          colors={[applyOpacity(surface, 0.8), applyOpacity(surface, 0.45)]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={[styles.prompt, { minHeight: height }]}>
        <AppText role="heading" variant="headline" isCentered>
          {title}
        </AppText>
        <AppText variant="caption" isCentered>
          {message}
        </AppText>
        <ActionButton
          label={buttonLabel}
          isCompact
          onPress={() => openPaywall('stats')}
          style={styles.button}
        />
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { padding: 0 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  prompt: {
    padding: PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  button: { marginTop: 10 },
}));
