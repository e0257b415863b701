import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MountainScene } from '@/components/goals/MountainScene';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Logo } from '@/components/ui/Logo';
import { Page } from '@/components/ui/Page';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { usePageLayout } from '@/components/ui/use-page-layout';
import { useColors } from '@/context/ThemeContext';
import { usePreference, useUpdatePreference } from '@/hooks/use-preference';

import { ColorSchemePicker } from './ColorSchemePicker';

type Props = { onContinue: () => void };

// The height that the text, theme picker and buttons need; the mountain takes what is left.
const CONTENT_HEIGHT = 450;
const MIN_HERO_HEIGHT = 150;
const MAX_HERO_HEIGHT = 560;

export function WelcomeStep({ onContinue }: Props): ReactNode {
  const colors = useColors();
  const { height } = useWindowDimensions();
  const { isNarrow } = usePageLayout();
  const { colorScheme } = usePreference('app');
  const updateAppPreference = useUpdatePreference('app');
  const heroHeight = Math.min(Math.max(height - CONTENT_HEIGHT, MIN_HERO_HEIGHT), MAX_HERO_HEIGHT);

  return (
    <Page
      variant="root"
      hero={<MountainScene progress={0.03} height={heroHeight} />}
      footer={
        <>
          <ActionButton label="Continue" onPress={onContinue} />
          <ActionButton
            label="Restore from export"
            variant="plain"
            onPress={() => router.navigate('/restore')}
          />
        </>
      }
    >
      <View style={styles.brand}>
        <Logo size={30} color={colors.text} trailColor={colors.background} />
        <AppText role="heading" variant="title">
          Switchback
        </AppText>
      </View>
      <AppText variant={isNarrow ? 'paragraph' : 'body'} weight="regular" color="textSecondary">
        Focus, remember, and climb to exam day. Works&nbsp;offline, with no account.
      </AppText>
      <SectionLabel title="Pick a look" />
      <ColorSchemePicker
        value={colorScheme}
        onChange={(value) => updateAppPreference({ colorScheme: value })}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 8, marginBottom: -4 },
});
