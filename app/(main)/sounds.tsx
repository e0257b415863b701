import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { SoundPanel } from '@/components/sounds/SoundPanel';
import { AppText } from '@/components/ui/AppText';
import { Page } from '@/components/ui/Page';
import { SOUND_IDS } from '@/lib/sounds/sound-preference';

// From iOS 26, a swipe anywhere goes back by default, which competes with dragging a slider.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function SoundsScreen(): ReactNode {
  return (
    <Page title="Sounds">
      <Stack.Screen options={SCREEN_OPTIONS} />
      {SOUND_IDS.map((soundId) => (
        <SoundPanel key={soundId} soundId={soundId} />
      ))}
      <AppText variant="caption" color="textSecondary" isCentered>
        Keeps playing when your screen is off.
      </AppText>
    </Page>
  );
}
